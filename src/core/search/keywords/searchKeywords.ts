import type { ContentDatabase } from '../../database/ContentDatabase';
import { createYielder } from '../../runtime/yielder';
import type { Question, ScoredChunk } from '../rankChunks';
import { findKeywordCandidates } from './findKeywordCandidates';
import { listQueryTerms } from './queryTerms';
import { scoreChunk } from './scoreTerms';
import { weighTerms } from './weighTerms';

function readAnalyzedChunks(db: ContentDatabase, chunkIds: readonly number[]) {
  return db
    .selectFrom('chunks')
    .innerJoin('chunkIndex', 'chunkIndex.rowid', 'chunks.id')
    .leftJoin('sourceTitles', 'sourceTitles.sourceId', 'chunks.sourceId')
    .select(['chunks.id', 'chunkIndex.terms', 'sourceTitles.terms as titleTerms'])
    .where('chunks.id', 'in', chunkIds)
    .execute();
}

/** Takes candidates by BM25 and reranks them by their best sentence. Scores run from 0 to 1, best first. */
export async function searchKeywords(
  db: ContentDatabase,
  { question, previousQuestion, scope }: Question,
): Promise<ScoredChunk[]> {
  const terms = await weighTerms(db, listQueryTerms(question, previousQuestion));
  const candidateIds = await findKeywordCandidates(db, terms, scope);
  const candidates = await readAnalyzedChunks(db, candidateIds);
  const yieldIfNeeded = createYielder();
  const chunks: ScoredChunk[] = [];
  for (const candidate of candidates) {
    chunks.push({
      chunkId: candidate.id,
      score: scoreChunk(terms, candidate.terms, candidate.titleTerms ?? ''),
    });
    await yieldIfNeeded();
  }
  return chunks.sort(
    (first, second) =>
      second.score - first.score ||
      candidateIds.indexOf(first.chunkId) - candidateIds.indexOf(second.chunkId),
  );
}
