import { toChunkRow, type StoredChunk } from './chunkStore';
import type { Chunk } from './splitChunks';

const POSITION_COLUMNS = ['startOffset', 'pageNumber', 'startMs', 'timeAnchors'] as const;

/**
 * Compares the stored chunks with those of the current body. A chunk whose text is unchanged keeps its row and its
 * embedding, so only changed text is indexed again, also after an interrupted run.
 */
export async function planChunkChanges(
  storedChunks: readonly StoredChunk[],
  chunks: Iterable<Chunk>,
  yieldToEventLoop: () => Promise<void>,
) {
  const unmatchedByText = new Map<string, StoredChunk[]>();
  for (const storedChunk of storedChunks) {
    const duplicates = unmatchedByText.get(storedChunk.text) ?? [];
    duplicates.push(storedChunk);
    unmatchedByText.set(storedChunk.text, duplicates);
    await yieldToEventLoop();
  }

  const addedRows = [];
  const movedChunks: StoredChunk[] = [];
  for (const chunk of chunks) {
    const row = toChunkRow(chunk);
    const storedChunk = unmatchedByText.get(row.text)?.shift();
    if (!storedChunk) addedRows.push(row);
    else if (POSITION_COLUMNS.some((column) => storedChunk[column] !== row[column])) {
      movedChunks.push({ ...row, id: storedChunk.id });
    }
    await yieldToEventLoop();
  }

  const removedIds = [...unmatchedByText.values()].flat().map(({ id }) => id);
  return { addedRows, movedChunks, removedIds };
}
