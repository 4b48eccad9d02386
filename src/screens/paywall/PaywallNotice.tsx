import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { Entitlement } from '../../core/billing/entitlement';
import { useFormatters } from '../../state/useFormatters';
import { Notice } from '../../ui/Notice';
import type { PurchaseFlow } from './usePurchaseFlow';

interface PaywallNoticeProps {
  entitlement: Entitlement;
  flow: PurchaseFlow;
  isOffering: boolean;
}

/** Shows the most pressing fact about the store or the last pass, if there is one. */
export function PaywallNotice({ entitlement: { tier, expiresAt }, flow, isOffering }: PaywallNoticeProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { lastResult } = flow;

  if (isOffering && flow.isStoreUnreachable) {
    const action = { label: t('common.retry'), onPress: flow.reloadOffers };
    return <Notice tone="warning" icon={WifiOff} message={t('failures.store_unreachable')} action={action} />;
  }
  if (lastResult === 'pending') {
    return (
      isOffering && (
        <Notice icon={Clock} title={t('paywall.pending.title')} message={t('paywall.pending.message')} />
      )
    );
  }
  if (lastResult !== null) {
    return (
      <Notice
        tone={lastResult === 'nothing_to_restore' ? 'neutral' : 'danger'}
        message={t(`failures.${lastResult}`)}
      />
    );
  }
  if (tier === 'free' && expiresAt !== null) {
    return <Notice tone="neutral" message={t('paywall.expired', { date: formatDate(expiresAt) })} />;
  }
  return null;
}
