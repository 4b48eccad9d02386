import { resolveLocale } from './languages';

test.each([
  ['system', ['pt-BR', 'de-CH'], 'de-CH'],
  ['system', ['pt-BR'], 'en'],
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['ja', ['de-DE'], 'ja'],
  ['system', ['zh-Hant-TW'], 'zh-Hans'],
  ['zh', ['en-US', 'zh-HK'], 'zh-Hans'],
])('resolves the choice %s with the phone locales %j to %s', (choice, preferredLocales, expected) => {
  expect(resolveLocale(choice, preferredLocales)).toBe(expected);
});
