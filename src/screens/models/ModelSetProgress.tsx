import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDownloadActive, type ModelSetState } from '../../core/models/modelSetState';
import { useFormatters } from '../../state/useFormatters';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** The width of a row's icon tile and the gap after it. */
const TITLE_INSET = 40 + spacing.md;

export function ModelSetProgress({ set }: { set: ModelSetState }) {
  const { t } = useTranslation();
  const { formatBytes, formatTimeLeft } = useFormatters();

  return (
    <View style={styles.progress}>
      <ProgressBar
        progress={set.storedBytes / set.sizeBytes}
        label={t('models.progressLabel', { name: t(`models.sets.${set.id}.name`) })}
        color={isDownloadActive(set) ? 'accent' : 'secondaryText'}
      />
      <View style={styles.captions}>
        <Text variant="caption" color="secondaryText" tabular>
          {t('models.progress', { stored: formatBytes(set.storedBytes), total: formatBytes(set.sizeBytes) })}
        </Text>
        <Text variant="caption" color="secondaryText" tabular>
          {set.remainingMs === null
            ? t(`models.status.${set.phase ?? 'paused'}`)
            : formatTimeLeft(set.remainingMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginLeft: TITLE_INSET },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
