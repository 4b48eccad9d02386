import { type } from 'arktype';
import { useSetAtom } from 'jotai';
import { createContext } from 'react';

import { createSettingAtom } from '../core/runtime/settingAtom';
import { INTERFACE_LANGUAGES } from '../i18n/languages';
import type { KeyValueStore } from '../ports/KeyValueStore';
import { useRequiredContext } from './useRequiredContext';

/** Settings that the interface needs before the databases are open. */
export function createPreferences(keyValueStore: KeyValueStore) {
  const languageSchema = type.enumerated('system', ...INTERFACE_LANGUAGES);
  const appearanceSchema = type.enumerated('system', 'light', 'dark');
  return {
    languageAtom: createSettingAtom(keyValueStore, 'language', languageSchema, 'system'),
    appearanceAtom: createSettingAtom(keyValueStore, 'appearance', appearanceSchema, 'system'),
    isWelcomeCompleteAtom: createSettingAtom(keyValueStore, 'isWelcomeComplete', type('boolean'), false),
    isLockEnabledAtom: createSettingAtom(keyValueStore, 'isLockEnabled', type('boolean'), false),
  };
}

type Preferences = ReturnType<typeof createPreferences>;

export const PreferencesContext = createContext<Preferences | null>(null);

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}

/** Returns a function that makes later launches skip the welcome screen. It does not navigate. */
export function useCompleteWelcome(): () => void {
  const setIsWelcomeComplete = useSetAtom(usePreferences().isWelcomeCompleteAtom);
  return () => setIsWelcomeComplete(true);
}
