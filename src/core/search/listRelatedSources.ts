import { sql, type SqlBool } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import { createYielder } from '../runtime/yielder';
import { countTerms, pruneCommonTerms } from './keywords/countTerms';
import { matchChunks } from './keywords/findKeywordCandidates';
import { listQueryTerms, type QueryTerm } from './keywords/queryTerms';
import { readAnalyzedChunks } from './keywords/searchKeywords';
import { KEYWORDS, RELATED_SOURCES } from './retrievalParameters';
import { filterMatchesByScope } from './scopeFilters';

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

/** `sampleCount` is how many of the sampled texts hold the term. */
type SampledTerm = QueryTerm & { sampleCount: number };

/** Short words are left out. */
async function listFrequentTerms(texts: readonly string[]): Promise<SampledTerm[]> {
  const yieldToEventLoop = createYielder();
  const termsByText = new Map<string, SampledTerm>();
  for (const text of texts) {
    for (const term of listQueryTerms(text)) {
      if (term.lengthFactor < RELATED_SOURCES.minLengthFactor) continue;
      termsByText.set(term.text, {
        ...term,
        sampleCount: 1 + (termsByText.get(term.text)?.sampleCount ?? 0),
      });
    }
    await yieldToEventLoop();
  }
  return [...termsByText.values()]
    .sort((first, second) => second.sampleCount - first.sampleCount)
    .slice(0, RELATED_SOURCES.countedTermCount);
}

/**
 * Finds the sources that share several of this source's distinctive terms, closest first. It needs no model.
 * Only the source's own category is searched, because categories keep unrelated material apart.
 */
export async function listRelatedSources(
  db: ContentDatabase,
  sourceId: string,
): Promise<{ sourceId: string }[]> {
  const source = await db
    .selectFrom('sources')
    .select('categoryId')
    .where('id', '=', sourceId)
    .executeTakeFirst();
  if (!source) return [];
  const frequentTerms = await countTerms(db, await listFrequentTerms(await sampleTexts(db, sourceId)));
  const terms = frequentTerms
    .filter(({ chunkCount }) => chunkCount > 1)
    .sort((first, second) => second.sampleCount * second.rarity - first.sampleCount * first.rarity)
    .slice(0, RELATED_SOURCES.termCount);
  const isInCategory = filterMatchesByScope({ kind: 'category', categoryId: source.categoryId });
  const isOtherSource = sql<SqlBool>`sourceId != ${sourceId} AND ${isInCategory}`;
  const chunkIds = await matchChunks(db, pruneCommonTerms(terms), isOtherSource, KEYWORDS.candidateCount);
  const relatedChunks = (await readAnalyzedChunks(db, chunkIds)).filter((chunk) => {
    const sharedTerms = terms.filter(({ text }) => chunk.terms.includes(` ${text}`));
    return sharedTerms.length >= RELATED_SOURCES.minSharedTermCount;
  });
  const sourceIds = [...new Set(relatedChunks.map((chunk) => chunk.sourceId))];
  return sourceIds.slice(0, RELATED_SOURCES.sourceCount).map((id) => ({ sourceId: id }));
}
