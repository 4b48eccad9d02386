import { listGrams, splitWords, type Word } from '../../text/analyzer';
import { KEYWORDS } from '../retrievalParameters';

export interface QueryTerm {
  /** The FTS5 phrase that selects chunks. It is built from letters, digits and marks only. */
  phrase: string;
  /** Substrings of analyzed text. The share of them that a text holds is how well it matches the term. */
  grams: string[];
  weight: number;
}

function toWordTerm(word: string): Omit<QueryTerm, 'weight'> {
  const characters = [...word];
  const isStemmed = characters.length >= KEYWORDS.minStemLength && !/\d/.test(word);
  const stemLength = Math.max(KEYWORDS.minStemLength, Math.min(KEYWORDS.stemLength, characters.length - 1));
  const grams = listGrams(` ${word} `, KEYWORDS.rerankGramLength);
  return {
    phrase: isStemmed ? `"${characters.slice(0, stemLength).join('')}"*` : `"${word}"`,
    grams: grams.length > 0 ? grams : [` ${word} `],
  };
}

function toTerms({ text, gramLength }: Word): Omit<QueryTerm, 'weight'>[] {
  if (!gramLength) return [toWordTerm(text)];
  const grams = listGrams(text, gramLength);
  if (grams.length === 0) return [{ phrase: `"${text}"*`, grams: [` ${text}`] }];
  return grams.map((gram) => ({ phrase: `"${gram}"`, grams: [gram, ...listGrams(gram, gramLength - 1)] }));
}

/** Returns the distinct terms of `question`, then those that only `previousQuestion` has, at a lower weight. */
export function listQueryTerms(question: string, previousQuestion = ''): QueryTerm[] {
  const termsByPhrase = new Map<string, QueryTerm>();
  const addTerms = (text: string, weight: number) => {
    for (const term of splitWords(text.slice(0, KEYWORDS.maxQuestionLength)).flatMap(toTerms)) {
      if (!termsByPhrase.has(term.phrase)) termsByPhrase.set(term.phrase, { ...term, weight });
    }
  };
  addTerms(question, 1);
  addTerms(previousQuestion, KEYWORDS.previousQuestionWeight);
  return [...termsByPhrase.values()].slice(0, KEYWORDS.maxTermCount);
}

export function buildAnyTermQuery(terms: readonly QueryTerm[]): string {
  return terms.map(({ phrase }) => phrase).join(' OR ');
}
