import { utf8toString } from '@exodus/bytes/utf8.js';
import { type } from 'arktype';
import { sql } from 'kysely';

import type { Adapters } from '../../ports/Adapters';
import type { ExternalFile, FileStore } from '../../ports/FileStore';
import type { ContentDatabase } from '../database/ContentDatabase';
import { NewerDatabaseError } from '../database/openDatabase';
import { isAbortError, throwIfAborted } from '../runtime/abort';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { CONTENT_DATABASE_PATH } from '../runtime/storagePaths';
import { hasStorageFor, isStorageFullError } from '../runtime/storageReserve';
import {
  BACKUP_FORMAT_VERSION,
  listReferencedPaths,
  MANIFEST_NAME,
  manifestSchema,
  withDatabaseCopy,
  type BackupManifest,
} from './backupFormat';
import type { ArchiveJob } from './writeBackup';

export interface CheckedBackup {
  /** Holds the verified library, ready to be staged. */
  libraryDirectory: string;
  createdAt: number;
  sourceCount: number;
  recordingCount: number;
}

type RestoreFailureCode = 'backup_unrecognized' | 'backup_damaged' | 'backup_newer' | 'insufficient_storage';

const versionSchema = type('string.json.parse').to({ formatVersion: 'number' });

async function readManifest(
  fileStore: FileStore,
  path: string,
): Promise<Outcome<BackupManifest, RestoreFailureCode>> {
  const sizeBytes = await fileStore.getSizeBytes(path);
  const content = versionSchema(sizeBytes && utf8toString(await fileStore.readBytes(path, 0, sizeBytes)));
  if (content instanceof type.errors) return fail('backup_unrecognized');
  if (content.formatVersion > BACKUP_FORMAT_VERSION) return fail('backup_newer');
  return manifestSchema.allows(content) ? succeed(content) : fail('backup_damaged');
}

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

async function extractAndVerify(
  adapters: Adapters,
  file: ExternalFile,
  { workDirectory, signal, onProgress }: ArchiveJob,
): Promise<Outcome<CheckedBackup, RestoreFailureCode>> {
  const { fileStore, zipArchiver } = adapters;
  const archivePath = `${workDirectory}/backup.zip`;
  const extractedDirectory = `${workDirectory}/extracted`;
  const verifiedDirectory = `${workDirectory}/verified`;

  if (!(await hasStorageFor(fileStore, 2 * file.sizeBytes))) return fail('insufficient_storage');
  await fileStore.copyExternalFile(file, archivePath);
  const extractedBytes = await zipArchiver.getUncompressedSizeBytes(archivePath);
  if (!(await hasStorageFor(fileStore, extractedBytes))) return fail('insufficient_storage');
  await zipArchiver.unzipArchive(archivePath, extractedDirectory, (fraction) => onProgress(fraction / 2));
  await fileStore.delete(archivePath);

  const manifest = await readManifest(fileStore, `${extractedDirectory}/${MANIFEST_NAME}`);
  if (!manifest.ok) return manifest;
  const { files, createdAt } = manifest.value;
  if (!files.some(({ path }) => path === CONTENT_DATABASE_PATH)) return fail('backup_damaged');
  for (const [index, { path, sha256 }] of files.entries()) {
    throwIfAborted(signal);
    if ((await fileStore.computeSha256(`${extractedDirectory}/${path}`)) !== sha256)
      return fail('backup_damaged');
    await fileStore.move(`${extractedDirectory}/${path}`, `${verifiedDirectory}/${path}`);
    onProgress((1 + (index + 1) / files.length) / 2);
  }

  const databasePath = `${verifiedDirectory}/${CONTENT_DATABASE_PATH}`;
  return withDatabaseCopy(adapters, databasePath, async (db) => {
    if (!(await isDatabaseIntact(db, manifest.value))) return fail('backup_damaged');
    await deleteFileJobs(db);
    return succeed({
      libraryDirectory: databasePath.slice(0, databasePath.lastIndexOf('/')),
      createdAt,
      sourceCount: await countRows(db, 'sources'),
      recordingCount: await countRows(db, 'recordings'),
    });
  });
}

/** Extracts and verifies a backup without touching the current library. */
export async function readBackup(
  adapters: Adapters,
  file: ExternalFile,
  job: ArchiveJob,
): Promise<Outcome<CheckedBackup, RestoreFailureCode>> {
  try {
    return await extractAndVerify(adapters, file, job);
  } catch (error) {
    if (isAbortError(error) || isStorageFullError(error)) throw error;
    // The zip library, the file store and SQLite each reject damaged input in their own way.
    return fail(error instanceof NewerDatabaseError ? 'backup_newer' : 'backup_damaged');
  }
}
