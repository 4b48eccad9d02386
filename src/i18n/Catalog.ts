import type { en } from './catalogs/en';

/** Every language has all keys of the English catalog. */
export type Catalog = typeof en;

export type FailureCode = keyof Catalog['failures'];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}
