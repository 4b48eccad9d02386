import { sql } from 'kysely';

import type { ContentDatabase } from '../../database/ContentDatabase';
import { selectValues } from '../../database/selectValues';
import { createYielder } from '../../runtime/yielder';
import type { ScoredChunk } from '../rankChunks';
import { VECTORS } from '../retrievalParameters';
import { filterByScope } from '../scopeFilters';
import type { SearchScope } from '../SearchScope';
import { createSignBitScan, type SignBitBlock } from './scanSignBits';
import { computeDotProduct, toAlignedBuffer, toSignBits } from './vectorCodec';

const EMBEDDINGS_PER_BLOCK = 4096;

type LoadedBlock = SignBitBlock & { lastEmbeddingId: number };

// SQLite packs each result into one row, since a row per embedding would cost an object and a buffer each.

async function readBlock(
  db: ContentDatabase,
  embedderId: string,
  afterId: number,
): Promise<LoadedBlock | null> {
  const { rows } = await sql<{ lastEmbeddingId: number; chunkIds: string; signBits: Uint8Array }>`
    SELECT max(id) AS lastEmbeddingId, json_group_array(chunkId) AS chunkIds,
      CAST(group_concat(signBits, '') AS BLOB) AS signBits
    FROM (
      SELECT id, chunkId, signBits FROM chunkEmbeddings
      WHERE id > ${afterId} AND embedderId = ${embedderId} ORDER BY id LIMIT ${EMBEDDINGS_PER_BLOCK}
    )
    HAVING count(*) > 0
  `.execute(db);
  const [row] = rows;
  if (!row) return null;
  return {
    lastEmbeddingId: row.lastEmbeddingId,
    chunkIds: new Uint32Array(JSON.parse(row.chunkIds) as number[]),
    signBits: new Uint32Array(toAlignedBuffer(row.signBits)),
  };
}

/** Returns an array that holds 1 at the id of each chunk in `scope`, or null if the scope is the whole library. */
async function readScopeMask(db: ContentDatabase, scope: SearchScope): Promise<Uint8Array | null> {
  if (scope.kind === 'all') return null;
  const { rows } = await sql<{ chunkIds: string; maxId: number }>`
    SELECT json_group_array(id) AS chunkIds, coalesce(max(id), 0) AS maxId
    FROM chunks WHERE ${filterByScope('sourceId', scope)}
  `.execute(db);
  const { chunkIds, maxId } = rows[0]!;
  const mask = new Uint8Array(maxId + 1);
  for (const chunkId of JSON.parse(chunkIds) as number[]) mask[chunkId] = 1;
  return mask;
}

async function rescoreChunks(
  db: ContentDatabase,
  chunkIds: number[],
  query: Float32Array,
): Promise<ScoredChunk[]> {
  const { rows } = await sql<{ foundIds: string; vectors: Uint8Array }>`
    SELECT json_group_array(chunkId) AS foundIds, CAST(group_concat(vector, '') AS BLOB) AS vectors
    FROM chunkVectors WHERE chunkId IN ${selectValues(chunkIds)}
    HAVING count(*) > 0
  `.execute(db);
  const [row] = rows;
  if (!row) return [];
  const vectors = new Float32Array(toAlignedBuffer(row.vectors));
  return (JSON.parse(row.foundIds) as number[])
    .map((chunkId, index) => ({
      chunkId,
      score: computeDotProduct(query, vectors.subarray(index * query.length)),
    }))
    .sort((first, second) => second.score - first.score);
}

/** Holds the sign bits of one embedder's vectors in memory. Nothing is read before the first search. */
export function createVectorIndex(db: ContentDatabase, embedderId: string) {
  let loading = Promise.resolve<LoadedBlock[]>([]);

  async function appendNewBlocks(loadedBlocks: readonly LoadedBlock[]): Promise<LoadedBlock[]> {
    const yieldToEventLoop = createYielder();
    const blocks = [...loadedBlocks];
    for (;;) {
      const block = await readBlock(db, embedderId, blocks[blocks.length - 1]?.lastEmbeddingId ?? 0);
      if (!block) return blocks;
      blocks.push(block);
      await yieldToEventLoop();
    }
  }

  /** Reads the embeddings that were stored since the last call, or all of them if that call failed. */
  function loadBlocks(): Promise<SignBitBlock[]> {
    loading = loading.then(appendNewBlocks, () => appendNewBlocks([]));
    return loading;
  }

  return {
    loadBlocks,
    /** Frees the memory. The next search loads the index again, without the chunks that were deleted. */
    unload(): void {
      loading = Promise.resolve([]);
    },
    /** Returns the chunks in `scope` with the highest cosine similarity to the unit vector `query`, best first. */
    async findNearestChunks(query: Float32Array, scope: SearchScope): Promise<ScoredChunk[]> {
      const blocks = await loadBlocks();
      const scan = createSignBitScan({
        signBits: toSignBits(query),
        count: VECTORS.rescoreCount,
        scopeMask: await readScopeMask(db, scope),
      });
      const yieldToEventLoop = createYielder();
      for (const block of blocks) {
        scan.scanBlock(block);
        await yieldToEventLoop();
      }
      const chunks = await rescoreChunks(db, scan.listNearestChunkIds(), query);
      return chunks.slice(0, VECTORS.candidateCount);
    },
  };
}
