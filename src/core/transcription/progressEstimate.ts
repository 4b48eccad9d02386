/** The first window includes loading the model, so the speed is measured from its end. */
export function createProgressEstimator(durationMs: number, now: () => number) {
  let origin: { positionMs: number; time: number } | null = null;

  return {
    recordWindow(endMs: number): void {
      origin ??= { positionMs: endMs, time: now() };
    },
    estimateProgress(positionMs: number): { fraction: number; remainingMs: number | null } {
      const fraction = Math.min(1, positionMs / Math.max(1, durationMs));
      const elapsedMs = origin ? now() - origin.time : 0;
      if (!origin || elapsedMs <= 0 || positionMs <= origin.positionMs)
        return { fraction, remainingMs: null };
      const speed = (positionMs - origin.positionMs) / elapsedMs;
      return { fraction, remainingMs: Math.round(Math.max(0, durationMs - positionMs) / speed) };
    },
  };
}
