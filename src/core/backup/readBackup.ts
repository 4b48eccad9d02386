import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { type } from 'arktype';

import type { Adapters } from '../../ports/Adapters';
import type { ExternalFile, FileStore } from '../../ports/FileStore';
import { throwIfAborted } from '../runtime/abort';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { CONTENT_DATABASE_PATH } from '../runtime/storagePaths';
import { hasStorageFor, isStorageFullError } from '../runtime/storageReserve';
import { waitForNextTurn } from '../runtime/yielder';
import {
  BACKUP_FORMAT_VERSION,
  MANIFEST_NAME,
  manifestSchema,
  type BackupManifest,
  type CheckedBackup,
} from './backupFormat';
import { checkDatabase } from './checkDatabase';
import { rebaseLibraryPath } from './stagedLibrary';
import type { ArchiveJob } from './writeBackup';

type RestoreFailureCode =
  'backup_unrecognized' | 'backup_damaged' | 'backup_newer' | 'import_unreadable' | 'insufficient_storage';

const parseJson = type('string.json.parse');
const versionSchema = type({ formatVersion: 'number' });

async function readManifest(
  fileStore: FileStore,
  path: string,
): Promise<Outcome<BackupManifest, RestoreFailureCode>> {
  // Parsing and validating are each one step that grows with the count of files.
  await waitForNextTurn();
  const sizeBytes = await fileStore.getSizeBytes(path);
  const content: unknown = parseJson(
    sizeBytes && utf8toStringLoose(await fileStore.readBytes(path, 0, sizeBytes)),
  );
  if (!versionSchema.allows(content)) return fail('backup_unrecognized');
  if (content.formatVersion > BACKUP_FORMAT_VERSION) return fail('backup_newer');
  await waitForNextTurn();
  return manifestSchema.allows(content) ? succeed(content) : fail('backup_damaged');
}

/** Turns a rejection of `step` into `code`, for steps whose libraries have no error type for bad input. */
async function failOnError<Value>(
  step: Promise<Value>,
  code: RestoreFailureCode,
): Promise<Outcome<Value, RestoreFailureCode>> {
  try {
    return succeed(await step);
  } catch (error) {
    return fail(isStorageFullError(error) ? 'insufficient_storage' : code);
  }
}

async function extractArchive(
  { fileStore, zipArchiver }: Adapters,
  file: ExternalFile,
  outputDirectory: string,
  { workDirectory, onProgress }: ArchiveJob,
): Promise<Outcome<void, RestoreFailureCode>> {
  const archivePath = `${workDirectory}/backup.zip`;
  if (!(await hasStorageFor(fileStore, 2 * file.sizeBytes))) return fail('insufficient_storage');
  const copy = await failOnError(fileStore.copyExternalFile(file, archivePath), 'import_unreadable');
  if (!copy.ok) return copy;

  const extractedBytes = await failOnError(
    zipArchiver.getUncompressedSizeBytes(archivePath),
    'backup_damaged',
  );
  if (!extractedBytes.ok) return extractedBytes;
  if (!(await hasStorageFor(fileStore, extractedBytes.value))) return fail('insufficient_storage');
  const unzipping = zipArchiver.unzipArchive(archivePath, outputDirectory, (fraction) =>
    onProgress(fraction / 2),
  );
  const extraction = await failOnError(unzipping, 'backup_damaged');
  await fileStore.delete(archivePath);
  return extraction;
}

async function isFileIntact(fileStore: FileStore, path: string, sha256: string): Promise<boolean> {
  return (await fileStore.getSizeBytes(path)) !== null && (await fileStore.computeSha256(path)) === sha256;
}

/** Extracts and verifies a backup without touching the current library. */
export async function readBackup(
  adapters: Adapters,
  file: ExternalFile,
  job: ArchiveJob,
): Promise<Outcome<CheckedBackup, RestoreFailureCode>> {
  const { fileStore } = adapters;
  const extractedDirectory = `${job.workDirectory}/extracted`;
  const libraryDirectory = `${job.workDirectory}/verified`;

  const extraction = await extractArchive(adapters, file, extractedDirectory, job);
  if (!extraction.ok) return extraction;
  const manifest = await readManifest(fileStore, `${extractedDirectory}/${MANIFEST_NAME}`);
  if (!manifest.ok) return manifest;
  const { files } = manifest.value;
  if (!files.some(({ path }) => path === CONTENT_DATABASE_PATH)) return fail('backup_damaged');

  for (const [index, { path, sha256 }] of files.entries()) {
    throwIfAborted(job.signal);
    const extractedPath = `${extractedDirectory}/${path}`;
    if (!(await isFileIntact(fileStore, extractedPath, sha256))) return fail('backup_damaged');
    await fileStore.move(extractedPath, rebaseLibraryPath(path, libraryDirectory));
    job.onProgress((1 + (index + 1) / files.length) / 2);
  }
  return checkDatabase(adapters, libraryDirectory, manifest.value);
}
