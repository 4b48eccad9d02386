import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { usePreferences } from '../state/preferences';
import { useAdapters } from '../state/services';
import { UiProvider } from '../ui/UiProvider';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { systemAppearance } = useAdapters();
  const appearance = useAtomValue(usePreferences().appearanceAtom);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const labels = useMemo(
    () => ({
      back: t('common.back'),
      cancel: t('common.cancel'),
      clear: t('common.clear'),
      close: t('common.close'),
      loading: t('common.loading'),
    }),
    [t],
  );

  useEffect(() => systemAppearance.setColorScheme(appearance), [systemAppearance, appearance]);

  return (
    <UiProvider scheme={scheme} labels={labels}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </UiProvider>
  );
}
