import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { FREE_DAILY_LIMITS, type QuotaKind } from '../core/billing/limits';
import { useServices } from '../state/services';
import { Text } from '../ui/Text';

/** Shows the free uses left today. Renders nothing while Pro is active. */
export function QuotaLabel({ kind }: { kind: QuotaKind }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { tier } = useAtomValue(billing.entitlementAtom);
  const usage = useAtomValue(billing.usageAtom);
  if (tier !== 'free') return null;

  const limit = FREE_DAILY_LIMITS[kind];
  const remaining = Math.max(0, limit - usage[kind]);
  return (
    <Text variant="caption" color={remaining === 0 ? 'warning' : 'secondaryText'} align="center" tabular>
      {t('paywall.quotaLeft', { remaining, limit })}
    </Text>
  );
}
