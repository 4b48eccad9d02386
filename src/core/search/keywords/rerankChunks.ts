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

function getRankingWeight({ weight, rarity, lengthFactor }: CountedTerm): number {
  return weight * rarity * lengthFactor;
}

function getCoverageWeight({ weight, rarity, isGram, chunkCount }: CountedTerm): number {
  return (
    weight *
    rarity ** RELEVANCE.rarityExponent *
    (isGram && chunkCount === 0 ? RELEVANCE.absentGramFactor : 1)
  );
}

function computeWeightedMean(values: readonly number[], weights: readonly number[]): number {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return values.reduce((sum, value, index) => sum + value * weights[index]!, 0) / totalWeight;
}

/** Scores candidates, given in BM25 order, so that terms in one sentence count more than scattered ones. Best first. */
export async function rerankChunks(
  candidates: readonly AnalyzedChunk[],
  terms: readonly CountedTerm[],
): Promise<KeywordChunk[]> {
  const rankingWeights = terms.map(getRankingWeight);
  const coverageWeights = terms.map(getCoverageWeight);
  const meanLength =
    candidates.reduce((sum, candidate) => sum + candidate.terms.length, 0) / candidates.length;
  const yieldIfNeeded = createYielder();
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
      coverage: computeWeightedMean(chunkMatches, coverageWeights),
    });
    await yieldIfNeeded();
  }
  return chunks.sort((first, second) => second.score - first.score);
}
