import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import { resolveLocale } from '../i18n/languages';
import { usePreferences } from '../state/preferences';
import { useAdapters } from '../state/services';
import { FormattersContext } from '../state/useFormatters';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const { clock, deviceInfo } = useAdapters();
  const language = useAtomValue(usePreferences().languageAtom);
  const locale = resolveLocale(language, deviceInfo.getPreferredLocales());
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(() => createFormatters(i18n.t, locale, clock.now), [i18n, locale, clock]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
