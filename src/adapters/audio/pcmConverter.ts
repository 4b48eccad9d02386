import { PCM_SAMPLE_RATE_HZ } from '../../ports/AudioDecoder';

// Resolves the global once instead of for every sample.
const { abs, ceil, floor, max, min, round } = Math;

export interface PcmConverter {
  /** Converts the next interleaved samples, which range from -1 to 1. */
  convert(samples: Float32Array, channelCount: number): Int16Array;
  /** Returns the samples that were held back for the filter. Call once, at the end. */
  flush(): Int16Array;
}

function mixDown(samples: Float32Array, channelCount: number): Float32Array {
  if (channelCount === 1) return samples;
  const mono = new Float32Array(floor(samples.length / channelCount));
  for (let frameIndex = 0; frameIndex < mono.length; frameIndex++) {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel++)
      sum += samples[frameIndex * channelCount + channel]!;
    mono[frameIndex] = sum / channelCount;
  }
  return mono;
}

function convertToInt16(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length);
  for (let index = 0; index < pcm.length; index++) {
    pcm[index] = max(-32_768, min(32_767, round(samples[index]! * 32_768)));
  }
  return pcm;
}

/** A triangular kernel: linear interpolation when upsampling, and a low-pass filter when downsampling. */
function interpolate(samples: Float32Array, position: number, radius: number): number {
  const endIndex = min(samples.length - 1, floor(position + radius));
  let sum = 0;
  let totalWeight = 0;
  for (let index = max(0, ceil(position - radius)); index <= endIndex; index++) {
    const weight = radius - abs(index - position);
    sum += samples[index]! * weight;
    totalWeight += weight;
  }
  return sum / totalWeight;
}

/** Converts a stream at `sampleRateHz` to 16 kHz mono 16-bit PCM of the same duration. */
export function createPcmConverter(sampleRateHz: number): PcmConverter {
  const step = sampleRateHz / PCM_SAMPLE_RATE_HZ;
  const radius = max(1, step);
  let buffer = new Float32Array(0);
  let bufferStartIndex = 0;
  let outputCount = 0;

  function resample(endPosition: number): Int16Array {
    const endCount = ceil((endPosition * PCM_SAMPLE_RATE_HZ) / sampleRateHz);
    const output = new Float32Array(max(0, endCount - outputCount));
    for (let index = 0; index < output.length; index++) {
      output[index] = interpolate(buffer, (outputCount + index) * step - bufferStartIndex, radius);
    }
    outputCount += output.length;
    const consumedCount = max(0, floor(outputCount * step - radius) - bufferStartIndex);
    buffer = buffer.subarray(consumedCount);
    bufferStartIndex += consumedCount;
    return convertToInt16(output);
  }

  return {
    convert(samples, channelCount) {
      const mono = mixDown(samples, channelCount);
      if (sampleRateHz === PCM_SAMPLE_RATE_HZ) return convertToInt16(mono);
      const joined = new Float32Array(buffer.length + mono.length);
      joined.set(buffer);
      joined.set(mono, buffer.length);
      buffer = joined;
      return resample(bufferStartIndex + buffer.length - radius);
    },
    flush: () => resample(bufferStartIndex + buffer.length),
  };
}
