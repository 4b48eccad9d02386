import type { TimeRange } from '../../ports/VoiceActivityDetector';

/** Whisper's times can be off by about this much. */
const TIME_TOLERANCE_MS = 1000;

/** Returns the parts of the recording that `segment`, in window time, covers. */
function listCoveredRanges(segment: TimeRange, ranges: readonly TimeRange[]): TimeRange[] {
  let windowOffsetMs = 0;
  return ranges.flatMap((range) => {
    const shiftMs = range.startMs - windowOffsetMs;
    windowOffsetMs += range.endMs - range.startMs;
    const startMs = Math.max(range.startMs, segment.startMs + shiftMs);
    const endMs = Math.min(range.endMs, segment.endMs + shiftMs);
    return endMs >= startMs ? [{ startMs, endMs }] : [];
  });
}

/**
 * Maps `segment` from the time of a window that holds `ranges` to the time of the recording. A short overhang
 * across a removed pause is a timing error, and would otherwise move the segment by the whole pause.
 */
export function mapToRecordingTime(segment: TimeRange, ranges: readonly TimeRange[]): TimeRange {
  const coveredRanges = listCoveredRanges(segment, ranges);
  const durationsMs = coveredRanges.map((range) => range.endMs - range.startMs);
  const minDurationMs = Math.min(TIME_TOLERANCE_MS, Math.max(...durationsMs));
  const mainRanges = coveredRanges.filter(
    (_, index) => durationsMs[index]! >= minDurationMs || (index > 0 && index < coveredRanges.length - 1),
  );
  const windowEndMs = ranges.at(-1)!.endMs;
  return { startMs: mainRanges[0]?.startMs ?? windowEndMs, endMs: mainRanges.at(-1)?.endMs ?? windowEndMs };
}
