import { listGrams, splitWords, type Word } from '../../text/analyzer';
import { KEYWORDS } from '../retrievalParameters';

export interface QueryTerm {
  /** A word's stem, a short word, or an n-gram. It holds only letters, digits and marks. */
  text: string;
  /** Whether `text` selects every index term that begins with it. */
  isPrefix: boolean;
  isGram: boolean;
  /** Substrings of analyzed text. The share of them that a text holds is how well it matches the term. */
  substrings: string[];
  /** Below 1 for a short word, which is more often a function word. */
  lengthFactor: number;
  isFromPreviousQuestion: boolean;
}

type Term = Omit<QueryTerm, 'isFromPreviousQuestion'>;

// These earn partial credit for their n-gram: any Han character, and a Hangul syllable that a particle may follow.
const MEANINGFUL_CHARACTERS = /[\u3400-\u9fff]|^[\uac00-\ud7a3]/g;

function toWordTerm(word: string): Term {
  const characters = [...word];
  const isPrefix = characters.length >= KEYWORDS.minStemLength && !/\d/.test(word);
  const stemLength = Math.max(KEYWORDS.minStemLength, Math.min(KEYWORDS.stemLength, characters.length - 1));
  const grams = listGrams(` ${word} `, KEYWORDS.rerankGramLength);
  return {
    text: isPrefix ? characters.slice(0, stemLength).join('') : word,
    isPrefix,
    isGram: false,
    substrings: grams.length > 0 ? grams : [` ${word} `],
    lengthFactor: Math.min(1, characters.length / KEYWORDS.fullWeightWordLength),
  };
}

function toTerms({ text, gramLength }: Word): Term[] {
  if (!gramLength) return [toWordTerm(text)];
  const grams = listGrams(text, gramLength);
  const shared = { isGram: true, lengthFactor: 1 };
  if (grams.length === 0) return [{ ...shared, text, isPrefix: true, substrings: [` ${text}`] }];
  return grams.map((gram) => ({
    ...shared,
    text: gram,
    isPrefix: false,
    substrings: [gram, ...(gram.match(MEANINGFUL_CHARACTERS) ?? [])],
  }));
}

/** Returns the distinct terms of `question`, then those that only `previousQuestion` has. */
export function listQueryTerms(question: string, previousQuestion = ''): QueryTerm[] {
  const termsByText = new Map<string, QueryTerm>();
  const addTerms = (text: string, isFromPreviousQuestion: boolean) => {
    for (const term of splitWords(text.slice(0, KEYWORDS.maxQuestionLength)).flatMap(toTerms)) {
      if (!termsByText.has(term.text)) termsByText.set(term.text, { ...term, isFromPreviousQuestion });
    }
  };
  addTerms(question, false);
  addTerms(previousQuestion, true);
  return [...termsByText.values()].slice(0, KEYWORDS.maxTermCount);
}

export function toPhrase({ text, isPrefix }: QueryTerm): string {
  return isPrefix ? `"${text}"*` : `"${text}"`;
}

export function buildAnyTermQuery(terms: readonly QueryTerm[]): string {
  return terms.map(toPhrase).join(' OR ');
}

/** Returns how well `analyzedText` matches `term`, from 0 to 1. Squaring discounts the overlaps that arise by chance. */
export function matchTerm({ substrings }: QueryTerm, analyzedText: string): number {
  let matchCount = 0;
  for (const substring of substrings) if (analyzedText.includes(substring)) matchCount++;
  return (matchCount / substrings.length) ** 2;
}
