import type { ContentDatabase } from '../database/ContentDatabase';
import { createYielder } from '../runtime/yielder';
import { readStoredChunks, type StoredChunk } from './indexing/chunkStore';
import type { Passage, TimeAnchor } from './Passage';

type PassageRow = StoredChunk & Pick<Passage, 'sourceId' | 'sourceTitle' | 'sourceKind'>;

function toPassage({ id, timeAnchors, ...columns }: PassageRow): Passage {
  return { ...columns, chunkId: id, timeAnchors: JSON.parse(timeAnchors) as TimeAnchor[] };
}

/** Returns the passages in the order of `chunkIds`, without those that were deleted. */
export async function readPassages(db: ContentDatabase, chunkIds: readonly number[]): Promise<Passage[]> {
  const rows = await db
    .selectFrom('chunks')
    .innerJoin('sources', 'sources.id', 'chunks.sourceId')
    .selectAll('chunks')
    .select(['sources.title as sourceTitle', 'sources.kind as sourceKind'])
    .where('chunks.id', 'in', chunkIds)
    .execute();
  return rows
    .sort((first, second) => chunkIds.indexOf(first.id) - chunkIds.indexOf(second.id))
    .map(toPassage);
}

export async function listSourcePassages(db: ContentDatabase, sourceId: string): Promise<Passage[]> {
  const source = await db
    .selectFrom('sources')
    .select(['id as sourceId', 'title as sourceTitle', 'kind as sourceKind'])
    .where('id', '=', sourceId)
    .executeTakeFirst();
  if (!source) return [];
  const chunks = await readStoredChunks(db, sourceId, createYielder());
  return chunks.map((chunk) => toPassage({ ...chunk, ...source }));
}
