import { sql, type SqlBool } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { SourceKind } from '../database/tables/knowledge';
import { matchChunks } from './keywords/findKeywordCandidates';
import { listQueryTerms, type QueryTerm } from './keywords/queryTerms';
import { pruneCommonTerms, weighTerms } from './keywords/weighTerms';
import { KEYWORDS, RELATED_SOURCES } from './retrievalParameters';

export interface RelatedSource {
  sourceId: string;
  title: string;
  kind: SourceKind;
}

/** Returns the title and chunks from evenly spaced positions of the body. */
async function sampleTexts(db: ContentDatabase, sourceId: string): Promise<string[]> {
  const { rows } = await sql<{ text: string }>`
    SELECT title AS text FROM sources WHERE id = ${sourceId}
    UNION ALL
    SELECT text FROM chunks WHERE id IN (
      SELECT min(id) FROM (
        SELECT id, ntile(${RELATED_SOURCES.sampledChunkCount}) OVER (ORDER BY startOffset) AS part
        FROM chunks WHERE sourceId = ${sourceId}
      ) GROUP BY part
    )
  `.execute(db);
  return rows.map(({ text }) => text);
}

/** Weighs each term by how many of `texts` hold it. Short words, which are mostly function words, are left out. */
function listFrequentTerms(texts: readonly string[]): QueryTerm[] {
  const termsByPhrase = new Map<string, QueryTerm>();
  for (const term of texts.flatMap((text) => listQueryTerms(text))) {
    if (term.grams[0]?.startsWith(' ') && term.grams.length < KEYWORDS.stemLength) continue;
    termsByPhrase.set(term.phrase, { ...term, weight: 1 + (termsByPhrase.get(term.phrase)?.weight ?? 0) });
  }
  return [...termsByPhrase.values()]
    .sort((first, second) => second.weight - first.weight)
    .slice(0, KEYWORDS.maxTermCount);
}

/** Finds the sources that share several of this source's distinctive terms. It needs no model. */
export async function listRelatedSources(db: ContentDatabase, sourceId: string): Promise<RelatedSource[]> {
  const weightedTerms = await weighTerms(db, listFrequentTerms(await sampleTexts(db, sourceId)));
  const distinctiveTerms = weightedTerms
    .filter(({ chunkCount }) => chunkCount > 1)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, RELATED_SOURCES.termCount);
  const terms = pruneCommonTerms(distinctiveTerms);
  const chunkIds = await matchChunks(
    db,
    terms,
    sql<SqlBool>`sourceId != ${sourceId}`,
    KEYWORDS.candidateCount,
  );
  const chunks = await db
    .selectFrom('chunks')
    .innerJoin('chunkIndex', 'chunkIndex.rowid', 'chunks.id')
    .innerJoin('sources', 'sources.id', 'chunks.sourceId')
    .select(['chunks.id', 'sourceId', 'title', 'kind', 'terms'])
    .where('chunks.id', 'in', chunkIds)
    .execute();

  const sourcesById = new Map<string, RelatedSource>();
  for (const chunk of chunks.sort(
    (first, second) => chunkIds.indexOf(first.id) - chunkIds.indexOf(second.id),
  )) {
    const sharedTerms = distinctiveTerms.filter(({ phrase }) =>
      chunk.terms.includes(` ${phrase.split('"')[1]}`),
    );
    if (sharedTerms.length < RELATED_SOURCES.minSharedTermCount) continue;
    sourcesById.set(chunk.sourceId, { sourceId: chunk.sourceId, title: chunk.title, kind: chunk.kind });
  }
  return [...sourcesById.values()].slice(0, RELATED_SOURCES.sourceCount);
}
