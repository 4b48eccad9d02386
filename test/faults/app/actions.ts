import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import type { Outcome } from '../../../src/core/runtime/outcome';
import type { ExternalFile } from '../../../src/ports/FileStore';
import { pickFile } from './externalFiles';
import type { App } from './launchApp';

export const BACKUP_FILE_NAME = 'backup.zip';

export function getValue<Value>(outcome: Outcome<Value, string> | undefined): Value {
  if (!outcome?.ok) throw new Error(`The action failed with code (${outcome?.code})`);
  return outcome.value;
}

/** Ids differ between runs, so steps refer to sources and recordings by title. */
export async function findIdByTitle({ context }: App, table: 'sources' | 'recordings', title: string) {
  const query = context.db.selectFrom(table).select('id').where('title', '=', title);
  return (await query.executeTakeFirstOrThrow(() => new Error(`No row of ${table} has title (${title})`))).id;
}

export async function importAudio({ services }: App, file: ExternalFile) {
  const [result] = await services.recordings.importFiles([file], 'imported_audio');
  return result;
}

/** Advances the running recorder, and resolves when the audio is in its file. */
export async function captureAudio({ adapters }: App, durationMs: number): Promise<void> {
  adapters.clock.advance(durationMs);
  await adapters.audioRecorder.flush();
  if (adapters.audioRecorder.getSessionState() !== 'recording') {
    throw new Error('The recorder stopped: no space left on device');
  }
}

export function saveBackup({ adapters, externalDirectory, services }: App) {
  return services.backup.createBackup({
    saveFile: (archivePath) =>
      copyFile(adapters.fileStore.resolvePath(archivePath), path.join(externalDirectory, BACKUP_FILE_NAME)),
  });
}

export async function restoreBackup(app: App) {
  const check = await app.services.backup.checkBackup(await pickFile(app, BACKUP_FILE_NAME));
  return check.ok ? app.services.backup.replaceLibrary(check.value) : check;
}
