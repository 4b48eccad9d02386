import { findMatchRanges } from './findMatchRanges';
import { findBreakOffset } from './findBreakOffset';
import type { TextRange } from './TextRange';

const LEADING_CONTEXT_LENGTH = 32;
const SNIPPET_LENGTH = 160;
const ELLIPSIS = '…';

interface Snippet {
  /** One line, with an ellipsis where text is left out. */
  snippet: string;
  /** Ranges in `snippet`. */
  matchRanges: TextRange[];
  /** The first match in the original text, or null if there is none. */
  firstMatch: TextRange | null;
}

/** Cuts the part of `text` around the first match of `query`, or its beginning if nothing matches. */
export function createSnippet(text: string, query: string): Snippet {
  const firstMatch = findMatchRanges(text, query)[0] ?? null;
  const start = findBreakOffset(text, 0, Math.max(0, (firstMatch?.start ?? 0) - LEADING_CONTEXT_LENGTH), 12);
  const end = findBreakOffset(text, start, start + SNIPPET_LENGTH, 12);
  const excerpt = text.slice(start, end).replace(/\s+/g, ' ').trim();
  const snippet = `${start > 0 ? ELLIPSIS : ''}${excerpt}${end < text.length ? ELLIPSIS : ''}`;
  return { snippet, matchRanges: findMatchRanges(snippet, query), firstMatch };
}
