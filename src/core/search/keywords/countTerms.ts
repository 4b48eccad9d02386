import { sql } from 'kysely';

import type { ContentDatabase } from '../../database/ContentDatabase';
import { KEYWORDS } from '../retrievalParameters';
import { toPhrase, type QueryTerm } from './queryTerms';

export interface CountedTerm extends QueryTerm {
  /** How many chunks of the library hold the term, up to `KEYWORDS.maxCountedChunkCount`. */
  chunkCount: number;
  /** BM25's inverse document frequency. */
  rarity: number;
}

function computeRarity(chunkCount: number, totalCount: number): number {
  const isStopWord = chunkCount >= KEYWORDS.maxCountedChunkCount;
  const matchCount = isStopWord ? Math.max(chunkCount, totalCount * KEYWORDS.stopWordChunkShare) : chunkCount;
  return Math.log(1 + (Math.max(0, totalCount - matchCount) + 0.5) / (matchCount + 0.5));
}

export async function countTerms<Term extends QueryTerm>(
  db: ContentDatabase,
  terms: readonly Term[],
): Promise<(Term & CountedTerm)[]> {
  const { rows } = await sql<{ chunkCount: number; totalCount: number }>`
    SELECT
      (SELECT count(*) FROM (
        SELECT 1 FROM chunkIndex WHERE chunkIndex MATCH phrase.value LIMIT ${KEYWORDS.maxCountedChunkCount}
      )) AS chunkCount,
      (SELECT count(*) FROM chunks) AS totalCount
    FROM json_each(${JSON.stringify(terms.map(toPhrase))}) AS phrase
    ORDER BY phrase.key
  `.execute(db);
  return terms.map((term, index) => {
    const { chunkCount, totalCount } = rows[index]!;
    return { ...term, chunkCount, rarity: computeRarity(chunkCount, totalCount) };
  });
}

/** Keeps the rarest terms that occur in the library. Common terms dominate FTS5's cost and barely change its order. */
export function pruneCommonTerms(terms: readonly CountedTerm[]): CountedTerm[] {
  let postingCount = 0;
  return terms
    .filter(({ chunkCount }) => chunkCount > 0)
    .sort((first, second) => first.chunkCount - second.chunkCount)
    .filter(({ chunkCount }, index) => {
      postingCount += chunkCount;
      return index === 0 || postingCount <= KEYWORDS.maxPostingCount;
    });
}
