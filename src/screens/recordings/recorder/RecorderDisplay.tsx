import Bookmark from 'lucide-react-native/icons/bookmark';
import Circle from 'lucide-react-native/icons/circle';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecorderState } from '../../../core/recordings/recorder/recorderState';
import { formatTimestamp } from '../../../i18n/formatters';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { RenameRecordingSheet } from '../RenameRecordingSheet';
import { LevelMeter } from './LevelMeter';
import { RecorderNotices } from './RecorderNotices';

const PHASE_BADGES = {
  recording: { tone: 'danger', icon: Circle },
  paused: { tone: 'neutral', icon: Pause },
  interrupted: { tone: 'warning', icon: Pause },
} as const;

/** The phase, title, timer and levels of the recording in progress. */
export function RecorderDisplay({ state }: { state: RecorderState }) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { recordingId, title, phase, bookmarkCount } = state;
  const phaseLabel = t(`recordings.recorder.phase.${phase}`);
  useAnnouncement(phaseLabel);

  return (
    <View style={styles.display}>
      <View style={styles.heading}>
        <View style={styles.badges}>
          <Badge label={phaseLabel} iconFilled {...PHASE_BADGES[phase]} />
          {bookmarkCount > 0 && (
            <Badge
              label={t('recordings.recorder.bookmarkCount', { count: bookmarkCount })}
              tone="accent"
              icon={Bookmark}
              iconFilled
            />
          )}
        </View>
        <Pressable
          aria-label={t('recordings.recorder.renameLabel', { title })}
          onPress={() => setIsRenaming(true)}
          style={styles.titleButton}
        >
          <Text variant="title" align="center" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Icon icon={Pencil} size={16} color="secondaryText" />
        </Pressable>
      </View>
      <Text
        role="timer"
        variant="display"
        tabular
        maxFontSizeMultiplier={1}
        color={phase === 'recording' ? 'text' : 'secondaryText'}
      >
        {formatTimestamp(state.durationMs)}
      </Text>
      <LevelMeter isActive={phase === 'recording'} />
      <RecorderNotices state={state} />
      <RenameRecordingSheet
        recording={isRenaming ? { id: recordingId, title } : null}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  heading: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
});
