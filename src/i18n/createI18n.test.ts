import { createI18n } from './createI18n';

/** Leaves only the members of Intl that Hermes has, and the polyfill. */
function removeIntlMembers() {
  const { Collator, DateTimeFormat, NumberFormat, PluralRules, getCanonicalLocales } = Intl;
  jest.replaceProperty(globalThis, 'Intl', {
    Collator,
    DateTimeFormat,
    NumberFormat,
    PluralRules,
    getCanonicalLocales,
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-GB', 0, 'other'],
  ['fr-CA', 0, 'one'],
  ['de-AT', 1, 'one'],
  ['es-419', 1_000_000, 'many'],
  ['ja-JP', 1, 'other'],
  ['zh-Hant-TW', 1, 'other'],
])('with the Intl of Hermes, %s gives the count %i the plural form %s', (locale, count, expected) => {
  removeIntlMembers();
  const i18n = createI18n(locale);
  i18n.addResources(locale.split('-')[0], 'translation', {
    form_one: 'one',
    form_many: 'many',
    form_other: 'other',
  });

  expect(i18n.t('form', { count })).toBe(expected);
});
