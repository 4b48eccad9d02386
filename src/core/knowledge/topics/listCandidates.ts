import { MAX_TOPIC_LENGTH } from '../limits';
import { STOP_WORDS } from './stopWords';

export interface Candidate {
  phrase: string;
  /** The evidence that one occurrence gives. */
  weight: number;
}

const MIN_WORD_LENGTH = 4;
const TWO_WORD_WEIGHT = 2.2;

/** A Han n-gram this long is part of a repeated clause. It is listed only to expose its own fragments. */
export const HAN_CLAUSE_LENGTH = 7;

const URL_OR_EMAIL = /\S*(?::\/\/|@)\S*/g;
const TOKEN = /[\p{L}\p{M}][\p{L}\p{M}\p{N}]*(?:-[\p{L}\p{M}\p{N}]+)*|[^\p{Zs}]/gu;
const UNSPACED_RUN =
  /\p{sc=Han}+|[\p{sc=Katakana}ー]+|\p{sc=Hiragana}+|[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+/gu;
const CHINESE_PARTICLE = /[的了是和与與及或也都就而被把这這那其之]/;
const KOREAN_PARTICLE = /(?<=..)(에서는|에서|으로|에게|까지|부터|에는|[은는이가을를의에와과로])$/;
const KOREAN_PREDICATE = /(다|하는|하고|하여|되는|했|된|한)$/;

function toContentWord(token: string): string | null {
  const isKorean = /\p{sc=Hangul}/u.test(token);
  const word = isKorean ? token.replace(KOREAN_PARTICLE, '') : token;
  if (STOP_WORDS.has(token.toLowerCase()) || STOP_WORDS.has(word)) return null;
  if (isKorean) return word.length >= 2 && !KOREAN_PREDICATE.test(token) ? word : null;
  return word.length >= MIN_WORD_LENGTH || /^\p{Lu}{3}$/u.test(word) ? word : null;
}

function listWordCandidates(text: string): Candidate[] {
  const words = (text.match(TOKEN) ?? []).map(toContentWord);
  return words.flatMap((word, index) => {
    if (word === null) return [];
    // Long words are rarer in every language, and so say more about a text.
    const single = { phrase: word, weight: Math.min(1.3, 0.5 + word.length / 12) };
    const nextWord = words[index + 1];
    return nextWord ? [single, { phrase: `${word} ${nextWord}`, weight: TWO_WORD_WEIGHT }] : [single];
  });
}

/** Word boundaries are unknown, so every n-gram is a candidate, and a longer one wins if it is as frequent. */
function listNgramCandidates(run: string, minLength: number, maxLength: number): Candidate[] {
  const characters = run.match(/\P{M}\p{M}*/gu) ?? [];
  const candidates: Candidate[] = [];
  for (let length = minLength; length <= maxLength; length += 1) {
    for (let start = 0; start + length <= characters.length; start += 1) {
      const phrase = characters.slice(start, start + length).join('');
      if (!STOP_WORDS.has(phrase)) candidates.push({ phrase, weight: Math.sqrt(length / minLength) });
    }
  }
  return candidates;
}

function listUnspacedCandidates(run: string): Candidate[] {
  if (/^\p{sc=Hiragana}/u.test(run)) return [];
  if (/^[\p{sc=Katakana}ー]/u.test(run)) return run.length >= 3 ? [{ phrase: run, weight: 1.3 }] : [];
  if (/^\p{sc=Han}/u.test(run)) {
    return run.split(CHINESE_PARTICLE).flatMap((part) => listNgramCandidates(part, 2, HAN_CLAUSE_LENGTH));
  }
  return listNgramCandidates(run, 4, 10);
}

export function hasUnspacedScript(text: string): boolean {
  return text.search(UNSPACED_RUN) >= 0;
}

/** Returns every occurrence of a possible topic in `text`. */
export function listCandidates(text: string): Candidate[] {
  const prose = text.replace(URL_OR_EMAIL, '.');
  return [
    ...listWordCandidates(prose.replace(UNSPACED_RUN, '.')),
    ...(prose.match(UNSPACED_RUN) ?? []).flatMap(listUnspacedCandidates),
  ].filter(({ phrase }) => phrase.length <= MAX_TOPIC_LENGTH);
}
