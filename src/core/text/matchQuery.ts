import { listGrams, splitWords, type Word } from './analyzer';

const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_WORD_COUNT = 12;

/** Returns the words of a search field's text that take part in the search. */
export function splitQueryWords(query: string): Word[] {
  return splitWords(query.trim().slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORD_COUNT);
}

// A word holds only letters, digits and marks, so it cannot close the quotes.
function toPhrase({ text, gramLength }: Word): string {
  const grams = gramLength ? listGrams(text, gramLength) : [];
  return grams.length > 0 ? `"${grams.join(' ')}"` : `"${text}"*`;
}

/**
 * Builds the FTS5 MATCH expression for search as you type, over `analyzeText` output: every word of `query` must
 * begin a word of the text, or occur anywhere in a script without spaces. Returns null if `query` has no word.
 */
export function buildMatchQuery(query: string): string | null {
  const phrases = new Set(splitQueryWords(query).map(toPhrase));
  return phrases.size > 0 ? [...phrases].join(' AND ') : null;
}
