import { createBurstThrottle } from './createBurstThrottle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { earlierRunCount: 19, pauseMs: 0, expectedDelayMs: 0 },
  { earlierRunCount: 20, pauseMs: 0, expectedDelayMs: 1000 },
  { earlierRunCount: 20, pauseMs: 1000, expectedDelayMs: 0 },
])(
  'delays a run by $expectedDelayMs ms after $earlierRunCount runs and a pause of $pauseMs ms',
  async ({ earlierRunCount, pauseMs, expectedDelayMs }) => {
    const waitBeforeRun = createBurstThrottle();
    await Promise.all(Array.from({ length: earlierRunCount }, waitBeforeRun));
    jest.advanceTimersByTime(pauseMs);
    const startMs = performance.now();

    await Promise.all([waitBeforeRun(), jest.runAllTimersAsync()]);

    expect(performance.now() - startMs).toBe(expectedDelayMs);
  },
);
