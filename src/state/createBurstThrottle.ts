const BURST_CALL_COUNT = 20;
const INTERVAL_MS = 1000;

/**
 * Returns a function to await before each run of some work. After `BURST_CALL_COUNT` runs with no pause of
 * `INTERVAL_MS`, it delays each run by `INTERVAL_MS`. A pause ends the burst.
 */
export function createBurstThrottle(): () => Promise<void> {
  let callCount = 0;
  let lastRunAtMs = -Infinity;

  return async () => {
    callCount = performance.now() - lastRunAtMs < INTERVAL_MS ? callCount + 1 : 1;
    if (callCount > BURST_CALL_COUNT) await new Promise((resolve) => setTimeout(resolve, INTERVAL_MS));
    lastRunAtMs = performance.now();
  };
}
