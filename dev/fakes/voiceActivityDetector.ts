import { getDurationMs, measureFrameLevels } from '../../src/core/speech/pcm';
import type {
  SpeechDetectionOptions,
  TimeRange,
  VoiceActivityDetector,
} from '../../src/ports/VoiceActivityDetector';

const FRAME_MS = 20;
/** About -44 dBFS. */
const SPEECH_LEVEL = 0.006;

function detectLoudRanges(samples: Int16Array, options: SpeechDetectionOptions): TimeRange[] {
  const { minSpeechMs, minSilenceMs, paddingMs } = options;
  // Ranges whose padding would overlap are one range.
  const minPauseMs = Math.max(minSilenceMs, 2 * paddingMs);
  const ranges: TimeRange[] = [];
  measureFrameLevels(samples, FRAME_MS).forEach((level, frameIndex) => {
    if (level < SPEECH_LEVEL) return;
    const startMs = frameIndex * FRAME_MS;
    const lastRange = ranges.at(-1);
    if (lastRange && startMs - lastRange.endMs < minPauseMs) lastRange.endMs = startMs + FRAME_MS;
    else ranges.push({ startMs, endMs: startMs + FRAME_MS });
  });
  return ranges
    .filter(({ startMs, endMs }) => endMs - startMs >= minSpeechMs)
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(0, startMs - paddingMs),
      endMs: Math.min(getDurationMs(samples), endMs + paddingMs),
    }));
}

/** Takes any sound above a fixed level for speech. */
export function createFakeVoiceActivityDetector(): VoiceActivityDetector {
  return {
    load: async () => ({
      detectSpeech: async (samples, options) => detectLoudRanges(samples, options),
      unload: async () => {},
    }),
  };
}
