import type { TimeRange } from '../../ports/VoiceActivityDetector';
import type { Paragraph } from '../recordings/paragraphStore';
import type { TextRange } from '../text/TextRange';

export type QuotedParagraph = Pick<Paragraph, 'id' | 'text' | 'segments' | 'startMs' | 'endMs'>;

export interface Quote extends TimeRange {
  paragraphId: string;
  quote: string;
  quoteOffset: number;
}

/** Copies `range` from the paragraph, with the times of the segments that it starts and ends in. */
export function createQuote(paragraph: QuotedParagraph, { start, end }: TextRange): Quote {
  const findSegment = (offset: number) =>
    paragraph.segments.filter((segment) => segment.offset <= offset).at(-1);
  return {
    paragraphId: paragraph.id,
    quote: paragraph.text.slice(start, end),
    quoteOffset: start,
    startMs: (findSegment(start) ?? paragraph).startMs,
    endMs: (findSegment(end - 1) ?? paragraph).endMs,
  };
}

/** Returns the occurrence of `quote` in `text` that is nearest to `quoteOffset`, or null. */
export function findQuoteRange(text: string, quote: string, quoteOffset: number): TextRange | null {
  const [start] = [text.lastIndexOf(quote, quoteOffset), text.indexOf(quote, quoteOffset)]
    .filter((offset) => offset >= 0)
    .sort((a, b) => Math.abs(a - quoteOffset) - Math.abs(b - quoteOffset));
  return start === undefined ? null : { start, end: start + quote.length };
}
