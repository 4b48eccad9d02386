import { measureFrameLevels } from '../../../src/core/speech/pcm';

export const ENVELOPE_FRAME_MS = 10;
export const FINGERPRINT_FRAME_COUNT = 120;

/** Returns the loudness contour of `samples`, which survives resampling and lossy compression. */
export function computeEnvelope(samples: Int16Array): number[] {
  return Array.from(measureFrameLevels(samples, ENVELOPE_FRAME_MS), (level) => Math.round(level * 1000));
}

/** Returns Pearson's correlation of `fingerprint` with the part of `envelope` that starts at `frameIndex`. */
export function correlateAt(envelope: number[], frameIndex: number, fingerprint: number[]): number {
  const count = fingerprint.length;
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (let index = 0; index < count; index++) {
    const x = envelope[frameIndex + index] ?? 0;
    const y = fingerprint[index]!;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const varianceProduct = (count * sumXX - sumX * sumX) * (count * sumYY - sumY * sumY);
  return varianceProduct === 0 ? 0 : (count * sumXY - sumX * sumY) / varianceProduct ** 0.5;
}
