import { splitSentences } from '../text/splitSentences';
import type { TextRange } from '../text/TextRange';
import { MAX_PART_LENGTH } from './limits';

export interface TextPart {
  text: string;
  /** The white space between the previous part and this one. */
  precedingSpace: string;
}

/** Packs whole sentences into parts. A part never spans paragraphs, so their breaks do not depend on the model. */
export function splitIntoParts(text: string): TextPart[] {
  const ranges: TextRange[] = [];
  for (const sentence of splitSentences(text, MAX_PART_LENGTH)) {
    const lastRange = ranges.at(-1);
    const continuesPart =
      lastRange &&
      sentence.end - lastRange.start <= MAX_PART_LENGTH &&
      !text.slice(lastRange.end, sentence.start).includes('\n');
    if (continuesPart) lastRange.end = sentence.end;
    else ranges.push({ ...sentence });
  }
  return ranges.map(({ start, end }, index) => ({
    text: text.slice(start, end),
    precedingSpace: text.slice(ranges[index - 1]?.end ?? start, start),
  }));
}
