import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Services } from '../../src/core/createServices';
import type { LanguagePair } from '../../src/core/translation/languages';
import { computeRate, sampleEvenly } from './sampling';
import { computeChrf, type TextPair } from './textMetrics';

/** The files of NTREX-128, whose lines are translations of each other. */
const FILE_NAMES = {
  en: 'eng.txt',
  de: 'deu.txt',
  es: 'spa.txt',
  fr: 'fra.txt',
  ja: 'jpn.txt',
  ko: 'kor.txt',
  'zh-Hans': 'zho-CN.txt',
} as const;

type CorpusLanguage = keyof typeof FILE_NAMES;

/** A translation that the app rejects scores as empty. */
async function evaluatePair(
  { translation }: Services,
  pair: LanguagePair,
  inputs: string[],
  references: string[],
) {
  const textPairs: TextPair[] = [];
  for (const [index, input] of inputs.entries()) {
    const outcome = await translation.text.translate(input, pair);
    textPairs.push({ hypothesis: outcome.ok ? outcome.value.output : '', reference: references[index]! });
  }
  return {
    sentenceCount: textPairs.length,
    chrf: computeChrf(textPairs),
    failureRate: computeRate(textPairs, ({ hypothesis }) => hypothesis === ''),
  };
}

/** Translates the same sentences from and into English. */
export async function evaluateTranslation(services: Services, dataDirectory: string, limit: number) {
  function readSentences(language: CorpusLanguage): string[] {
    const text = readFileSync(path.join(dataDirectory, 'ntrex', FILE_NAMES[language]), 'utf8');
    return sampleEvenly(text.trimEnd().split(/\r?\n/), limit);
  }

  const otherLanguages = (Object.keys(FILE_NAMES) as CorpusLanguage[]).filter(
    (language) => language !== 'en',
  );
  const pairs = otherLanguages.flatMap((language) => [
    { from: 'en', to: language } as const,
    { from: language, to: 'en' } as const,
  ]);
  const resultsByPair: Record<string, unknown> = {};
  for (const pair of pairs) {
    const { from, to } = pair;
    resultsByPair[`${from} to ${to}`] = await evaluatePair(
      services,
      pair,
      readSentences(from),
      readSentences(to),
    );
  }
  return resultsByPair;
}
