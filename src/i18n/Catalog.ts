import type { en } from './catalogs/en';
import type { InterfaceLanguage } from './languages';

/** The English catalog defines the keys. */
export type Catalog = typeof en;

export type FailureCode = keyof Catalog['failures'];

/** The CLDR plural categories, which are i18next's key suffixes. `many` is for whole millions. */
interface PluralCategories {
  en: 'one' | 'other';
  es: 'one' | 'many' | 'other';
  fr: 'one' | 'many' | 'other';
  de: 'one' | 'other';
  ja: 'other';
  ko: 'other';
  zh: 'other';
}

type TranslatedKey<Key, Language extends InterfaceLanguage> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? `${Stem}_${PluralCategories[Language]}`
  : Key;

/** Exactly the keys of `English`, with the plural categories of `Language` in place of the English ones. */
export type Translation<English, Language extends InterfaceLanguage> = {
  [Key in keyof English as TranslatedKey<Key, Language>]: English[Key] extends string
    ? string
    : Translation<English[Key], Language>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}
