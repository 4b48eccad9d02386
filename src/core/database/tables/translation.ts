import type { Translation } from '../../translation/Translation';

export interface TranslationTables {
  translations: Translation;
}
