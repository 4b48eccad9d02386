import { findBreakOffset } from '../text/findBreakOffset';

const WORD_LOOKBACK_LENGTH = 20;

/** Returns `text` on one line of at most `maxLength` code units, ending in an ellipsis if it was cut. */
export function truncateText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) return line;
  return `${line.slice(0, findBreakOffset(line, 0, maxLength - 1, WORD_LOOKBACK_LENGTH)).trimEnd()}…`;
}
