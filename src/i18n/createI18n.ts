// Hermes has no Intl.PluralRules, and i18next picks wrong plural forms silently without it.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { createInstance, type i18n as I18n } from 'i18next';

import { CATALOGS } from './catalogs/byLanguage';

export function createI18n(locale: string): I18n {
  const i18n = createInstance({
    lng: locale,
    fallbackLng: 'en',
    load: 'languageOnly',
    resources: Object.fromEntries(
      Object.entries(CATALOGS).map(([language, translation]) => [language, { translation }]),
    ),
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n;
}
