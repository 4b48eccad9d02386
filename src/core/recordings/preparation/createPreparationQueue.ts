import { atom } from 'jotai/vanilla';

import type { CoreContext } from '../../runtime/CoreContext';
import { withAbortController } from '../../runtime/abort';
import { resetCrashCount, runWithCrashGuard } from '../../runtime/crashGuard';
import { isStorageFullError } from '../../runtime/storageReserve';
import { withKeepAwake } from '../../runtime/withKeepAwake';
import { createWorker } from '../../runtime/worker';
import type { Recording } from '../recordingStore';
import { prepareRecording } from './prepareRecording';

export type PreparationFailureCode = 'insufficient_storage' | 'preparation_failed';

const KEEP_AWAKE_TAG = 'recording preparation';

const getCrashGuardKey = (recordingId: string) => `preparation.${recordingId}`;

/** Prepares the recordings whose `audioStatus` is `preparing`, oldest first. Their rows are the durable queue. */
export function createPreparationQueue(context: CoreContext) {
  const { adapters, db, store, tasks } = context;
  /** By recording id. A failed recording stays playable and is skipped until `retry` or the next foregrounding. */
  const failuresAtom = atom<Record<string, PreparationFailureCode>>({});
  let activeJob: { recordingId: string; controller: AbortController } | null = null;

  function findNextRecording(): Promise<Recording | undefined> {
    return db
      .selectFrom('recordings')
      .selectAll()
      .where('audioStatus', '=', 'preparing')
      .where('id', 'not in', Object.keys(store.get(failuresAtom)))
      .orderBy('createdAt')
      .limit(1)
      .executeTakeFirst();
  }

  async function runJob(recording: Recording, controller: AbortController): Promise<void> {
    activeJob = { recordingId: recording.id, controller };
    try {
      // A job starts over after backgrounding, so auto-lock would keep a long recording from ever finishing.
      await withKeepAwake(adapters, KEEP_AWAKE_TAG, () =>
        runWithCrashGuard(adapters, getCrashGuardKey(recording.id), () =>
          prepareRecording(context, recording, controller.signal),
        ),
      );
    } catch (error) {
      if (controller.signal.aborted) return;
      const code = isStorageFullError(error) ? 'insufficient_storage' : 'preparation_failed';
      if (code === 'preparation_failed') adapters.errorReporter.report(error, 'prepare a recording');
      store.set(failuresAtom, (failures) => ({ ...failures, [recording.id]: code }));
    } finally {
      activeJob = null;
    }
  }

  const worker = createWorker(tasks, 'prepare recordings', async () => {
    // iOS invalidates an asset reader in the background, and Android suspends the timers that a job yields to.
    if (adapters.appLifecycle.getState() === 'background') return false;
    const recording = await findNextRecording();
    if (!recording) return false;
    await withAbortController([tasks.shutdownSignal], (controller) => runJob(recording, controller));
    return true;
  });

  function requeueFailedJobs(): void {
    store.set(failuresAtom, {});
    worker.wake();
  }

  return {
    failuresAtom,
    /** The user's retry, which also runs the jobs that crashed repeatedly. */
    retry(): void {
      Object.keys(store.get(failuresAtom)).forEach((id) => resetCrashCount(adapters, getCrashGuardKey(id)));
      requeueFailedJobs();
    },
    wake: worker.wake,
    start(): void {
      tasks.onShutdown(
        adapters.appLifecycle.subscribe((state) => {
          if (state === 'background') activeJob?.controller.abort();
          if (state === 'active') requeueFailedJobs();
        }),
      );
      worker.wake();
    },
    /** Call after the recording's row is deleted. */
    abortJob(recordingId: string): void {
      if (activeJob?.recordingId === recordingId) activeJob.controller.abort();
      resetCrashCount(adapters, getCrashGuardKey(recordingId));
      if (recordingId in store.get(failuresAtom)) requeueFailedJobs();
    },
  };
}
