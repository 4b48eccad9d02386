import { sql } from 'kysely';

import type { ContentDatabase } from '../../database/ContentDatabase';
import { selectValues } from '../../database/selectValues';
import { throwIfAborted } from '../../runtime/abort';
import type { CoreContext } from '../../runtime/CoreContext';
import { createWorker, type Worker } from '../../runtime/worker';
import { truncateWriteAheadLog } from '../../runtime/writeAheadLog';
import { createYielder } from '../../runtime/yielder';

// FTS5 can erase a row in place, which rewrites a page per term, or mark it and drop it in a merge of the whole index.
// The merge writes less once this share of the library's chunks is deleted.
const MIN_MERGED_SHARE = 1 / 400;
const MARKED_CHUNKS_PER_TRANSACTION = 64;
const PAGES_PER_MERGE_STEP = 128;

async function readDeletedChunks(db: ContentDatabase): Promise<number[]> {
  const { rows } = await sql<{
    ids: string;
  }>`SELECT json_group_array(chunkId) AS ids FROM deletedChunks`.execute(db);
  return JSON.parse(rows[0]!.ids) as number[];
}

async function countChunks(db: ContentDatabase): Promise<number> {
  const { rows } = await sql<{ chunkCount: number }>`SELECT count(*) AS chunkCount FROM chunks`.execute(db);
  return rows[0]!.chunkCount;
}

function deleteIndexRows(
  db: ContentDatabase,
  chunkIds: readonly number[],
  isInPlace: boolean,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const mode = sql.lit(Number(isInPlace));
    await sql`INSERT INTO chunkIndex (chunkIndex, rank) VALUES ('secure-delete', ${mode})`.execute(
      transaction,
    );
    // FTS5 would scan its whole table for a rowid that is bound as REAL.
    await sql`DELETE FROM chunkIndex WHERE rowid IN ${selectValues(chunkIds)}`.execute(transaction);
  });
}

/** A negative `pageCount` starts a merge of all segments and a positive one continues it. Returns false when it is done. */
function mergeIndex(db: ContentDatabase, pageCount: number): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const countChanges = async () =>
      (await sql<{ count: number }>`SELECT total_changes() AS count`.execute(transaction)).rows[0]!.count;
    const countBefore = await countChanges();
    await sql`INSERT INTO chunkIndex (chunkIndex, rank) VALUES ('merge', ${sql.lit(pageCount)})`.execute(
      transaction,
    );
    return (await countChanges()) - countBefore >= 2;
  });
}

/** Erases the terms of deleted chunks from the keyword index. Queries ignore them meanwhile, by joining `chunks`. */
export function createIndexPurger({ db, tasks }: CoreContext, onChunksDeleted: () => void): Worker {
  const yieldToEventLoop = createYielder();

  async function waitBetweenSteps(): Promise<void> {
    await yieldToEventLoop();
    throwIfAborted(tasks.shutdownSignal);
  }

  async function purgeDeletedChunks(): Promise<boolean> {
    const chunkIds = await readDeletedChunks(db);
    if (chunkIds.length === 0) return false;
    onChunksDeleted();

    // Rows that an interrupted purge marked can only be dropped by a merge.
    const { rows: markedRows } = await sql`
      SELECT 1 FROM deletedChunks WHERE NOT EXISTS (SELECT 1 FROM chunkIndex WHERE rowid = chunkId) LIMIT 1
    `.execute(db);
    const isInPlace = markedRows.length === 0 && chunkIds.length < MIN_MERGED_SHARE * (await countChunks(db));
    const batchSize = isInPlace ? 1 : MARKED_CHUNKS_PER_TRANSACTION;
    for (let index = 0; index < chunkIds.length; index += batchSize) {
      await deleteIndexRows(db, chunkIds.slice(index, index + batchSize), isInPlace);
      await waitBetweenSteps();
    }
    let isMerging = !isInPlace && (await mergeIndex(db, -PAGES_PER_MERGE_STEP));
    while (isMerging) {
      await waitBetweenSteps();
      isMerging = await mergeIndex(db, PAGES_PER_MERGE_STEP);
    }

    await truncateWriteAheadLog(db);
    await sql`DELETE FROM deletedChunks WHERE chunkId IN ${selectValues(chunkIds)}`.execute(db);
    return true;
  }

  return createWorker(tasks, 'purge deleted chunks', purgeDeletedChunks);
}
