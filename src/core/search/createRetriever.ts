import type { ContentDatabase } from '../database/ContentDatabase';
import { throwIfAborted } from '../runtime/abort';
import { fitTokenBudget } from './fitTokenBudget';
import { searchKeywords } from './keywords/searchKeywords';
import type { Passage } from './Passage';
import { readPassages } from './passageStore';
import { rankChunks, type Question } from './rankChunks';
import { RELEVANCE, SELECTION } from './retrievalParameters';
import { filterByScope } from './scopeFilters';
import type { SearchScope } from './SearchScope';
import type { VectorSearch } from './vectors/createVectorSearch';

export interface RetrievalRequest extends Question {
  /** The most estimated tokens that the passages may take, titles included. */
  tokenBudget: number;
  signal: AbortSignal;
}

export interface Retrieval {
  /** False when the question can be refused without the language model. */
  isRelevant: boolean;
  /** Best first. The closest passages when `isRelevant` is false. */
  passages: Passage[];
  /** Every candidate before selection, best first. */
  rankedChunkIds: number[];
}

/** Twice the passage count, since some will repeat another or exceed the budget. */
const READ_PASSAGE_COUNT = 2 * SELECTION.maxPassageCount;

/** Returns the chunks of a scope that is too small for the keyword threshold, newest source first, or else null. */
async function listSmallScopeChunks(db: ContentDatabase, scope: SearchScope): Promise<number[] | null> {
  const chunksInScope = db.selectFrom('chunks').where(filterByScope('sourceId', scope));
  const chunkAboveLimit = await chunksInScope
    .select('id')
    .limit(1)
    .offset(RELEVANCE.minScopeChunkCount - 1)
    .executeTakeFirst();
  if (chunkAboveLimit && scope.kind !== 'source') return null;
  const rows = await chunksInScope
    .innerJoin('sources', 'sources.id', 'chunks.sourceId')
    .select('chunks.id')
    .orderBy('sources.updatedAt', 'desc')
    .orderBy('startOffset')
    .limit(READ_PASSAGE_COUNT)
    .execute();
  return rows.map(({ id }) => id);
}

export function createRetriever(db: ContentDatabase, vectorSearch: VectorSearch) {
  return async function retrievePassages(request: RetrievalRequest): Promise<Retrieval> {
    const keywordChunks = await searchKeywords(db, request);
    throwIfAborted(request.signal);
    const vectors = await vectorSearch.searchQuestion(request, request.signal);
    const smallScopeChunkIds = await listSmallScopeChunks(db, request.scope);
    const { chunkIds, leadingChunkIds } = rankChunks(keywordChunks, vectors.chunks, {
      minCoverage: smallScopeChunkIds ? RELEVANCE.minSmallScopeCoverage : RELEVANCE.minCoverage,
      minSimilarity: vectors.minSimilarity,
    });

    const hasHit = leadingChunkIds.length > 0;
    const offeredIds = hasHit ? leadingChunkIds : [...new Set([...chunkIds, ...(smallScopeChunkIds ?? [])])];
    const offeredPassages = await readPassages(db, offeredIds.slice(0, READ_PASSAGE_COUNT));
    const passages = fitTokenBudget(offeredPassages, request.tokenBudget);
    throwIfAborted(request.signal);

    const isMissUncertain = smallScopeChunkIds !== null || vectors.isIncomplete;
    return {
      isRelevant: passages.length > 0 && (hasHit || isMissUncertain),
      passages,
      rankedChunkIds: chunkIds,
    };
  };
}
