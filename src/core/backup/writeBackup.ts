import { throwIfAborted } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { CONTENT_DATABASE_PATH } from '../runtime/storagePaths';
import { hasStorageFor } from '../runtime/storageReserve';
import { BACKUP_FORMAT_VERSION, MANIFEST_NAME, type BackupManifest } from './backupFormat';
import { listReferencedPaths, withDatabaseCopy } from './databaseCopy';
import { measureLibrary } from './measureLibrary';
import { writeReadableText } from './writeReadableText';
import { writeTextFile } from './writeTextFile';

export interface ArchiveJob {
  /** An empty directory for working copies, which the caller deletes. */
  workDirectory: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

type BackupFailureCode = 'backup_while_recording' | 'backup_library_changed' | 'insufficient_storage';

/** Copies the files that the snapshot refers to. Fails if one was deleted or replaced since the snapshot. */
async function copyReferencedFiles(
  { adapters: { fileStore }, db }: CoreContext,
  paths: readonly string[],
  { workDirectory, signal, onProgress }: ArchiveJob,
): Promise<Outcome<BackupManifest['files'], 'backup_library_changed'>> {
  const files: BackupManifest['files'] = [];
  for (const path of paths) {
    throwIfAborted(signal);
    try {
      await fileStore.copy(path, `${workDirectory}/${path}`);
    } catch (error) {
      if ((await listReferencedPaths(db)).includes(path)) throw error;
      return fail('backup_library_changed');
    }
    files.push({ path, sha256: await fileStore.computeSha256(`${workDirectory}/${path}`) });
    onProgress(files.length / paths.length);
  }
  return succeed(files);
}

async function writeContents(
  context: CoreContext,
  job: ArchiveJob,
): Promise<Outcome<undefined, BackupFailureCode>> {
  const { clock, deviceInfo, fileStore } = context.adapters;
  const snapshotPath = `${job.workDirectory}/${CONTENT_DATABASE_PATH}`;
  // Reading the snapshot changes its journal mode, so a second copy is read and the first stays as hashed.
  const readingPath = `${job.workDirectory}-reading/content.db`;
  await context.exportContentDatabase(snapshotPath);
  await fileStore.copy(snapshotPath, readingPath);

  return withDatabaseCopy(context.adapters, readingPath, async (snapshot) => {
    const capture = await snapshot
      .selectFrom('recordings')
      .select('id')
      .where('audioStatus', '=', 'capturing')
      .executeTakeFirst();
    if (capture) return fail('backup_while_recording');
    const copies = await copyReferencedFiles(context, await listReferencedPaths(snapshot), job);
    if (!copies.ok) return copies;
    await writeReadableText(snapshot, fileStore, {
      outputDirectory: `${job.workDirectory}/text`,
      signal: job.signal,
    });

    const manifest: BackupManifest = {
      formatVersion: BACKUP_FORMAT_VERSION,
      appVersion: deviceInfo.appVersion,
      createdAt: clock.now(),
      files: [
        { path: CONTENT_DATABASE_PATH, sha256: await fileStore.computeSha256(snapshotPath) },
        ...copies.value,
      ],
    };
    await writeTextFile(fileStore, `${job.workDirectory}/${MANIFEST_NAME}`, JSON.stringify(manifest));
    return succeed();
  });
}

/** Writes the whole library to the zip file `archivePath`. */
export async function writeBackup(
  context: CoreContext,
  archivePath: string,
  job: ArchiveJob,
): Promise<Outcome<undefined, BackupFailureCode>> {
  const { fileStore, zipArchiver } = context.adapters;
  const { recordingBytes, documentBytes, databaseBytes } = await measureLibrary(fileStore);
  // The working copy and the archive exist together. The text and the reading copy are each under databaseBytes.
  const peakBytes = 2 * (recordingBytes + documentBytes) + 4 * databaseBytes;
  if (!(await hasStorageFor(fileStore, peakBytes))) return fail('insufficient_storage');

  const contentDirectory = `${job.workDirectory}/contents`;
  const contents = await writeContents(context, {
    ...job,
    workDirectory: contentDirectory,
    onProgress: (fraction) => job.onProgress(fraction / 2),
  });
  if (!contents.ok) return contents;
  await zipArchiver.zipDirectory(contentDirectory, archivePath, (fraction) =>
    job.onProgress((1 + fraction) / 2),
  );
  // Frees the storage that saving the archive elsewhere on this phone needs.
  await fileStore.delete(contentDirectory);
  throwIfAborted(job.signal);
  return succeed();
}
