import path from 'node:path';

import { describeExternalFile } from '../../dev/node/nodeFileStore';
import type { ExternalFile } from '../../src/ports/FileStore';
import type { TestServices } from './createTestServices';
import { createTemporaryDirectory } from './temporaryFiles';

/** Backs up the library and returns the saved file as a picker would. */
export async function createBackupFile({ adapters, services }: TestServices): Promise<ExternalFile> {
  const filePath = path.join(createTemporaryDirectory(), 'backup.zip');
  const outcome = await services.backup.createBackup({
    saveFile: (archivePath) => adapters.fileStore.copy(archivePath, filePath),
  });
  if (!outcome.ok) throw new Error(`The backup failed with code (${outcome.code})`);
  return describeExternalFile(filePath, 'application/zip');
}

/** Restores `file` and returns the session that opens afterwards. */
export async function restoreBackupFile(
  { services, relaunch }: TestServices,
  file: ExternalFile,
): Promise<TestServices> {
  const check = await services.backup.checkBackup(file);
  if (!check.ok) throw new Error(`The backup check failed with code (${check.code})`);
  await services.backup.replaceLibrary(check.value);
  return relaunch();
}
