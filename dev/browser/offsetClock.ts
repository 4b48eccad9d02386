import type { Clock } from '../../src/ports/Clock';

/** The real clock plus an offset. Timers keep their delay when the offset changes, as on a phone. */
export function createOffsetClock(getOffsetMs: () => number) {
  const timers = new Set<{ dueAt: number; run(): void }>();

  const clock: Clock = {
    now: () => Date.now() + getOffsetMs(),
    setTimer(callback, delayMs) {
      const timer = { dueAt: Date.now() + delayMs, run };
      const timeoutId = setTimeout(run, delayMs);
      function cancel(): void {
        clearTimeout(timeoutId);
        timers.delete(timer);
      }
      function run(): void {
        cancel();
        callback();
      }
      timers.add(timer);
      return cancel;
    },
  };

  return {
    ...clock,
    /** Runs the timers that are due within `durationMs` at once, so that a test need not wait for a timeout. */
    runTimersDueWithin(durationMs: number): void {
      [...timers].filter((timer) => timer.dueAt <= Date.now() + durationMs).forEach((timer) => timer.run());
    },
  };
}
