import { atom } from 'jotai/vanilla';

import { AudioDecodeError } from '../../ports/AudioDecoder';
import type { TranscriptionFailureCode } from '../database/tables/transcription';
import {
  InferenceInterruptedError,
  type InferenceScheduler,
  ModelMissingError,
} from '../models/InferenceScheduler';
import { withAbortController } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { RepeatedCrashError, resetCrashCount, runWithCrashGuard } from '../runtime/crashGuard';
import { isStorageFullError } from '../runtime/storageReserve';
import { withKeepAwake } from '../runtime/withKeepAwake';
import {
  claimNextJob,
  discardJob,
  failJob,
  isJobRunning,
  type JobRow,
  setStatus,
  writeWhileRunning,
} from './jobStore';
import { transcribeRecording } from './transcribeRecording';
import type { TranscriptionProgress } from './TranscriptionService';

const KEEP_AWAKE_TAG = 'transcription';
/** One key for all recordings, because a model that crashes on loading does so for each. */
const CRASH_GUARD_KEY = 'transcription';

interface RunnerDependencies {
  inference: InferenceScheduler;
  canTranscribe(durationMs: number): boolean;
  emitStatusChange(recordingId: string): void;
}

function getFailureCode(error: unknown): TranscriptionFailureCode {
  if (error instanceof ModelMissingError) return 'model_missing';
  if (error instanceof AudioDecodeError) return 'audio_unreadable';
  if (error instanceof RepeatedCrashError) return 'crashed_repeatedly';
  return isStorageFullError(error) ? 'insufficient_storage' : 'transcription_failed';
}

/** Runs one job at a time and records how it ended. */
export function createJobRunner(
  context: CoreContext,
  { inference, canTranscribe, emitStatusChange }: RunnerDependencies,
) {
  const { adapters, db, store, tasks } = context;
  const progressAtom = atom<TranscriptionProgress | null>(null);
  let activeRun: { recordingId: string; controller: AbortController } | null = null;

  const isAppActive = () => adapters.appLifecycle.getState() === 'active';

  async function recordError(recordingId: string, error: unknown, signal: AbortSignal): Promise<void> {
    await db.transaction().execute(async (transaction) => {
      if (!(await isJobRunning(transaction, recordingId))) return;
      if (signal.aborted || error instanceof InferenceInterruptedError) {
        return setStatus(transaction, recordingId, 'queued');
      }
      const failureCode = getFailureCode(error);
      if (failureCode === 'transcription_failed' || failureCode === 'crashed_repeatedly') {
        adapters.errorReporter.report(error, 'transcription');
      }
      await failJob(transaction, recordingId, failureCode);
    });
  }

  async function runJob(job: JobRow, controller: AbortController): Promise<void> {
    const { recordingId } = job;
    const { signal } = controller;
    activeRun = { recordingId, controller };
    if (!isAppActive()) controller.abort();
    try {
      // `enqueue` may have checked the container's duration. This is the decoded one.
      if (!job.isLengthUnlimited && !canTranscribe(job.durationMs)) {
        return await writeWhileRunning(db, recordingId, (transaction) =>
          discardJob(transaction, job, 'too_long'),
        );
      }
      emitStatusChange(recordingId);
      const onProgress = (progress: TranscriptionProgress) => store.set(progressAtom, progress);
      await withKeepAwake(adapters, KEEP_AWAKE_TAG, () =>
        runWithCrashGuard(adapters, CRASH_GUARD_KEY, (onWindowCommitted) =>
          transcribeRecording(context, job, { inference, signal, onProgress, onWindowCommitted }),
        ),
      );
    } catch (error) {
      await recordError(recordingId, error, signal);
    } finally {
      activeRun = null;
      store.set(progressAtom, null);
      emitStatusChange(recordingId);
    }
  }

  return {
    progressAtom,
    async processNextJob(): Promise<boolean> {
      const job = isAppActive() ? await claimNextJob(db) : undefined;
      if (job) await withAbortController([tasks.shutdownSignal], (controller) => runJob(job, controller));
      return job !== undefined;
    },
    resetCrashCount: () => resetCrashCount(adapters, CRASH_GUARD_KEY),
    /** Returns the running job to `queued`. */
    pauseActiveRun: () => activeRun?.controller.abort(),
    /** Stops the engine if the running job was cancelled or its recording deleted. */
    async abortObsoleteRun(): Promise<void> {
      const run = activeRun;
      if (run && !(await isJobRunning(db, run.recordingId))) run.controller.abort();
    },
  };
}
