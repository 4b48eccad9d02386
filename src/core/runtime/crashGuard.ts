import type { Adapters } from '../../ports/Adapters';

type GuardAdapters = Pick<Adapters, 'appLifecycle' | 'keyValueStore'>;

export const MAX_CRASH_COUNT = 3;

export class RepeatedCrashError extends Error {}

const getStorageKey = (jobKey: string) => `crashCount.${jobKey}`;

export function resetCrashCount({ keyValueStore }: GuardAdapters, jobKey: string): void {
  keyValueStore.delete(getStorageKey(jobKey));
}

/**
 * Stops a durable job that crashes the process from doing so at every launch. Rejects with `RepeatedCrashError`,
 * until `resetCrashCount` is called, once the process has ended `MAX_CRASH_COUNT` times during `operation` with no
 * success or `recordProgress` call in between. Only an end while the app is active counts: the user and the system
 * close an app after it has left the foreground.
 */
export async function runWithCrashGuard<Result>(
  { appLifecycle, keyValueStore }: GuardAdapters,
  jobKey: string,
  operation: (recordProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const storageKey = getStorageKey(jobKey);
  let crashCount = Number(keyValueStore.get(storageKey) ?? 0);
  if (crashCount >= MAX_CRASH_COUNT) {
    throw new RepeatedCrashError(`The process ended ${crashCount} times during jobKey (${jobKey})`);
  }

  /** A crash cannot be recorded when it happens, so it is counted in advance. */
  function storeCount(isRunning: boolean): void {
    const count = crashCount + (isRunning && appLifecycle.getState() === 'active' ? 1 : 0);
    if (count === 0) keyValueStore.delete(storageKey);
    else keyValueStore.set(storageKey, String(count));
  }

  function recordProgress(): void {
    crashCount = 0;
    storeCount(true);
  }

  storeCount(true);
  const unsubscribe = appLifecycle.subscribe(() => storeCount(true));
  try {
    const result = await operation(recordProgress);
    crashCount = 0;
    return result;
  } finally {
    unsubscribe();
    storeCount(false);
  }
}
