import { PCM_SAMPLE_RATE_HZ, type AudioDecoder } from '../../../ports/AudioDecoder';
import { throwIfAborted, withAbortController } from '../../runtime/abort';
import { createYielder } from '../../runtime/yielder';
import { createWaveformBuilder } from './waveformBuilder';

export interface AudioAnalysis {
  /** From the decoded sample count. */
  durationMs: number;
  peaks: Uint8Array;
}

/** Decodes the file at `path`. Stops after the chunk that takes the duration past `limitMs`. */
export async function analyzeAudio(
  audioDecoder: AudioDecoder,
  path: string,
  signal: AbortSignal,
  limitMs = Infinity,
): Promise<AudioAnalysis> {
  const waveformBuilder = createWaveformBuilder();
  const yieldToEventLoop = createYielder();
  let sampleCount = 0;
  const getDurationMs = () => Math.round((sampleCount * 1000) / PCM_SAMPLE_RATE_HZ);

  await withAbortController([signal], (controller) =>
    audioDecoder.decode(path, {
      startMs: 0,
      signal: controller.signal,
      async onChunk(samples) {
        waveformBuilder.addSamples(samples);
        sampleCount += samples.length;
        if (getDurationMs() > limitMs) controller.abort();
        await yieldToEventLoop();
      },
    }),
  );
  throwIfAborted(signal);
  return { durationMs: getDurationMs(), peaks: waveformBuilder.getPeaks() };
}
