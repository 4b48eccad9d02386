import { RANK_FUSION_CONSTANT, SELECTION } from './retrievalParameters';
import type { SearchScope } from './SearchScope';

export interface Question {
  question: string;
  /** Lets a follow-up such as "When was that?" find its subject. */
  previousQuestion?: string;
  scope: SearchScope;
}

export interface ScoredChunk {
  chunkId: number;
  score: number;
}

export interface KeywordChunk extends ScoredChunk {
  /** The weighted share of the question's terms that the chunk or its source's title holds, from 0 to 1. */
  coverage: number;
}

interface Ranking {
  /** Every candidate, best first. */
  chunkIds: number[];
  /** The candidates that lead a search that hit, best first. Empty when keywords and vectors both miss. */
  leadingChunkIds: number[];
}

/** Reciprocal rank fusion. A tie goes to the earlier list. */
function fuseRanks(lists: readonly (readonly ScoredChunk[])[]): number[] {
  const scoresByChunkId = new Map<number, number>();
  for (const list of lists) {
    list.forEach(({ chunkId }, index) => {
      scoresByChunkId.set(chunkId, (scoresByChunkId.get(chunkId) ?? 0) + 1 / (RANK_FUSION_CONSTANT + index));
    });
  }
  return [...scoresByChunkId].sort((first, second) => second[1] - first[1]).map(([chunkId]) => chunkId);
}

function listKeywordLeaders(chunks: readonly KeywordChunk[], minCoverage: number): ScoredChunk[] {
  const bestScore = chunks[0]?.score ?? 0;
  if (!chunks.some(({ coverage }) => coverage >= minCoverage)) return [];
  return chunks.filter(({ score }) => score >= bestScore * SELECTION.minKeywordScoreRatio);
}

function listVectorLeaders(chunks: readonly ScoredChunk[], minSimilarity: number): ScoredChunk[] {
  const bestScore = chunks[0]?.score ?? 0;
  if (bestScore < minSimilarity) return [];
  return chunks.filter(({ score }) => score >= bestScore - SELECTION.maxSimilarityGap);
}

/** Both lists are sorted best first. A search that missed does not dilute one that hit. */
export function rankChunks(
  keywordChunks: readonly KeywordChunk[],
  vectorChunks: readonly ScoredChunk[],
  { minCoverage, minSimilarity }: { minCoverage: number; minSimilarity: number },
): Ranking {
  const keywordLeaders = listKeywordLeaders(keywordChunks, minCoverage);
  const vectorLeaders = listVectorLeaders(vectorChunks, minSimilarity);
  const leaderIds = new Set([...keywordLeaders, ...vectorLeaders].map(({ chunkId }) => chunkId));
  const chunkIds = fuseRanks([
    keywordLeaders.length > 0 || leaderIds.size === 0 ? keywordChunks : [],
    vectorLeaders.length > 0 || leaderIds.size === 0 ? vectorChunks : [],
  ]);
  return { chunkIds, leadingChunkIds: chunkIds.filter((chunkId) => leaderIds.has(chunkId)) };
}
