import { PCM_SAMPLE_RATE_HZ } from '../../ports/AudioDecoder';

export interface PcmConverter {
  /** Converts the next interleaved samples, which range from -1 to 1. */
  convert(samples: Float32Array, channelCount: number): Int16Array;
  /** Returns the samples that were held back for the filter. Call once, at the end. */
  flush(): Int16Array;
}

function mixDown(samples: Float32Array, channelCount: number): Float32Array {
  if (channelCount === 1) return samples;
  const mono = new Float32Array(Math.floor(samples.length / channelCount));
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
    const value = Math.round(samples[index]! * 32_768);
    pcm[index] = value > 32_767 ? 32_767 : value < -32_768 ? -32_768 : value;
  }
  return pcm;
}

/** A triangular kernel: linear interpolation when upsampling, and a low-pass filter when downsampling. */
function interpolate(samples: Float32Array, position: number, radius: number): number {
  const endIndex = Math.min(samples.length - 1, Math.floor(position + radius));
  let sum = 0;
  let totalWeight = 0;
  for (let index = Math.max(0, Math.ceil(position - radius)); index <= endIndex; index++) {
    const weight = radius - Math.abs(index - position);
    sum += samples[index]! * weight;
    totalWeight += weight;
  }
  return sum / totalWeight;
}

/** Converts a stream at `sampleRateHz` to 16 kHz mono 16-bit PCM of the same duration. */
export function createPcmConverter(sampleRateHz: number): PcmConverter {
  const step = sampleRateHz / PCM_SAMPLE_RATE_HZ;
  const radius = Math.max(1, step);
  let buffer = new Float32Array(0);
  let bufferStartIndex = 0;
  let outputCount = 0;

  function resample(endPosition: number): Int16Array {
    const endCount = Math.ceil((endPosition * PCM_SAMPLE_RATE_HZ) / sampleRateHz);
    const output = new Float32Array(Math.max(0, endCount - outputCount));
    for (let index = 0; index < output.length; index++) {
      output[index] = interpolate(buffer, (outputCount + index) * step - bufferStartIndex, radius);
    }
    outputCount += output.length;
    const consumedCount = Math.max(0, Math.floor(outputCount * step - radius) - bufferStartIndex);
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
