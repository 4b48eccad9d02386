export interface FindOptions {
  query: string;
  isWholeWord: boolean;
}

export interface TranscriptMatch {
  paragraphIndex: number;
  start: number;
  end: number;
}

/** A letter, mark or digit of a script that separates words with spaces. */
const WORD_CHARACTER = '(?![\\u0e00-\\u0e7f\\u3000-\\u9fff])[\\p{L}\\p{M}\\p{N}]';

/** One Latin letter, the first keystroke of most queries, would match about 15,000 times in three hours of speech. */
export function isSearchable({ query, isWholeWord }: FindOptions): boolean {
  return query.trim() !== '' && (isWholeWord || !/^[a-z]$/i.test(query));
}

/** Matches `query` literally and without regard to case. */
function createPattern({ query, isWholeWord }: FindOptions): RegExp {
  const literal = query
    .replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
    // The iOS keyboard types curly quotes, and Whisper writes straight ones.
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]');
  return new RegExp(isWholeWord ? `(?<!${WORD_CHARACTER})${literal}(?!${WORD_CHARACTER})` : literal, 'giu');
}

export function findMatches(paragraphTexts: readonly string[], options: FindOptions): TranscriptMatch[] {
  if (!isSearchable(options)) return [];
  const pattern = createPattern(options);
  return paragraphTexts.flatMap((text, paragraphIndex) =>
    Array.from(text.matchAll(pattern), (match) => ({
      paragraphIndex,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
}

/** Returns the new text of each paragraph that has one of `matches`, by paragraph index. */
export function replaceMatches(
  paragraphTexts: readonly string[],
  matches: readonly TranscriptMatch[],
  replacement: string,
): Map<number, string> {
  const newTexts = new Map<number, string>();
  // From last to first, so that the remaining offsets stay valid.
  for (const { paragraphIndex, start, end } of [...matches].reverse()) {
    const text = newTexts.get(paragraphIndex) ?? paragraphTexts[paragraphIndex] ?? '';
    newTexts.set(paragraphIndex, text.slice(0, start) + replacement + text.slice(end));
  }
  return newTexts;
}
