import type { TimeRange } from '../../ports/VoiceActivityDetector';

const SAMPLES_PER_MS = 16;
const MS_PER_CENTISECOND = 10;

/** whisper.rn reads the whole `ArrayBuffer` as signed 16-bit PCM, although its comments say float32. */
export function copyToPcmBuffer(samples: Int16Array): ArrayBuffer {
  return samples.slice().buffer;
}

/** Converts centiseconds, and clamps them: the engine can report a time after the end of `samples`. */
export function convertTimeRange({ t0, t1 }: { t0: number; t1: number }, samples: Int16Array): TimeRange {
  const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
  const convertTime = (time: number) =>
    Math.max(0, Math.min(Math.round(time * MS_PER_CENTISECOND), durationMs));
  return { startMs: convertTime(t0), endMs: convertTime(Math.max(t0, t1)) };
}
