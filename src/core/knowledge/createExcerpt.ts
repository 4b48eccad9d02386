import { findBreakOffset } from '../text/findBreakOffset';
import { splitSentences } from '../text/splitSentences';
import type { TextRange } from '../text/TextRange';

const MAX_LEAD_LENGTH = 70;
const EXCERPT_LENGTH = 400;

/** Returns one line of `body` that opens with the sentence of `range`, and where `range` is in that line. */
export function createExcerpt(body: string, range: TextRange): { text: string; range: TextRange } {
  const leadStart =
    range.start > MAX_LEAD_LENGTH ? findBreakOffset(body, 0, range.start - MAX_LEAD_LENGTH) : 0;
  const start = leadStart + (splitSentences(body.slice(leadStart, range.start + 1)).at(-1)?.start ?? 0);
  return {
    text: body.slice(start, start + EXCERPT_LENGTH).replaceAll('\n', ' '),
    range: { start: range.start - start, end: range.end - start },
  };
}
