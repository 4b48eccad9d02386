import { type } from 'arktype';

import type { CoreContext } from '../runtime/CoreContext';
import { createSettingAtom } from '../runtime/settingAtom';
import {
  findLanguageCode,
  LANGUAGE_CODES,
  reversePair,
  type LanguageCode,
  type LanguagePair,
} from './languages';

const MAX_RECENT_LANGUAGE_COUNT = 5;

const languageSchema = type.enumerated(...LANGUAGE_CODES);

function getDefaultPair(preferredLocales: readonly string[]): LanguagePair {
  const from = preferredLocales.map(findLanguageCode).find((code) => code !== undefined) ?? 'en';
  return { from, to: from === 'en' ? 'es' : 'en' };
}

export function createLanguageSettings({ adapters: { deviceInfo, keyValueStore }, store }: CoreContext) {
  const defaultPair = getDefaultPair(deviceInfo.getPreferredLocales());
  const pairSchema = type({ from: languageSchema, to: languageSchema });
  const pairAtom = createSettingAtom(keyValueStore, 'translationPair', pairSchema, defaultPair);
  /** Most recently chosen first. */
  const recentLanguagesAtom = createSettingAtom(
    keyValueStore,
    'translationRecentLanguages',
    languageSchema.array(),
    [defaultPair.from, defaultPair.to],
  );

  return {
    pairAtom,
    recentLanguagesAtom,
    /** Choosing the other side's language swaps the pair, so the two always differ. */
    selectLanguage(side: keyof LanguagePair, code: LanguageCode): void {
      const pair = store.get(pairAtom);
      const nextPair = { ...pair, [side]: code };
      store.set(pairAtom, nextPair.from === nextPair.to ? reversePair(pair) : nextPair);
      const recentLanguages = new Set([code, pair.from, pair.to, ...store.get(recentLanguagesAtom)]);
      store.set(recentLanguagesAtom, [...recentLanguages].slice(0, MAX_RECENT_LANGUAGE_COUNT));
    },
    swapLanguages: () => store.set(pairAtom, reversePair(store.get(pairAtom))),
  };
}
