import type { RecognizedSegment } from '../../ports/SpeechRecognizer';
import type { TimeRange } from '../../ports/VoiceActivityDetector';
import { splitSentences } from '../text/splitSentences';
import { mapToRecordingTime } from './timeMapping';

/** A sentence, or the part of one that a segment holds. Times are in the recording. */
export interface TimedSentence extends TimeRange {
  text: string;
}

/** Divides a segment's duration among its sentences in proportion to their lengths. */
function splitSegment({ text, startMs, endMs }: RecognizedSegment): RecognizedSegment[] {
  const getTimeMs = (offset: number) => Math.round(startMs + ((endMs - startMs) * offset) / text.length);
  return splitSentences(text).map(({ start, end }) => ({
    text: text.slice(start, end),
    startMs: getTimeMs(start),
    endMs: getTimeMs(end),
  }));
}

/** `ranges` are the parts of the recording that the window of `segments` held. Start times never decrease. */
export function listTimedSentences(
  segments: readonly RecognizedSegment[],
  ranges: readonly TimeRange[],
): TimedSentence[] {
  let previousStartMs = 0;
  return segments.flatMap(splitSegment).map((sentence) => {
    const { startMs, endMs } = mapToRecordingTime(sentence, ranges);
    previousStartMs = Math.max(previousStartMs, startMs);
    return { text: sentence.text, startMs: previousStartMs, endMs: Math.max(previousStartMs, endMs) };
  });
}
