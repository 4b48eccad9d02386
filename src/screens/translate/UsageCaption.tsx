import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { QuotaLabel } from '../../components/QuotaLabel';
import { useServices } from '../../state/services';
import { Text } from '../../ui/Text';

const SEPARATOR = ' · ';

/** The free translations left today, and the accuracy notice. */
export function UsageCaption() {
  const { t } = useTranslation();
  const { tier } = useAtomValue(useServices().billing.entitlementAtom);
  return (
    <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.5}>
      <QuotaLabel kind="translations" />
      {tier === 'free' && SEPARATOR}
      {t('translate.accuracyNotice')}
    </Text>
  );
}
