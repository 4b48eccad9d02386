// Resolves the global once instead of for every sample.
const { abs, floor, max, round } = Math;

const MAX_PEAK_COUNT = 1024;
const INITIAL_SAMPLES_PER_PEAK = 160;
/** Every eighth sample outlines speech as well as all of them do. */
const SAMPLE_STRIDE = 8;

/** Reduces a PCM stream of unknown length to at most 1,024 evenly spaced levels, in constant memory. */
export function createWaveformBuilder() {
  let sums: number[] = [];
  let samplesPerPeak = INITIAL_SAMPLES_PER_PEAK;
  let sampleCount = 0;

  function halveResolution(): void {
    sums = Array.from({ length: MAX_PEAK_COUNT / 2 }, (_, index) => sums[2 * index]! + sums[2 * index + 1]!);
    samplesPerPeak *= 2;
  }

  return {
    addSamples(samples: Int16Array): void {
      for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
        if (sampleCount + index >= samplesPerPeak * MAX_PEAK_COUNT) halveResolution();
        const peakIndex = floor((sampleCount + index) / samplesPerPeak);
        sums[peakIndex] = (sums[peakIndex] ?? 0) + abs(samples[index]!);
      }
      sampleCount += samples.length;
    },
    /** Each level is a mean amplitude, scaled so that the loudest is 255. Maxima would flatten a long recording. */
    getPeaks(): Uint8Array {
      const maxSum = max(1, ...sums);
      return Uint8Array.from(sums, (sum) => round((sum / maxSum) * 255));
    },
  };
}
