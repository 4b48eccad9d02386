import { PCM_SAMPLE_RATE_HZ } from '../../ports/AudioDecoder';

const SAMPLES_PER_MS = PCM_SAMPLE_RATE_HZ / 1000;

export function toSampleCount(durationMs: number): number {
  return Math.round(durationMs * SAMPLES_PER_MS);
}

/** Rounds down to a whole millisecond. */
export function getDurationMs(samples: Int16Array): number {
  return Math.floor(samples.length / SAMPLES_PER_MS);
}

/** Returns a copy, so that the result does not keep the buffer of `samples` alive. */
export function sliceSamples(samples: Int16Array, startMs: number, endMs: number): Int16Array {
  return samples.slice(toSampleCount(startMs), toSampleCount(endMs));
}

export function concatenateSamples(parts: readonly Int16Array[]): Int16Array {
  const samples = new Int16Array(parts.reduce((sampleCount, part) => sampleCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** Returns the root mean square, from 0 to 1, of each whole frame of `frameMs`. */
export function measureFrameLevels(samples: Int16Array, frameMs: number): Float32Array {
  const frameLength = toSampleCount(frameMs);
  return new Float32Array(Math.floor(samples.length / frameLength)).map((_, frameIndex) => {
    let squareSum = 0;
    for (let index = frameIndex * frameLength; index < (frameIndex + 1) * frameLength; index++) {
      squareSum += samples[index]! ** 2;
    }
    return Math.sqrt(squareSum / frameLength) / 32_768;
  });
}
