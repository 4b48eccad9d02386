import type { ContentDatabase } from '../../database/ContentDatabase';
import type { Chunk } from './splitChunks';

const READ_PAGE_SIZE = 200;

type ChunkRow = ReturnType<typeof toChunkRow>;
export type StoredChunk = ChunkRow & { id: number };

export function toChunkRow(chunk: Chunk) {
  return { ...chunk, timeAnchors: JSON.stringify(chunk.timeAnchors) };
}

/** Reads a source's chunks in pages, in the order of the body. */
export async function readStoredChunks(
  db: ContentDatabase,
  sourceId: string,
  yieldToEventLoop: () => Promise<void>,
): Promise<StoredChunk[]> {
  const chunks: StoredChunk[] = [];
  for (;;) {
    const page = await db
      .selectFrom('chunks')
      .select(['id', 'text', 'startOffset', 'endOffset', 'pageNumber', 'startMs', 'timeAnchors'])
      .where('sourceId', '=', sourceId)
      .orderBy('startOffset')
      .orderBy('id')
      .limit(READ_PAGE_SIZE)
      .offset(chunks.length)
      .execute();
    chunks.push(...page);
    if (page.length < READ_PAGE_SIZE) return chunks;
    await yieldToEventLoop();
  }
}

export async function insertChunks(
  transaction: ContentDatabase,
  sourceId: string,
  chunks: readonly { row: ChunkRow; terms: string }[],
): Promise<void> {
  const insertedRows = await transaction
    .insertInto('chunks')
    .values(chunks.map(({ row }) => ({ ...row, sourceId })))
    .returning('id')
    .execute();
  // Ids ascend in the order of the values, whereas the order of RETURNING is unspecified.
  const ids = insertedRows.map(({ id }) => id).sort((first, second) => first - second);
  await transaction
    .insertInto('chunkIndex')
    .values(chunks.map(({ terms }, index) => ({ rowid: ids[index]!, terms })))
    .execute();
}

export async function updateChunkPositions(
  transaction: ContentDatabase,
  chunks: readonly StoredChunk[],
): Promise<void> {
  for (const { id, startOffset, endOffset, pageNumber, startMs, timeAnchors } of chunks) {
    await transaction
      .updateTable('chunks')
      .set({ startOffset, endOffset, pageNumber, startMs, timeAnchors })
      .where('id', '=', id)
      .execute();
  }
}
