import type { Clock } from '../../ports/Clock';

const SAMPLE_INTERVAL_MS = 250;
const WINDOW_SAMPLE_COUNT = 40;

export interface TransferSample {
  receivedBytes: number;
  /** The mean over the recent samples. Null until two samples differ. */
  bytesPerSecond: number | null;
}

/** Returns a progress listener that calls `onSample` at most once per sample interval. */
export function createTransferRateMeter(clock: Clock, onSample: (sample: TransferSample) => void) {
  let samples: { time: number; receivedBytes: number }[] = [];
  return (receivedBytes: number): void => {
    const time = clock.now();
    const [oldest, newest] = [samples[0], samples.at(-1)];
    if (newest && Math.abs(time - newest.time) < SAMPLE_INTERVAL_MS) return;
    samples = [...samples, { time, receivedBytes }].slice(-WINDOW_SAMPLE_COUNT);
    const rate = oldest ? (1000 * (receivedBytes - oldest.receivedBytes)) / (time - oldest.time) : 0;
    onSample({ receivedBytes, bytesPerSecond: rate > 0 && Number.isFinite(rate) ? rate : null });
  };
}
