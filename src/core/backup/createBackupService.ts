import { type } from 'arktype';
import { lightFormat } from 'date-fns/lightFormat';
import { atom } from 'jotai/vanilla';

import type { SaveDirectory } from '../../ports/FilePicker';
import type { ExternalFile } from '../../ports/FileStore';
import type { RecordingService } from '../recordings/createRecordingService';
import { withAbortController } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { createSettingAtom } from '../runtime/settingAtom';
import { TEMPORARY_DIRECTORY } from '../runtime/storagePaths';
import { isStorageFullError } from '../runtime/storageReserve';
import { withKeepAwake } from '../runtime/withKeepAwake';
import type { CheckedBackup } from './backupFormat';
import { exceedsReminderThreshold } from './backupReminder';
import { measureLibrary } from './measureLibrary';
import { readBackup } from './readBackup';
import { stageEmptyLibrary, stageLibrary } from './stagedLibrary';
import { writeBackup, type ArchiveJob } from './writeBackup';

const WORK_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;
const KEEP_AWAKE_TAG = 'backup';

interface Progress {
  operation: 'backup' | 'restore';
  fraction: number;
}

export function createBackupService(context: CoreContext, { recordings }: { recordings: RecordingService }) {
  const { adapters, changes, db, store, tasks } = context;
  const { clock, fileStore, keyValueStore } = adapters;
  const lastBackupAtAtom = createSettingAtom(keyValueStore, 'lastBackupAt', type('number | null'), null);
  const reminderDismissedAtAtom = createSettingAtom(
    keyValueStore,
    'backupReminderDismissedAt',
    type('number'),
    0,
  );
  const progressAtom = atom<Progress | null>(null);
  let cancelJob = () => {};

  const isRecording = () => store.get(recordings.recorder.stateAtom) !== null;
  const deleteWorkDirectory = () => fileStore.delete(WORK_DIRECTORY);

  function setLastBackupAt(time: number | null): void {
    store.set(lastBackupAtAtom, time);
    changes.emit({ topic: 'backups' });
  }

  /** Rejects with `AbortError` when it is cancelled. Working copies stay only after a successful check. */
  async function runJob<Value, Code extends string>(
    operation: Progress['operation'],
    perform: (job: ArchiveJob) => Promise<Outcome<Value, Code>>,
  ): Promise<Outcome<Value, Code | 'backup_busy' | 'backup_while_recording' | 'insufficient_storage'>> {
    if (store.get(progressAtom) !== null) return fail('backup_busy');
    if (isRecording()) return fail('backup_while_recording');
    const onProgress = (fraction: number) => store.set(progressAtom, { operation, fraction });
    onProgress(0);
    let keepsWorkDirectory = false;
    try {
      await deleteWorkDirectory();
      const outcome = await withAbortController([tasks.shutdownSignal], (controller) => {
        cancelJob = () => controller.abort();
        const job = { workDirectory: WORK_DIRECTORY, signal: controller.signal, onProgress };
        return withKeepAwake(adapters, KEEP_AWAKE_TAG, () => perform(job));
      });
      keepsWorkDirectory = outcome.ok && operation === 'restore';
      return outcome;
    } catch (error) {
      if (isStorageFullError(error)) return fail('insufficient_storage');
      throw error;
    } finally {
      store.set(progressAtom, null);
      if (!keepsWorkDirectory) await deleteWorkDirectory();
    }
  }

  function createBackup(destination: SaveDirectory) {
    return runJob('backup', async (job) => {
      const startTime = clock.now();
      const fileName = `knowledge-backup-${lightFormat(startTime, 'yyyy-MM-dd-HHmmss')}.zip`;
      const archivePath = `${job.workDirectory}/${fileName}`;
      const outcome = await writeBackup(context, archivePath, job);
      if (!outcome.ok) return outcome;
      await destination.saveFile(archivePath);
      setLastBackupAt(startTime);
      return succeed({ fileName });
    });
  }

  async function checkBackup(file: ExternalFile) {
    try {
      return await runJob('restore', (job) => readBackup(adapters, file, job));
    } finally {
      await fileStore.releaseExternalFile(file);
    }
  }

  /** Replaces the library with `backup`, or with an empty one. It takes effect when the session is reopened. */
  async function replaceLibrary(backup: CheckedBackup | 'empty') {
    if (isRecording()) return fail('backup_while_recording');
    if (store.get(progressAtom) !== null) return fail('backup_busy');
    await (backup === 'empty'
      ? stageEmptyLibrary(fileStore)
      : stageLibrary(fileStore, backup.libraryDirectory));
    setLastBackupAt(backup === 'empty' ? null : backup.createdAt);
    return succeed();
  }

  return {
    lastBackupAtAtom,
    progressAtom,
    createBackup,
    checkBackup,
    discardCheckedBackup: deleteWorkDirectory,
    replaceLibrary,
    cancel: () => cancelJob(),
    measureLibrary: () => measureLibrary(fileStore),
    isReminderDue: () =>
      exceedsReminderThreshold(
        db,
        Math.max(store.get(lastBackupAtAtom) ?? 0, store.get(reminderDismissedAtAtom)),
      ),
    dismissReminder(): void {
      store.set(reminderDismissedAtAtom, clock.now());
      changes.emit({ topic: 'backups' });
    },
  };
}
