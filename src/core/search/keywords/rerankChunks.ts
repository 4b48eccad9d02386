import { createYielder } from '../../runtime/yielder';
import type { KeywordChunk } from '../rankChunks';
import { KEYWORDS, RELEVANCE } from '../retrievalParameters';
import type { CountedTerm } from './countTerms';
import { matchTerm } from './queryTerms';

export interface AnalyzedChunk {
  chunkId: number;
  /** One line per sentence. */
  terms: string;
  titleTerms: string | null;
}

function getRankingWeight({ isFromPreviousQuestion, rarity, lengthFactor }: CountedTerm): number {
  return rarity * lengthFactor * (isFromPreviousQuestion ? KEYWORDS.previousQuestionWeight : 1);
}

function getCoverageWeight({ rarity, isGram, chunkCount }: CountedTerm): number {
  return rarity ** RELEVANCE.rarityExponent * (isGram && chunkCount === 0 ? RELEVANCE.absentGramFactor : 1);
}

function computeWeightedMean(values: readonly number[], weights: readonly number[]): number {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  if (totalWeight === 0) return 0;
  return values.reduce((sum, value, index) => sum + value * weights[index]!, 0) / totalWeight;
}

/** Scores candidates, given in BM25 order, so that terms in one sentence count more than scattered ones. Best first. */
export async function rerankChunks(
  candidates: readonly AnalyzedChunk[],
  terms: readonly CountedTerm[],
): Promise<KeywordChunk[]> {
  const rankingWeights = terms.map(getRankingWeight);
  // Words cannot tell a follow-up from a new subject, so a chunk may cover either question.
  const coverageWeightsByQuestion = [false, true].map((isPrevious) =>
    terms.map((term) => (term.isFromPreviousQuestion === isPrevious ? getCoverageWeight(term) : 0)),
  );
  const meanLength =
    candidates.reduce((sum, candidate) => sum + candidate.terms.length, 0) / candidates.length;
  const yieldToEventLoop = createYielder();
  const chunks: KeywordChunk[] = [];

  for (const [rank, candidate] of candidates.entries()) {
    const chunkText = `${candidate.titleTerms ?? ''}\n${candidate.terms}`;
    const chunkMatches = terms.map((term) => matchTerm(term, chunkText));
    const sentenceScores = candidate.terms.split('\n').map((sentence) => {
      const matches = terms.map((term, index) => (chunkMatches[index] ? matchTerm(term, sentence) : 0));
      return computeWeightedMean(matches, rankingWeights);
    });
    const lengthPenalty =
      Math.max(0.5, candidate.terms.length / meanLength) ** KEYWORDS.lengthPenaltyExponent;
    const chunkScore = computeWeightedMean(chunkMatches, rankingWeights) / lengthPenalty;
    chunks.push({
      chunkId: candidate.chunkId,
      score: (Math.max(...sentenceScores) + chunkScore) * (1 + KEYWORDS.bm25RankBonus / (1 + rank)),
      coverage: Math.max(
        ...coverageWeightsByQuestion.map((weights) => computeWeightedMean(chunkMatches, weights)),
      ),
    });
    await yieldToEventLoop();
  }
  return chunks.sort((first, second) => second.score - first.score);
}
