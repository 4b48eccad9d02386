import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceStorage } from '../../state/queries/models';
import { useFormatters } from '../../state/useFormatters';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const BAR_HEIGHT = 10;

export function StorageCard({ modelBytes }: { modelBytes: number }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { colors } = useTheme();
  const { data: storage, isError, refetch } = useDeviceStorage();

  if (!storage && isError) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <Notice tone="warning" message={t('common.loadError.title')} action={action} />;
  }
  if (!storage) {
    return (
      <Card style={styles.card}>
        <Skeleton height={BAR_HEIGHT} />
        <Skeleton height={20} width="40%" />
      </Card>
    );
  }

  const { freeBytes, totalBytes } = storage;
  const getWidth = (sizeBytes: number) => `${(100 * Math.max(0, sizeBytes)) / totalBytes}%` as const;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.fill }]}>
        <View
          style={[
            styles.otherSegment,
            { width: getWidth(totalBytes - freeBytes - modelBytes), backgroundColor: colors.secondaryText },
          ]}
        />
        {modelBytes > 0 && (
          <View
            style={[styles.modelSegment, { width: getWidth(modelBytes), backgroundColor: colors.accent }]}
          />
        )}
      </View>
      <View style={styles.captions}>
        <Text variant="secondary" color="secondaryText" tabular>
          {t('models.storage.models', { size: formatBytes(modelBytes) })}
        </Text>
        <Text variant="secondary" weight="semibold" tabular>
          {t('models.storage.free', { size: formatBytes(freeBytes) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  bar: { flexDirection: 'row', gap: 2, height: BAR_HEIGHT, borderRadius: radii.pill, overflow: 'hidden' },
  otherSegment: { flexShrink: 1, opacity: 0.4 },
  modelSegment: { minWidth: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
