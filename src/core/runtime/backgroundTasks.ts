import type { ErrorReporter } from '../../ports/ErrorReporter';
import { isAbortError } from './abort';

/** Tracks work that no caller awaits, so that its errors are reported and shutdown can wait for it. */
export interface BackgroundTasks {
  /** Aborted when the services shut down. Long tasks must observe it. */
  shutdownSignal: AbortSignal;
  /** Starts `task`, unless the services have shut down. Errors other than `AbortError` are reported. */
  run(taskName: string, task: () => Promise<unknown>): void;
  /** Makes shutdown wait for `promise` to settle. Its caller handles a rejection, so none is reported. */
  track(promise: Promise<unknown>): void;
  /** Registers `cleanup`, such as an unsubscribe function, to run when shutdown begins. */
  onShutdown(cleanup: () => unknown): void;
  /** Resolves when no task is running. */
  waitUntilIdle(): Promise<void>;
  shutDown(): Promise<void>;
}

export function createBackgroundTasks(errorReporter: ErrorReporter): BackgroundTasks {
  const shutdownController = new AbortController();
  const runningTasks = new Set<Promise<void>>();
  const cleanups: (() => unknown)[] = [];

  async function runAndReport(taskName: string, task: () => unknown): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (!isAbortError(error)) errorReporter.report(error, taskName);
    }
  }

  async function waitUntilIdle(): Promise<void> {
    while (runningTasks.size > 0) await Promise.all(runningTasks);
  }

  function trackPromise(promise: Promise<unknown>): void {
    const settled: Promise<void> = Promise.allSettled([promise]).then(
      () => void runningTasks.delete(settled),
    );
    runningTasks.add(settled);
  }

  return {
    shutdownSignal: shutdownController.signal,
    run(taskName, task) {
      if (!shutdownController.signal.aborted) trackPromise(runAndReport(taskName, task));
    },
    track: trackPromise,
    onShutdown: (cleanup) => void cleanups.push(cleanup),
    waitUntilIdle,
    async shutDown() {
      shutdownController.abort();
      await Promise.all(cleanups.splice(0).map((cleanup) => runAndReport('shutdown cleanup', cleanup)));
      await waitUntilIdle();
    },
  };
}
