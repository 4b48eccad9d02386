import { asksForSummary, asksForWholeSummary, mentionsTitle } from '../../core/chat/summaryRequest';
import { createI18n } from '../createI18n';
import { INTERFACE_LANGUAGES, resolveLocale } from '../languages';
import systemPrompts from '../systemPrompts.json';
import { CATALOGS } from './byLanguage';

const PLURAL_SUFFIX = /_(one|many|other)$/;
/** One count of each plural category that an interface language has, and zero, whose category differs. */
const COUNTS = [0, 1, 2, 1_000_000];
const SOURCE_TITLE = 'Lecture 7: Memory and sleep';

/** Returns `[dotted key, text]` for each string of a catalog. */
function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = new Map(listEntries(CATALOGS.en));
const pluralKeys = [...englishTexts.keys()]
  .filter((key) => key.endsWith('_other'))
  .map((key) => key.replace(PLURAL_SUFFIX, ''));

/** A plural form that English lacks corresponds to its `_other`. */
function getEnglishText(key) {
  return englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
}

describe.each(INTERFACE_LANGUAGES)('%s', (language) => {
  const { t } = createI18n(language);
  const entries = listEntries(CATALOGS[language]);

  test('every string has the placeholders of its English text', () => {
    const actual = entries.map(([key, text]) => [key, listPlaceholders(text)]);
    const expected = entries.map(([key]) => [key, listPlaceholders(getEnglishText(key))]);

    expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
  });

  test('no string is blank', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test.each(COUNTS)('every plural resolves for the count %i without the English fallback', (count) => {
    const category = new Intl.PluralRules(language).select(count);

    const actual = pluralKeys
      .map((key) => t(key, { count, returnDetails: true }))
      .map(({ usedLng, exactUsedKey }) => [usedLng, exactUsedKey]);

    expect(actual).toEqual(pluralKeys.map((key) => [language, `${key}_${category}`]));
  });

  test('the suggestion to summarize this source is a request for a whole summary', () => {
    expect(asksForWholeSummary(t('chat.start.summarizeThis'), SOURCE_TITLE)).toBe(true);
  });

  test('the suggestion to summarize a title is a request for a whole summary of that source', () => {
    const question = t('chat.start.summarizeTitle', { title: SOURCE_TITLE });

    expect(mentionsTitle(question, SOURCE_TITLE)).toBe(true);
    expect(asksForWholeSummary(question, SOURCE_TITLE)).toBe(true);
  });

  test.each(['askTopic', 'askTopicInAll'])('the suggestion %s is not a request for a summary', (key) => {
    expect(asksForSummary(t(`chat.start.${key}`, { topic: 'sleep' }))).toBe(false);
  });

  test('the system has every permission prompt', () => {
    const prompts = systemPrompts[resolveLocale(language, [])];

    expect(Object.keys(prompts)).toEqual(Object.keys(systemPrompts.en));
  });
});

test.each([
  ['fr', 0, '0 source'],
  ['fr', 1_000_000, '1\u202f000\u202f000 de sources'],
  ['es', 1_000_000, '1.000.000 de fuentes'],
  ['de', 1200, '1.200 Quellen'],
  ['ja', 1, '1件の資料'],
])('%s counts %i sources as %s', (language, count, expected) => {
  expect(createI18n(language).t('knowledge.sourceCount', { count })).toBe(expected);
});
