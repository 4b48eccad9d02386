import { useAtomValue } from 'jotai';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FREE_DAILY_LIMITS } from '../../core/billing/limits';
import { useAppNavigation } from '../../state/routes';
import { useServices } from '../../state/services';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';

/** Renders nothing while questions are left. */
export function LastQuestionNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { billing } = useServices();
  const { tier } = useAtomValue(billing.entitlementAtom);
  const { chatQuestions } = useAtomValue(billing.usageAtom);
  const limit = FREE_DAILY_LIMITS.chatQuestions;
  if (tier !== 'free' || chatQuestions < limit) return null;

  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={t('chat.quota.title')}
      message={t('chat.quota.message', { limit })}
      action={{
        label: t('chat.quota.action'),
        onPress: () => navigation.navigate('Paywall', { reason: 'chatQuestions' }),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.xl, marginBottom: spacing.sm } });
