import type { Clock } from '../../src/ports/Clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export function createFakeClock(startTime: number) {
  let currentTime = startTime;
  const timers = new Set<Timer>();

  function findNextTimer(endTime: number): Timer | undefined {
    return [...timers].filter((timer) => timer.dueAt <= endTime).sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  const clock: Clock = {
    now: () => currentTime,
    setTimer(callback, delayMs) {
      const timer = { dueAt: currentTime + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  return {
    ...clock,
    /** Moves forward and fires each timer at its due time. */
    advance(durationMs: number): void {
      const endTime = currentTime + durationMs;
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        timers.delete(timer);
        currentTime = timer.dueAt;
        timer.callback();
      }
      currentTime = endTime;
    },
    /** Changes the wall clock as a user can. Timers keep their remaining delay, as on a phone. */
    setTime(time: number): void {
      timers.forEach((timer) => (timer.dueAt += time - currentTime));
      currentTime = time;
    },
  };
}
