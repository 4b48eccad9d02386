import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecordingSummary } from '../../../core/recordings/listRecordings';
import { useAppNavigation } from '../../../state/routes';
import { GroupedRow } from '../../../ui/GroupedRow';
import type { RowPosition } from '../../../ui/rowPosition';
import { SwipeableRow } from '../../../ui/SwipeableRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { RecordingHeading } from './RecordingHeading';
import { RecordingStatusLine } from './RecordingStatusLine';
import { TranscriptionProgressLine } from './TranscriptionProgressLine';

interface RecordingRowProps extends RowPosition {
  recording: RecordingSummary;
  onOpenMenu: (recording: RecordingSummary) => void;
  onDelete: (recording: RecordingSummary) => void;
}

export const RecordingRow = memo(function RecordingRow({
  recording,
  onOpenMenu,
  onDelete,
  ...position
}: RecordingRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SwipeableRow {...position} deleteLabel={t('common.delete')} onDelete={() => onDelete(recording)}>
      <GroupedRow
        {...position}
        style={styles.row}
        onPress={() => navigation.navigate('Workspace', { recordingId: recording.id })}
        onLongPress={() => onOpenMenu(recording)}
      >
        <RecordingHeading title={recording.title} durationMs={recording.durationMs} />
        {recording.transcriptStatus === 'done' && recording.previewText !== null && (
          <Text variant="secondary" color="secondaryText" numberOfLines={2}>
            {recording.previewText}
          </Text>
        )}
        {recording.transcriptStatus === 'running' ? (
          <TranscriptionProgressLine recordingId={recording.id} />
        ) : (
          <RecordingStatusLine recording={recording} />
        )}
      </GroupedRow>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: 14 } });
