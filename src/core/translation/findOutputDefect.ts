import { foldText } from '../text/foldText';
import { splitSentences } from '../text/splitSentences';
import type { LanguageCode, LanguagePair } from './languages';

type OutputDefect = 'echo' | 'commentary' | 'omission';

const LINK_OR_ADDRESS =
  /(?:https?:\/\/|www\.)[!-~]+|[\w.+-]*@[\w.-]+|[\w-]+\.(?:com|org|net|edu|gov|io)\b[!-~]*/gi;
const WORD = /[\p{L}\p{M}]+/gu;
const LOWER_CASE_WORD = /^[\p{Ll}\p{M}]+$/u;
const UNCASED_LETTER = /\p{Lo}/gu;
/** Name particles and unit symbols are written in lower case and are not translated. */
const INVARIANT_WORD = /^(?:al|bin|d[aeiou]|de[lnr]|dos|el|l[ae]|v[ao]n|[ckm]?m|[km]?g|ml|min|[hsxy])$/;

/** Short phrases can be spelled identically within each group. */
const RELATED_LANGUAGES: readonly LanguageCode[][] = [
  ['es', 'pt', 'it'],
  ['da', 'no', 'sv'],
  ['ru', 'uk'],
  ['ja', 'zh-Hans', 'zh-Hant'],
];
const MIN_RELATED_ECHO_UNIT_COUNT = 8;

const COLON = /[:：]/;
const LABEL = /^.{0,60}(?:translat|tradu[cz]|übersetz|翻訳|翻译|翻譯|번역|перевод).{0,40}[:：]|\bNote:/i;
const ENGLISH_REFUSAL = /\b(?:as an AI|I (?:cannot|can't|am unable to) (?:translate|help|assist))\b/i;

/** One of these characters carries about as much as three letters of an alphabet. */
const DENSE_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const MAX_LENGTH_RATIO = 2.5;
const LENGTH_ALLOWANCE = 40;
const MIN_LENGTH_RATIO = 0.55;
const MIN_OMISSION_SOURCE_LENGTH = 60;

function listWords(text: string): string[] {
  return text.replace(LINK_OR_ADDRESS, ' ').match(WORD) ?? [];
}

/** False for text that consists of numbers, symbols, links and addresses. */
export function hasWords(text: string): boolean {
  return listWords(text).length > 0;
}

/** Counts what a translation must change. A capitalized word may be a name, and a single word a loanword. */
function countTranslatableUnits(words: string[]): number {
  const uncasedLetterCount = words.join('').match(UNCASED_LETTER)?.length ?? 0;
  if (words.length === 1) return uncasedLetterCount;
  return (
    uncasedLetterCount +
    words.filter((word) => LOWER_CASE_WORD.test(word) && !INVARIANT_WORD.test(word)).length
  );
}

function isEcho(source: string, output: string, { from, to }: LanguagePair): boolean {
  // A whole sentence can be the same in both Chinese scripts.
  if (from.startsWith('zh') && to.startsWith('zh')) return false;
  const sourceWords = listWords(source);
  if (foldText(sourceWords.join('')) !== foldText(listWords(output).join(''))) return false;
  const isRelated = RELATED_LANGUAGES.some((group) => group.includes(from) && group.includes(to));
  return countTranslatableUnits(sourceWords) >= (isRelated ? MIN_RELATED_ECHO_UNIT_COUNT : 1);
}

function measureLength(text: string): number {
  return text.length + 2 * (text.match(DENSE_CHARACTER)?.length ?? 0);
}

function countLines(text: string): number {
  return text.split(/\n\s*/).length;
}

function hasCommentary(source: string, output: string, { to }: LanguagePair): boolean {
  const hasAddedLines = countLines(output) > Math.max(countLines(source), splitSentences(source).length);
  return (
    hasAddedLines ||
    (LABEL.test(output) && !COLON.test(source)) ||
    (to !== 'en' && ENGLISH_REFUSAL.test(output) && !ENGLISH_REFUSAL.test(source)) ||
    measureLength(output) > measureLength(source) * MAX_LENGTH_RATIO + LENGTH_ALLOWANCE
  );
}

/** A translation may merge sentences or be short, but not both. */
function hasOmission(source: string, output: string): boolean {
  const sourceLength = measureLength(source);
  return (
    sourceLength >= MIN_OMISSION_SOURCE_LENGTH &&
    measureLength(output) < sourceLength * MIN_LENGTH_RATIO &&
    splitSentences(output).length < splitSentences(source).length
  );
}

/** Returns why `output` is not a translation of `source`, or null if nothing shows that. */
export function findOutputDefect(source: string, output: string, pair: LanguagePair): OutputDefect | null {
  if (output === '' || hasOmission(source, output)) return 'omission';
  if (isEcho(source, output, pair)) return 'echo';
  return hasCommentary(source, output, pair) ? 'commentary' : null;
}
