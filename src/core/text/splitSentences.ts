import { findBreakOffset } from './findBreakOffset';
import type { TextRange } from './TextRange';

const CLOSERS = `["'”’»)\\]」』）】》]*`;
// Chinese, Japanese, Devanagari, Urdu, Arabic, Armenian, Ethiopic, Myanmar and Khmer marks need no space after them.
const UNSPACED_TERMINATOR = `[。！？｡।॥۔؟։።။។]+${CLOSERS}`;
const SPACED_TERMINATOR = `[.!?…．\\u037e]{1,8}[“«]?${CLOSERS}(?=\\s)`;
const BOUNDARY_CANDIDATE = new RegExp(`(${UNSPACED_TERMINATOR})|(${SPACED_TERMINATOR})|\\n\\s*`, 'g');

const CONTEXT_LENGTH = 12;
const STARTS_IN_LOWER_CASE = /^\s*\p{Ll}/u;
const STARTS_LIST_ITEM = /^(?:[-*+•–>]\s|#{1,6}\s|\d{1,3}[.)]\s|\|)/;
// An initial, a dotted abbreviation, a title or a reference, and an ordinal or a list number.
const ENDS_WITH_ABBREVIATION =
  /(?:^|[\s(.])(?:\p{Lu}|[a-z]|Mrs?|Ms|Dra?|Prof|Sra?|Jr|St|Mme|Nr|No|Fig|Abb|Vol|vs|ca|bzw|vgl|approx)$|(?:^|\n|\b(?:am|im|vom|zum|de[mnrs]|das|die) )\d{1,2}$/u;
/** A line of at least this length without final punctuation is taken to be wrapped, as in a PDF. */
const MIN_WRAPPED_LINE_LENGTH = 30;

function endsSentence(text: string, start: number, end: number): boolean {
  if (STARTS_IN_LOWER_CASE.test(text.slice(end, end + CONTEXT_LENGTH))) return false;
  const isSinglePeriod = end - start === 1 && text[start] === '.';
  return (
    !isSinglePeriod || !ENDS_WITH_ABBREVIATION.test(text.slice(Math.max(0, start - CONTEXT_LENGTH), start))
  );
}

function endsBlock(text: string, start: number, end: number): boolean {
  const nextText = text.slice(end, end + CONTEXT_LENGTH);
  if (text.slice(start + 1, end).includes('\n') || STARTS_LIST_ITEM.test(nextText)) return true;
  const lineStart = start === 0 ? 0 : text.lastIndexOf('\n', start - 1) + 1;
  if (text[lineStart] === '#') return true;
  return start - lineStart < MIN_WRAPPED_LINE_LENGTH && !STARTS_IN_LOWER_CASE.test(nextText);
}

function listBoundaries(text: string): number[] {
  const boundaries: number[] = [];
  for (const match of text.matchAll(BOUNDARY_CANDIDATE)) {
    const [candidate, unspacedTerminator, spacedTerminator] = match;
    const end = match.index + candidate.length;
    const isBoundary = spacedTerminator ? endsSentence : endsBlock;
    if (unspacedTerminator || isBoundary(text, match.index, end)) boundaries.push(end);
  }
  return [...boundaries, text.length];
}

/** Narrows `range` to exclude the white space at both ends. The result is empty if it holds nothing else. */
export function trimRange(text: string, { start, end }: TextRange): TextRange {
  const content = text.slice(start, end).trimStart();
  const trimmedStart = end - content.length;
  return { start: trimmedStart, end: trimmedStart + content.trimEnd().length };
}

/**
 * Returns the sentences of `text` in order, without the white space around them. Every other character is in exactly
 * one range. A sentence over `maxLength` code units is cut at spaces, which also divides Thai and unpunctuated speech.
 */
export function splitSentences(text: string, maxLength = Infinity): TextRange[] {
  const sentences: TextRange[] = [];
  let start = 0;
  for (const boundary of listBoundaries(text)) {
    while (start < boundary) {
      const end = boundary - start > maxLength ? findBreakOffset(text, start, start + maxLength) : boundary;
      const sentence = trimRange(text, { start, end });
      if (sentence.end > sentence.start) sentences.push(sentence);
      start = end;
    }
  }
  return sentences;
}
