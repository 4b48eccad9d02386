import type { BillingService } from '../billing/createBillingService';
import type { ModelService } from '../models/createModelService';
import type { InferenceScheduler } from '../models/InferenceScheduler';
import type { CoreContext } from '../runtime/CoreContext';
import { fail } from '../runtime/outcome';
import { createWorker } from '../runtime/worker';
import { admitJob, cancelJob } from './jobAdmission';
import { createJobRunner } from './jobRunner';
import { findJob } from './jobStore';
import { MAX_VOCABULARY_LENGTH, type TranscriptionService } from './TranscriptionService';

interface TranscriptionDependencies {
  billing: BillingService;
  models: ModelService;
  inference: InferenceScheduler;
}

export function createTranscriptionService(
  context: CoreContext,
  { billing, models, inference }: TranscriptionDependencies,
): TranscriptionService {
  const { adapters, changes, db, tasks } = context;
  const { canTranscribe } = billing;
  const runner = createJobRunner(context, { inference, canTranscribe, emitStatusChange });
  const worker = createWorker(tasks, 'transcription', runner.processNextJob);

  function emitStatusChange(recordingId: string): void {
    changes.emit({ topic: 'recordings', id: recordingId });
    changes.emit({ topic: 'transcript', id: recordingId });
  }

  return {
    progressAtom: runner.progressAtom,

    async enqueue(recordingId, options = {}) {
      if ((options.vocabulary ?? '').length > MAX_VOCABULARY_LENGTH) return fail('vocabulary_too_long');
      runner.resetCrashCount();
      const outcome = await db.transaction().execute((transaction) =>
        admitJob(transaction, {
          recordingId,
          options,
          queuedAt: adapters.clock.now(),
          isModelReady: models.isSetReady('speech'),
          canTranscribe,
        }),
      );
      emitStatusChange(recordingId);
      return outcome;
    },

    async cancel(recordingId) {
      await db.transaction().execute((transaction) => cancelJob(transaction, recordingId));
      emitStatusChange(recordingId);
    },

    async getJob(recordingId) {
      const job = await findJob(db, recordingId);
      if (!job) return null;
      const { language, vocabulary, revision, resumeOffsetMs } = job;
      const failureCode = job.transcriptStatus === 'failed' ? job.failureCode : null;
      return { language, vocabulary, revision, resumeOffsetMs, failureCode };
    },

    async start() {
      // A recording changes when a job is queued or cancelled, when its audio is ready, and when it is deleted.
      tasks.onShutdown(
        changes.subscribe(({ topic }) => {
          if (topic !== 'recordings') return;
          tasks.run('abort obsolete transcription', runner.abortObsoleteRun);
          worker.wake();
        }),
      );
      tasks.onShutdown(
        adapters.appLifecycle.subscribe((state) =>
          state === 'active' ? worker.wake() : runner.pauseActiveRun(),
        ),
      );
      worker.wake();
    },
  };
}
