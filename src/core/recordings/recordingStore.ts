import type { Insertable, Selectable } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { RecordingTables } from '../database/tables/recordings';
import type { CoreContext } from '../runtime/CoreContext';
import { eraseDeletedContent } from '../runtime/writeAheadLog';
import { deleteUnreferencedFile, markFileReferenced, markFileUnreferenced } from './audioFiles';
import { indexTitle } from './search/searchEntries';

export type Recording = Selectable<RecordingTables['recordings']>;
export type Bookmark = Selectable<RecordingTables['bookmarks']>;

export async function findRecording(db: ContentDatabase, id: string): Promise<Recording | null> {
  return (await db.selectFrom('recordings').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export function insertRecording(db: ContentDatabase, row: Insertable<RecordingTables['recordings']>) {
  return db.transaction().execute(async (transaction) => {
    await transaction.insertInto('recordings').values(row).execute();
    await indexTitle(transaction, row.id, row.title);
    await markFileReferenced(transaction, row.filePath);
  });
}

/** Returns false if the recording does not exist. */
export function updateTitle(db: ContentDatabase, id: string, title: string): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('recordings')
      .set({ title })
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return false;
    await indexTitle(transaction, id, title);
    return true;
  });
}

/** Deletes the row, everything that cascades from it, and the audio file. `onRowDeleted` runs between the two. */
export async function removeRecording(
  context: CoreContext,
  id: string,
  onRowDeleted?: () => void,
): Promise<void> {
  const deletedRow = await context.db.transaction().execute(async (transaction) => {
    const row = await transaction
      .deleteFrom('recordings')
      .where('id', '=', id)
      .returning('filePath')
      .executeTakeFirst();
    if (row) await markFileUnreferenced(transaction, row.filePath);
    return row;
  });
  if (!deletedRow) return;
  onRowDeleted?.();
  context.changes.emit({ topic: 'recordings', id });
  await deleteUnreferencedFile(context, deletedRow.filePath);
  eraseDeletedContent(context);
}

/** Returns evenly spaced amplitudes from 0 to 1, or null until the recording is prepared. */
export async function readWaveform(db: ContentDatabase, recordingId: string): Promise<number[] | null> {
  const row = await db
    .selectFrom('recordingWaveforms')
    .select('peaks')
    .where('recordingId', '=', recordingId)
    .executeTakeFirst();
  return row ? Array.from(row.peaks, (peak) => peak / 255) : null;
}

export function listBookmarks(db: ContentDatabase, recordingId: string): Promise<Bookmark[]> {
  return db
    .selectFrom('bookmarks')
    .selectAll()
    .where('recordingId', '=', recordingId)
    .orderBy('positionMs')
    .execute();
}
