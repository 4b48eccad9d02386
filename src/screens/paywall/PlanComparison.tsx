import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_DAILY_LIMITS, FREE_TRANSCRIPTION_LIMIT_MS } from '../../core/billing/limits';
import { useFormatters } from '../../state/useFormatters';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

function ComparisonRow({ feature, limit }: { feature: string; limit: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      accessible
      role="group"
      aria-label={t('paywall.comparison.row', { feature, limit })}
      style={[styles.row, styles.featureRow, { borderColor: colors.border }]}
    >
      <Text variant="secondary" style={isNarrowScreen ? styles.featureLine : styles.feature}>
        {feature}
      </Text>
      <Text variant="secondary" color="secondaryText" style={styles.value}>
        {limit}
      </Text>
      <Text variant="secondary" weight="semibold" color="accent" style={styles.value}>
        {t('paywall.comparison.noLimit')}
      </Text>
    </View>
  );
}

export function PlanComparison() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {!isNarrowScreen && <View style={styles.feature} />}
        <Text variant="caption" color="secondaryText" style={styles.value}>
          {t('paywall.comparison.free')}
        </Text>
        <Text variant="caption" color="accent" style={styles.value}>
          {t('paywall.comparison.pro')}
        </Text>
      </View>
      <ComparisonRow
        feature={t('paywall.comparison.questions')}
        limit={t('paywall.comparison.perDay', { limit: FREE_DAILY_LIMITS.chatQuestions })}
      />
      <ComparisonRow
        feature={t('paywall.comparison.translations')}
        limit={t('paywall.comparison.perDay', { limit: FREE_DAILY_LIMITS.translations })}
      />
      <ComparisonRow
        feature={t('paywall.comparison.transcriptLength')}
        limit={formatDuration(FREE_TRANSCRIPTION_LIMIT_MS)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingRight: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  featureRow: { minHeight: MIN_TOUCH_SIZE, borderTopWidth: 1 },
  feature: { flex: 1.6 },
  featureLine: { width: '100%' },
  value: { flex: 1 },
});
