import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entitlement } from '../../core/billing/entitlement';
import { FREE_DAILY_LIMITS, FREE_TRANSCRIPTION_LIMIT_MS } from '../../core/billing/limits';
import type { PaywallReason } from '../../state/routes';
import { useFormatters } from '../../state/useFormatters';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const LIMITS = { ...FREE_DAILY_LIMITS, transcriptionLength: FREE_TRANSCRIPTION_LIMIT_MS / 60_000 };

interface PaywallHeadingProps {
  entitlement: Entitlement;
  reason?: PaywallReason;
}

function useHeadingText({ entitlement: { tier, expiresAt, familyShared }, reason }: PaywallHeadingProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (tier === 'pro_permanent') {
    const message = t(familyShared ? 'paywall.permanent.familyMessage' : 'paywall.permanent.message');
    return { title: t(familyShared ? 'paywall.active.title' : 'paywall.permanent.title'), message };
  }
  if (tier === 'pro_timed' && expiresAt !== null) {
    return {
      title: t('paywall.active.title'),
      message: t('paywall.active.message', { date: formatDate(expiresAt) }),
    };
  }
  const message = reason
    ? t(`paywall.reasons.${reason}`, { limit: LIMITS[reason] })
    : t('paywall.reasons.none');
  return { title: t('paywall.title'), message };
}

/** Says why the paywall opened, or which kind of Pro is active. */
export function PaywallHeading(props: PaywallHeadingProps) {
  const { title, message } = useHeadingText(props);
  return (
    <View aria-live="polite" style={styles.heading}>
      <Text heading variant="largeTitle">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
