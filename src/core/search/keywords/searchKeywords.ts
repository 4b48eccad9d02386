import { sql } from 'kysely';

import type { ContentDatabase } from '../../database/ContentDatabase';
import type { KeywordChunk, Question } from '../rankChunks';
import { countTerms } from './countTerms';
import { findKeywordCandidates } from './findKeywordCandidates';
import { listQueryTerms } from './queryTerms';
import { rerankChunks, type AnalyzedChunk } from './rerankChunks';

/** Returns the chunks in the order of `chunkIds`, without those that were deleted. */
export async function readAnalyzedChunks(db: ContentDatabase, chunkIds: readonly number[]) {
  const { rows } = await sql<AnalyzedChunk & { sourceId: string }>`
    SELECT chunks.id AS chunkId, chunks.sourceId, chunkIndex.terms, sourceTitles.terms AS titleTerms
    FROM json_each(${JSON.stringify(chunkIds)}) AS candidate
    CROSS JOIN chunks INDEXED BY chunkSources ON chunks.id = candidate.value
    CROSS JOIN chunkIndex ON chunkIndex.rowid = chunks.id
    LEFT JOIN sourceTitles ON sourceTitles.sourceId = chunks.sourceId
    ORDER BY candidate.key
  `.execute(db);
  return rows;
}

/** Takes candidates by BM25 and reranks them. Best first. */
export async function searchKeywords(
  db: ContentDatabase,
  { question, previousQuestion, scope }: Question,
): Promise<KeywordChunk[]> {
  const terms = await countTerms(db, listQueryTerms(question, previousQuestion));
  const candidateIds = await findKeywordCandidates(db, terms, scope);
  return rerankChunks(await readAnalyzedChunks(db, candidateIds), terms);
}
