import { sql } from 'kysely';

import type { ContentDatabase } from '../../database/ContentDatabase';
import { toBytes, toSignBits } from './vectorCodec';

export interface ChunkVector {
  chunkId: number;
  vector: Float32Array;
}

function selectUnembeddedChunks(db: ContentDatabase, embedderId: string) {
  return db
    .selectFrom('chunks')
    .leftJoin('chunkEmbeddings', 'chunkEmbeddings.chunkId', 'chunks.id')
    .where(sql.ref('chunkEmbeddings.embedderId'), 'is not', embedderId);
}

/** Queues the sources that another embedder completed. Two ranges let SQLite use the index, which `!=` would not. */
export async function queueOutdatedSources(db: ContentDatabase, embedderId: string): Promise<void> {
  await sql`
    UPDATE sources INDEXED BY sourcesByEmbedder SET indexStatus = 'keywords', embedderId = NULL
    WHERE (embedderId < ${embedderId} OR embedderId > ${embedderId}) AND indexStatus = 'complete'
  `.execute(db);
}

export function selectQueuedSources(db: ContentDatabase) {
  return db.selectFrom('sources').select('id').where('indexStatus', '=', 'keywords');
}

export async function countUnembeddedChunks(db: ContentDatabase, embedderId: string): Promise<number> {
  const { chunkCount } = await selectUnembeddedChunks(db, embedderId)
    .select(({ fn }) => fn.countAll<number>().as('chunkCount'))
    .where('sourceId', 'in', selectQueuedSources(db))
    .executeTakeFirstOrThrow();
  return chunkCount;
}

export function listUnembeddedChunks(
  db: ContentDatabase,
  embedderId: string,
  sourceId: string,
  limit: number,
) {
  return selectUnembeddedChunks(db, embedderId)
    .select(['chunks.id as chunkId', 'text'])
    .where('sourceId', '=', sourceId)
    .orderBy('startOffset')
    .limit(limit)
    .execute();
}

/** Replaces the embeddings of the chunks that still exist. */
export async function saveEmbeddings(
  db: ContentDatabase,
  embedderId: string,
  vectors: readonly ChunkVector[],
): Promise<void> {
  const chunkIds = vectors.map(({ chunkId }) => chunkId);
  await db.transaction().execute(async (transaction) => {
    const chunks = await transaction.selectFrom('chunks').select('id').where('id', 'in', chunkIds).execute();
    const savedVectors = vectors.filter(({ chunkId }) => chunks.some(({ id }) => id === chunkId));
    if (savedVectors.length === 0) return;
    await transaction.deleteFrom('chunkEmbeddings').where('chunkId', 'in', chunkIds).execute();
    await transaction
      .insertInto('chunkEmbeddings')
      .values(
        savedVectors.map(({ chunkId, vector }) => ({
          chunkId,
          embedderId,
          signBits: toBytes(toSignBits(vector)),
        })),
      )
      .execute();
    await transaction
      .insertInto('chunkVectors')
      .values(savedVectors.map(({ chunkId, vector }) => ({ chunkId, vector: toBytes(vector) })))
      .execute();
  });
}

/** Does nothing if an edit has added a chunk or queued the source for indexing since it was read. */
export async function completeSource(
  db: ContentDatabase,
  embedderId: string,
  sourceId: string,
): Promise<void> {
  const unembeddedChunks = selectUnembeddedChunks(db, embedderId)
    .select('chunks.id')
    .where('sourceId', '=', sourceId);
  await db
    .updateTable('sources')
    .set({ indexStatus: 'complete', embedderId })
    .where('id', '=', sourceId)
    .where('indexStatus', '=', 'keywords')
    .where(({ not, exists }) => not(exists(unembeddedChunks)))
    .execute();
}
