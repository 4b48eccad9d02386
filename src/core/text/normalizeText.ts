import { findBreakOffset } from './findBreakOffset';

const WORD_LOOKBACK_LENGTH = 20;

/** SQLite drivers and the native engines cut text at NUL. */
export function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

/** Trims `text` and replaces each run of white space and control characters with one space. */
export function toSingleLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns `text` on one line of at most `maxLength` code units, ending in an ellipsis if it was cut. */
export function truncateText(text: string, maxLength: number): string {
  const line = toSingleLine(text);
  if (line.length <= maxLength) return line;
  return `${line.slice(0, findBreakOffset(line, 0, maxLength - 1, WORD_LOOKBACK_LENGTH)).trimEnd()}…`;
}
