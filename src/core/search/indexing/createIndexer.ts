import { isAbortError } from '../../runtime/abort';
import type { CoreContext } from '../../runtime/CoreContext';
import { createWorker } from '../../runtime/worker';
import { runIndexJob } from './runIndexJob';

/** Runs the jobs of one source in sequence and those of different sources concurrently, so no job waits for a long one. */
export function createIndexer(context: CoreContext, onIndexed: () => void) {
  const { adapters, changes, db, tasks } = context;
  const runsBySourceId = new Map<string, Promise<unknown>>();
  let lastAttemptedJobId = 0;

  async function runJobAndNotify(sourceId: string): Promise<void> {
    await runIndexJob(context, sourceId);
    changes.emit({ topic: 'searchIndex', id: sourceId });
    onIndexed();
  }

  function indexSource(sourceId: string): Promise<void> {
    const previousRun = runsBySourceId.get(sourceId) ?? Promise.resolve();
    const run = previousRun.then(() => runJobAndNotify(sourceId));
    const settledRun = Promise.allSettled([run]).then(() => {
      if (runsBySourceId.get(sourceId) === settledRun) runsBySourceId.delete(sourceId);
    });
    runsBySourceId.set(sourceId, settledRun);
    tasks.track(settledRun);
    return run;
  }

  /** A job that fails stays queued for the next launch and does not block the others. */
  async function resumeNextJob(): Promise<boolean> {
    const job = await db
      .selectFrom('indexJobs')
      .selectAll()
      .where('id', '>', lastAttemptedJobId)
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();
    if (!job) return false;
    lastAttemptedJobId = job.id;
    try {
      await indexSource(job.sourceId);
    } catch (error) {
      if (!isAbortError(error)) adapters.errorReporter.report(error, `index source ${job.sourceId}`);
    }
    return true;
  }

  return { indexSource, resumeJobs: createWorker(tasks, 'resume index jobs', resumeNextJob).wake };
}
