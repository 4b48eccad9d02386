import { sql } from 'kysely';

import type { CoreContext } from '../../runtime/CoreContext';
import { createWorker, type Worker } from '../../runtime/worker';
import { createYielder } from '../../runtime/yielder';

const CHUNKS_PER_TRANSACTION = 8;

/** Erases the terms of deleted chunks from the keyword index. Queries ignore them meanwhile, by joining `chunks`. */
export function createIndexPurger({ db, tasks }: CoreContext, onChunksDeleted: () => void): Worker {
  const yieldIfNeeded = createYielder();
  // A subquery, because the driver binds numbers as REAL and FTS5 scans the whole table for a REAL rowid.
  const nextChunkIds = db
    .selectFrom('deletedChunks')
    .select('chunkId')
    .orderBy('chunkId')
    .limit(CHUNKS_PER_TRANSACTION);
  let isPurging = false;

  async function purgeNextBatch(): Promise<boolean> {
    if (!(await nextChunkIds.executeTakeFirst())) {
      // The write-ahead log still holds the pages as they were before the deletion.
      if (isPurging) await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
      isPurging = false;
      return false;
    }
    if (!isPurging) onChunksDeleted();
    isPurging = true;
    await db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('chunkIndex').where('rowid', 'in', nextChunkIds).execute();
      await transaction.deleteFrom('deletedChunks').where('chunkId', 'in', nextChunkIds).execute();
    });
    await yieldIfNeeded();
    return true;
  }

  return createWorker(tasks, 'purge deleted chunks', purgeNextBatch);
}
