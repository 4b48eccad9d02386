import type { TimeRange } from '../../ports/VoiceActivityDetector';
import type { ParagraphSegment } from '../database/tables/recordings';
import type { TimedSentence } from './timedSentences';

// Lengths are in Latin characters. A line on a phone holds about 40.
const MIN_LENGTH = 80;
const PREFERRED_LENGTH = 320;
const MAX_LENGTH = 560;
// Pauses are measured between padded speech ranges, so the speaker's pause is about 400 ms longer.
const SHORT_PAUSE_MS = 1000;
const LONG_PAUSE_MS = 4000;

const WIDE_CHARACTER = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uff60]/g;
const ENDS_SENTENCE = /[.!?…。！？।؟۔։]["'”’»)」』）]*$/;
const ENDS_WITH_WIDE_PUNCTUATION = /[。！？，、；：」』）]$/;

export interface ParagraphDraft extends TimeRange {
  text: string;
  segments: ParagraphSegment[];
}

/** A Chinese, Japanese or Korean character is as wide as two Latin ones. */
function measureLength(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

function startsNewParagraph(paragraph: ParagraphDraft, sentence: TimedSentence): boolean {
  const pauseMs = sentence.startMs - paragraph.endMs;
  const length = measureLength(paragraph.text);
  if (pauseMs >= LONG_PAUSE_MS || length + measureLength(sentence.text) > MAX_LENGTH) return true;
  // Whisper sometimes writes no punctuation, above all in Chinese. A pause is then the only boundary.
  if (!ENDS_SENTENCE.test(paragraph.text)) return pauseMs >= SHORT_PAUSE_MS && length >= PREFERRED_LENGTH;
  return length >= (pauseMs >= SHORT_PAUSE_MS ? MIN_LENGTH : PREFERRED_LENGTH);
}

function appendSentence(paragraph: ParagraphDraft, { text, startMs, endMs }: TimedSentence): ParagraphDraft {
  const prefix = ENDS_WITH_WIDE_PUNCTUATION.test(paragraph.text) ? paragraph.text : `${paragraph.text} `;
  return {
    text: prefix + text,
    startMs: paragraph.startMs,
    endMs: Math.max(paragraph.endMs, endMs),
    segments: [...paragraph.segments, { offset: prefix.length, startMs, endMs }],
  };
}

/** Groups `sentences` into paragraphs. If `openParagraph` is given, the first result is that one, maybe extended. */
export function buildParagraphs(
  sentences: readonly TimedSentence[],
  openParagraph?: ParagraphDraft,
): ParagraphDraft[] {
  const paragraphs = openParagraph ? [openParagraph] : [];
  for (const sentence of sentences) {
    const { text, startMs, endMs } = sentence;
    const lastParagraph = paragraphs.at(-1);
    if (lastParagraph && !startsNewParagraph(lastParagraph, sentence)) {
      paragraphs.splice(-1, 1, appendSentence(lastParagraph, sentence));
    } else {
      paragraphs.push({ text, startMs, endMs, segments: [{ offset: 0, startMs, endMs }] });
    }
  }
  return paragraphs;
}
