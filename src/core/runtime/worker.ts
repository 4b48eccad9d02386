import type { BackgroundTasks } from './backgroundTasks';

export interface Worker {
  /** Starts processing, or makes the running loop check for work again before it ends. */
  wake(): void;
}

/**
 * Drives a durable queue, one job at a time. `processNextJob` resolves with false when it found nothing to do.
 * It records a job's failure itself: an error that escapes is reported and ends the loop until the next `wake`.
 */
export function createWorker(
  tasks: BackgroundTasks,
  workerName: string,
  processNextJob: () => Promise<boolean>,
): Worker {
  let isRunning = false;
  let isWakeRequested = false;

  async function processJobs(): Promise<void> {
    try {
      do {
        isWakeRequested = false;
      } while (!tasks.shutdownSignal.aborted && (await processNextJob()));
    } finally {
      isRunning = false;
      if (isWakeRequested) wake();
    }
  }

  function wake(): void {
    isWakeRequested = true;
    if (isRunning) return;
    isRunning = true;
    tasks.run(workerName, processJobs);
  }

  return { wake };
}
