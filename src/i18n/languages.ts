/** Interface languages, each named in itself. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
};

export type InterfaceLanguage = keyof typeof LANGUAGE_NAMES;

export const INTERFACE_LANGUAGES = Object.keys(LANGUAGE_NAMES) as InterfaceLanguage[];

function findLanguage(locale: string): InterfaceLanguage | undefined {
  return INTERFACE_LANGUAGES.find((language) => language === locale.split('-')[0]);
}

/**
 * Returns the locale for text and formatting. The phone's regional variant of the language is used when it has
 * one, so that `en-GB` gets its own dates.
 */
export function resolveLocale(
  choice: InterfaceLanguage | 'system',
  preferredLocales: readonly string[],
): string {
  const language = choice === 'system' ? (preferredLocales.map(findLanguage).find(Boolean) ?? 'en') : choice;
  // The catalog is Simplified, so `zh-Hant` or `zh-TW` would mix Traditional characters into its dates.
  if (language === 'zh') return 'zh-Hans';
  return preferredLocales.find((locale) => findLanguage(locale) === language) ?? language;
}
