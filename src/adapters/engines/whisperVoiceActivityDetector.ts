import type { VadContextOptions, WhisperVadContext } from 'whisper.rn/index';

import type { VoiceActivityDetector } from '../../ports/VoiceActivityDetector';
import { convertTimeRange, copyToPcmBuffer } from './whisperConversions';

export type InitWhisperVad = (
  options: VadContextOptions,
) => Promise<Pick<WhisperVadContext, 'detectSpeechData' | 'release'>>;

export function createWhisperVoiceActivityDetector(
  initWhisperVad: InitWhisperVad,
  resolvePath: (relativePath: string) => string,
): VoiceActivityDetector {
  return {
    async load(modelPath) {
      // The detector crashes on the GPU (whisper.rn#308), and its graph is too small to gain from threads.
      const context = await initWhisperVad({ filePath: resolvePath(modelPath), useGpu: false, nThreads: 1 });
      return {
        async detectSpeech(samples, options) {
          if (samples.length === 0) return [];
          const segments = await context.detectSpeechData(copyToPcmBuffer(samples), {
            threshold: options.threshold,
            minSpeechDurationMs: options.minSpeechMs,
            minSilenceDurationMs: options.minSilenceMs,
            speechPadMs: options.paddingMs,
          });
          return segments.map((segment) => convertTimeRange(segment, samples));
        },
        unload: () => context.release(),
      };
    },
  };
}
