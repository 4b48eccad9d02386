import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { FREE_TRANSCRIPTION_LIMIT_MS } from '../../core/billing/limits';
import { useServices } from '../../state/services';
import { Text } from '../../ui/Text';

export const FREE_LIMIT_MINUTES = FREE_TRANSCRIPTION_LIMIT_MS / 60_000;

/** States the free transcription limit. Renders nothing with Pro. */
export function FreeLimitCaption() {
  const { t } = useTranslation();
  const { tier } = useAtomValue(useServices().billing.entitlementAtom);
  if (tier !== 'free') return null;
  return (
    <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.5}>
      {t('recordings.freeLimit', { minutes: FREE_LIMIT_MINUTES })}
    </Text>
  );
}
