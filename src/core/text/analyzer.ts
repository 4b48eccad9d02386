import { foldText } from './foldText';

export interface Word {
  /** Folded letters, digits and marks. In a script without spaces this is a whole run of characters. */
  text: string;
  /** The length of the character n-grams that index the word, or null if it is indexed whole. */
  gramLength: 2 | 3 | null;
}

const MAX_WORD_LENGTH = 64;

// Han, kana and Hangul: one character is a syllable or a morpheme.
const BIGRAM_SCRIPTS = '\\u3005-\\u3007\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3\\u{20000}-\\u{323af}';
// Thai, Lao, Myanmar and Khmer have no spaces. Hebrew and Arabic attach particles to the start of a word.
const TRIGRAM_SCRIPTS = '\\u0590-\\u06ff\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff';

const LETTER_RUN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const GRAM_CHARACTER = new RegExp(`[${BIGRAM_SCRIPTS}${TRIGRAM_SCRIPTS}]`, 'u');
const SCRIPT_RUN = new RegExp(
  `([${BIGRAM_SCRIPTS}]+)|([${TRIGRAM_SCRIPTS}]+)|[^${BIGRAM_SCRIPTS}${TRIGRAM_SCRIPTS}]+`,
  'gu',
);

function toWholeWord(text: string): Word {
  const isTooLong = text.length > MAX_WORD_LENGTH;
  return { text: isTooLong ? [...text].slice(0, MAX_WORD_LENGTH).join('') : text, gramLength: null };
}

function splitByScript(letterRun: string): Word[] {
  return [...letterRun.matchAll(SCRIPT_RUN)].map(([text, bigramRun, trigramRun]) => {
    if (bigramRun) return { text, gramLength: 2 };
    return trigramRun ? { text, gramLength: 3 } : toWholeWord(text);
  });
}

/** Folds `text` and splits it at spaces, punctuation and changes of script. */
export function splitWords(text: string): Word[] {
  const foldedText = foldText(text);
  const letterRuns = foldedText.match(LETTER_RUN) ?? [];
  return GRAM_CHARACTER.test(foldedText) ? letterRuns.flatMap(splitByScript) : letterRuns.map(toWholeWord);
}

/** Returns the substring of up to `gramLength` code points that starts at each code point of `text`. */
function listGramsWithTails(text: string, gramLength: number): string[] {
  const characters = [...text];
  return characters.map((_, index) => characters.slice(index, index + gramLength).join(''));
}

/** Returns every substring of `gramLength` code points, in order. The result is empty if `text` is shorter. */
export function listGrams(text: string, gramLength: number): string[] {
  const grams = listGramsWithTails(text, gramLength);
  return grams.slice(0, Math.max(0, grams.length - gramLength + 1));
}

/**
 * Returns the index terms of `text`, separated by spaces, for an FTS5 column with the `ascii` tokenizer.
 * The shorter n-grams at the end of a run are included,
 * so that a prefix query finds a single character at any position.
 */
export function analyzeText(text: string): string {
  return splitWords(text)
    .map((word) => (word.gramLength ? listGramsWithTails(word.text, word.gramLength).join(' ') : word.text))
    .join(' ');
}

/** True for a character of a script in which a match can begin inside a run of letters. */
export function isGramCharacter(character: string): boolean {
  return GRAM_CHARACTER.test(character);
}
