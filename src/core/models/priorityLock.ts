import { AbortError } from '../runtime/abort';

interface Waiter {
  rank: number;
  grant(): void;
}

/** A mutex that is granted to the waiter of the lowest rank, then in arrival order, whose `canRun` holds. */
export function createPriorityLock(canRun: (rank: number) => boolean) {
  const waiters = new Set<Waiter>();
  let isHeld = false;

  function grantNext(): void {
    if (isHeld) return;
    const ranks = [...waiters].map(({ rank }) => rank).filter(canRun);
    const waiter = [...waiters].find(({ rank }) => rank === Math.min(...ranks));
    if (!waiter) return;
    waiters.delete(waiter);
    isHeld = true;
    waiter.grant();
  }

  function acquireLock(rank: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) return reject(new AbortError());
      const waiter = { rank, grant: resolve };
      signal?.addEventListener('abort', () => waiters.delete(waiter) && reject(new AbortError()));
      waiters.add(waiter);
      grantNext();
    });
  }

  return {
    /** Call when the result of `canRun` may have changed. */
    grantNext,
    /** Rejects with `AbortError` if `signal` is aborted before the lock is granted. */
    async runExclusively<Result>(
      { rank, signal }: { rank: number; signal?: AbortSignal },
      operation: () => Promise<Result>,
    ): Promise<Result> {
      await acquireLock(rank, signal);
      try {
        return await operation();
      } finally {
        isHeld = false;
        grantNext();
      }
    },
  };
}
