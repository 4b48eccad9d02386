import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../state/services';
import { useFormatters } from '../../../state/useFormatters';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

export function TranscriptionProgressLine({ recordingId }: { recordingId: string }) {
  const { t } = useTranslation();
  const { formatPercent, formatTimeLeft } = useFormatters();
  const activeProgress = useAtomValue(useServices().transcription.progressAtom);
  const { fraction, remainingMs } =
    activeProgress?.recordingId === recordingId ? activeProgress : { fraction: 0, remainingMs: null };
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="secondary" weight="medium" color="accent" tabular>
          {t('recordings.status.runningPercent', { percent: formatPercent(fraction) })}
        </Text>
        {remainingMs !== null && (
          <Text variant="secondary" color="secondaryText">
            {formatTimeLeft(remainingMs)}
          </Text>
        )}
      </View>
      <ProgressBar progress={fraction} label={t('recordings.status.running')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
