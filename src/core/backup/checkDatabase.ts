import { sql } from 'kysely';

import type { Adapters } from '../../ports/Adapters';
import type { ContentDatabase } from '../database/ContentDatabase';
import { NewerDatabaseError } from '../database/openDatabase';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { CONTENT_DATABASE_PATH } from '../runtime/storagePaths';
import type { BackupManifest, CheckedBackup } from './backupFormat';
import { listReferencedPaths, withDatabaseCopy } from './databaseCopy';
import { rebaseLibraryPath } from './stagedLibrary';

/** SQLite's messages for SQLITE_NOTADB, SQLITE_CORRUPT and another schema. The drivers expose no common code. */
const DAMAGED_DATABASE_MESSAGE = /not a database|malformed|no such (table|column)|already exists/;

async function isDatabaseIntact(db: ContentDatabase, manifest: BackupManifest): Promise<boolean> {
  const { rows } = await sql<{ quick_check: string }>`PRAGMA quick_check`.execute(db);
  const includedPaths = new Set(manifest.files.map(({ path }) => path));
  return (
    rows[0]?.quick_check === 'ok' && (await listReferencedPaths(db)).every((path) => includedPaths.has(path))
  );
}

/** These rows name files that a backup does not hold. */
async function deleteFileJobs(db: ContentDatabase): Promise<void> {
  await db.deleteFrom('sourceImports').execute();
  await db.deleteFrom('discardedSourceFiles').execute();
  await db.deleteFrom('unreferencedAudioFiles').execute();
}

async function countRows(db: ContentDatabase, table: 'sources' | 'recordings'): Promise<number> {
  return (
    await db.selectFrom(table).select(db.fn.countAll<number>().as('rowCount')).executeTakeFirstOrThrow()
  ).rowCount;
}

/** Checks the database of the library in `libraryDirectory`, and brings it to the current format. */
export async function checkDatabase(
  adapters: Adapters,
  libraryDirectory: string,
  manifest: BackupManifest,
): Promise<Outcome<CheckedBackup, 'backup_damaged' | 'backup_newer'>> {
  try {
    return await withDatabaseCopy(
      adapters,
      rebaseLibraryPath(CONTENT_DATABASE_PATH, libraryDirectory),
      async (db) => {
        if (!(await isDatabaseIntact(db, manifest))) return fail('backup_damaged');
        await deleteFileJobs(db);
        return succeed({
          libraryDirectory,
          createdAt: manifest.createdAt,
          sourceCount: await countRows(db, 'sources'),
          recordingCount: await countRows(db, 'recordings'),
        });
      },
    );
  } catch (error) {
    if (error instanceof NewerDatabaseError) return fail('backup_newer');
    if (DAMAGED_DATABASE_MESSAGE.test(String(error))) return fail('backup_damaged');
    throw error;
  }
}
