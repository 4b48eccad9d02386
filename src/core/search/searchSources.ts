import { sql } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import { createYielder } from '../runtime/yielder';
import { createSnippet } from '../text/createSnippet';
import { buildMatchQuery } from '../text/matchQuery';
import type { TextRange } from '../text/TextRange';
import { readPassages } from './passageStore';
import { filterMatchesByScope } from './scopeFilters';
import type { SearchScope } from './SearchScope';

export interface SourceQuery {
  query: string;
  scope: SearchScope;
  limit: number;
}

export interface SourceMatch {
  sourceId: string;
  /** The body around its first match, or the start of the body if only the title matches. */
  snippet: string;
  /** Ranges in `snippet`. */
  matchRanges: TextRange[];
  /** Where the first match is in the body. Both offsets are 0 if only the title matches. */
  startOffset: number;
  endOffset: number;
  pageNumber: number | null;
}

/** Orders by a matching title, then by the count of matching chunks. BM25 costs too much for a one-letter prefix. */
async function matchSources(db: ContentDatabase, matchQuery: string, { scope, limit }: SourceQuery) {
  const isInScope = filterMatchesByScope(scope);
  const { rows } = await sql<{ sourceId: string; chunkId: number | null }>`
    SELECT sourceId, coalesce(
      chunkId, (SELECT id FROM chunks WHERE chunks.sourceId = best.sourceId ORDER BY startOffset LIMIT 1)
    ) AS chunkId
    FROM (
      SELECT sourceId, min(chunkId) AS chunkId FROM (
        SELECT sourceId, NULL AS chunkId FROM titleIndex
        CROSS JOIN sourceTitles ON sourceTitles.id = titleIndex.rowid
        WHERE titleIndex MATCH ${matchQuery} AND ${isInScope}
        UNION ALL
        SELECT sourceId, chunks.id FROM chunkIndex
        CROSS JOIN chunks INDEXED BY chunkSources ON chunks.id = chunkIndex.rowid
        WHERE chunkIndex MATCH ${matchQuery} AND ${isInScope}
      )
      GROUP BY sourceId
      ORDER BY count(*) > count(chunkId) DESC, count(*) DESC, max(chunkId) DESC
      LIMIT ${limit}
    ) AS best
  `.execute(db);
  return rows;
}

/** Finds the sources whose title, or one of whose chunks, holds every word of the query. */
export async function searchSources(db: ContentDatabase, request: SourceQuery): Promise<SourceMatch[]> {
  const matchQuery = buildMatchQuery(request.query);
  if (matchQuery === null) return [];
  const sources = await matchSources(db, matchQuery, request);
  const passages = await readPassages(
    db,
    sources.flatMap(({ chunkId }) => chunkId ?? []),
  );

  const yieldToEventLoop = createYielder();
  const matches: SourceMatch[] = [];
  for (const { sourceId } of sources) {
    const passage = passages.find((candidate) => candidate.sourceId === sourceId);
    const { firstMatch, ...snippet } = createSnippet(passage?.text ?? '', request.query);
    const position =
      passage && firstMatch
        ? {
            startOffset: passage.startOffset + firstMatch.start,
            endOffset: passage.startOffset + firstMatch.end,
            pageNumber: passage.pageNumber,
          }
        : { startOffset: 0, endOffset: 0, pageNumber: null };
    matches.push({ sourceId, ...snippet, ...position });
    await yieldToEventLoop();
  }
  return matches;
}
