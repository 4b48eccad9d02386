import { findVoice } from './findVoice';

test.each([
  ["the phone's region", 'es', ['es-ES', 'es-MX'], ['en-US', 'es-MX'], 'es-MX'],
  ['the usual region', 'fr', ['fr-CA', 'fr-FR'], ['en-US'], 'fr-FR'],
  ['any region as a last resort', 'pt', ['en-US', 'pt-PT'], [], 'pt-PT'],
  ['Taiwan for Traditional Chinese', 'zh-Hant', ['zh-HK', 'zh-CN', 'zh-TW'], [], 'zh-TW'],
  ['no Cantonese voice for Mandarin', 'zh-Hans', ['zh-HK', 'yue-HK'], ['zh-HK'], undefined],
  ['Bokmål for Norwegian', 'no', ['nb-NO'], [], 'nb-NO'],
  ['no voice of another language', 'ja', ['en-US', 'jv-ID'], ['en-US'], undefined],
] as const)('chooses %s', (_, language, voiceLocales, preferredLocales, expectedLocale) => {
  const voices = voiceLocales.map((locale) => ({ id: locale, language: locale }));

  expect(findVoice(voices, language, preferredLocales)?.language).toBe(expectedLocale);
});
