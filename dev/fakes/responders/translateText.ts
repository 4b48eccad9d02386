import { foldText } from '../../../src/core/text/foldText';
import { splitSentences } from '../../../src/core/text/splitSentences';
import {
  getLanguage,
  getSentenceSeparator,
  LANGUAGE_CODES,
  type LanguageCode,
  type LanguagePair,
} from '../../../src/core/translation/languages';
import { TRANSLATION_SYSTEM_PROMPT } from '../../../src/core/translation/prompts';
import type { CompletionRequest } from '../../../src/ports/LanguageModel';
import { TRANSLATION_PHRASES } from './translationPhrases';

export const UNTRANSLATED_MARK = '[Not translated by a real model]';

const PROMPT_PATTERN = /^<text>\n(.*)\n<\/text>\n\nTask: Translate the text from (.+?) into (.+?)\./s;

function findCodeByName(englishName: string | undefined): LanguageCode {
  const code = LANGUAGE_CODES.find((candidate) => getLanguage(candidate).englishName === englishName);
  if (!code) throw new Error(`englishName (${englishName}) names no translation language`);
  return code;
}

function normalizePhrase(text: string): string {
  return foldText(text).replace(/[\p{P}\s]/gu, '');
}

function lookUpPhrase(sentence: string, { from, to }: LanguagePair): string | undefined {
  return TRANSLATION_PHRASES.find(
    (phrase) => normalizePhrase(phrase[from] ?? '') === normalizePhrase(sentence),
  )?.[to];
}

/** Translates sentences from a phrase table. A part with any other sentence is returned as it is, with a mark. */
export function translateText({ messages }: CompletionRequest): string | null {
  if (messages[0]?.text !== TRANSLATION_SYSTEM_PROMPT) return null;
  const [, text = '', fromName, toName] = PROMPT_PATTERN.exec(messages[1]?.text ?? '') ?? [];
  const pair = { from: findCodeByName(fromName), to: findCodeByName(toName) };
  const sentences = splitSentences(text).map(({ start, end }) => lookUpPhrase(text.slice(start, end), pair));
  return sentences.includes(undefined)
    ? `${UNTRANSLATED_MARK} ${text}`
    : sentences.join(getSentenceSeparator(pair.to));
}
