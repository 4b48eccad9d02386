import { useAtomValue, type Atom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTimestamp } from '../../../../i18n/formatters';
import { useBookmarkTimes, useWaveformPeaks } from '../../../../state/queries/workspace';
import { useServices } from '../../../../state/services';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/tokens';
import { MAX_PLAYER_FONT_SCALE } from './playerLayout';
import { Scrubber } from './Scrubber';

interface TimelineProps {
  recordingId: string;
  durationMs: number;
  positionMsAtom: Atom<number>;
  isCompact: boolean;
}

function TimeLabel({ text, isEmphasized }: { text: string; isEmphasized?: boolean }) {
  return (
    <Text
      aria-hidden
      tabular
      variant="caption"
      color={isEmphasized ? 'accent' : 'secondaryText'}
      maxFontSizeMultiplier={MAX_PLAYER_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

/** The only part of the player that renders on each position update. */
export function Timeline({ recordingId, durationMs, positionMsAtom, isCompact }: TimelineProps) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const playerPositionMs = useAtomValue(positionMsAtom);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const peaks = useWaveformPeaks(recordingId);
  const bookmarkTimesMs = useBookmarkTimes(recordingId);
  const positionMs = dragPositionMs ?? playerPositionMs;

  const scrubber = (
    <Scrubber
      positionMs={positionMs}
      durationMs={durationMs}
      peaks={peaks}
      bookmarkTimesMs={bookmarkTimesMs}
      onDrag={setDragPositionMs}
      onSeek={(targetMs) => void playback.seekTo(targetMs)}
    />
  );
  const elapsedLabel = (
    <TimeLabel text={formatTimestamp(positionMs)} isEmphasized={dragPositionMs !== null} />
  );

  if (isCompact) {
    return (
      <View style={styles.compact}>
        <View style={styles.compactScrubber}>{scrubber}</View>
        {elapsedLabel}
      </View>
    );
  }
  return (
    <View>
      {scrubber}
      <View style={styles.labels}>
        {elapsedLabel}
        <TimeLabel
          text={t('workspace.player.remaining', { time: formatTimestamp(durationMs - positionMs) })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  compact: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: spacing.xs },
  compactScrubber: { flex: 1 },
});
