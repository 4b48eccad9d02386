import { sql } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { CoreContext } from './CoreContext';

/** `secure_delete` overwrites deleted rows, but the log holds their pages as they were until it is truncated. */
export async function truncateWriteAheadLog(db: ContentDatabase): Promise<void> {
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
}

/** Call after deleting user content. It runs in the background, so that a full disk cannot fail the deletion. */
export function eraseDeletedContent({ db, tasks }: CoreContext): void {
  tasks.run('truncate the write-ahead log', () => truncateWriteAheadLog(db));
}
