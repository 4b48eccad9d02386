import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { ContentDatabase } from '../../database/ContentDatabase';
import { KEYWORDS } from '../retrievalParameters';
import { filterMatchesByScope } from '../scopeFilters';
import type { SearchScope } from '../SearchScope';
import { buildAnyTermQuery } from './queryTerms';
import { pruneCommonTerms, type CountedTerm } from './countTerms';

/** Returns the ids of the best chunks by BM25 among those that hold any of `terms` and meet `condition`. */
export async function matchChunks(
  db: ContentDatabase,
  terms: readonly CountedTerm[],
  condition: RawBuilder<SqlBool>,
  limit: number,
): Promise<number[]> {
  if (terms.length === 0) return [];
  const { rows } = await sql<{ id: number }>`
    SELECT chunks.id FROM chunkIndex
    CROSS JOIN chunks INDEXED BY chunkSources ON chunks.id = chunkIndex.rowid
    WHERE chunkIndex MATCH ${buildAnyTermQuery(terms)} AND ${condition}
    ORDER BY bm25(chunkIndex) LIMIT ${limit}
  `.execute(db);
  return rows.map(({ id }) => id);
}

async function matchTitles(db: ContentDatabase, terms: readonly CountedTerm[], scope: SearchScope) {
  if (terms.length === 0) return [];
  const { rows } = await sql<{ sourceId: string }>`
    SELECT sourceId FROM titleIndex
    CROSS JOIN sourceTitles ON sourceTitles.id = titleIndex.rowid
    WHERE titleIndex MATCH ${buildAnyTermQuery(terms)} AND ${filterMatchesByScope(scope)}
    ORDER BY bm25(titleIndex) LIMIT ${KEYWORDS.titleMatchCount}
  `.execute(db);
  return rows.map(({ sourceId }) => sourceId);
}

async function listFirstChunks(db: ContentDatabase, sourceIds: readonly string[]): Promise<number[]> {
  const { rows } = await sql<{ id: number | null }>`
    SELECT (SELECT id FROM chunks WHERE sourceId = source.value ORDER BY startOffset LIMIT 1) AS id
    FROM json_each(${JSON.stringify(sourceIds)}) AS source
  `.execute(db);
  return rows.flatMap(({ id }) => id ?? []);
}

/** Returns the chunks in `scope` to rerank: keyword matches, and chunks of sources whose title matches. */
export async function findKeywordCandidates(
  db: ContentDatabase,
  terms: readonly CountedTerm[],
  scope: SearchScope,
): Promise<number[]> {
  const rareTerms = pruneCommonTerms(terms);
  const presentTerms = terms.filter(({ chunkCount }) => chunkCount > 0);
  const isInScope = filterMatchesByScope(scope);
  const chunkIds = await matchChunks(db, rareTerms, isInScope, KEYWORDS.candidateCount);

  // The terms that are rare in the library may all lie outside a narrow scope.
  if (
    scope.kind !== 'all' &&
    chunkIds.length < KEYWORDS.candidateCount &&
    rareTerms.length < presentTerms.length
  ) {
    chunkIds.push(...(await matchChunks(db, presentTerms, isInScope, KEYWORDS.candidateCount)));
  }

  const titleTerms = terms.filter((term) => term.chunkCount === 0 || rareTerms.includes(term));
  const sourceIds = await matchTitles(db, titleTerms, scope);
  if (sourceIds.length > 0) {
    const hasMatchingTitle = sql<SqlBool>`+sourceId IN (${sql.join(sourceIds)})`;
    chunkIds.push(...(await matchChunks(db, rareTerms, hasMatchingTitle, KEYWORDS.titleCandidateCount)));
    chunkIds.push(...(await listFirstChunks(db, sourceIds)));
  }
  return [...new Set(chunkIds)];
}
