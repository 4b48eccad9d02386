import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampPosition, SKIP_INTERVAL_MS } from '../../../../core/playback/playbackState';
import { formatTimestamp } from '../../../../i18n/formatters';
import { Icon } from '../../../../ui/Icon';
import { useTheme } from '../../../../ui/theme';
import { MIN_TOUCH_SIZE } from '../../../../ui/tokens';
import { Waveform } from './Waveform';

const WAVEFORM_HEIGHT = 28;
const BOOKMARK_SIZE = 11;
const DRAG_THRESHOLD = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  peaks: readonly number[];
  bookmarkTimesMs: readonly number[];
  /** Receives the position under the finger, and null when the drag ends. */
  onDrag: (positionMs: number | null) => void;
  onSeek: (positionMs: number) => void;
}

export function Scrubber({ positionMs, durationMs, peaks, bookmarkTimesMs, onDrag, onSeek }: ScrubberProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const getTimeMs = (x: number) => clampPosition((x / Math.max(width, 1)) * durationMs, durationMs);
  const getX = (timeMs: number) => Math.min(timeMs / Math.max(durationMs, 1), 1) * width;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => onDrag(getTimeMs(event.x)))
    .onEnd((event, isCompleted) => {
      if (isCompleted) onSeek(getTimeMs(event.x));
      onDrag(null);
    });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) => onSeek(getTimeMs(event.x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        role="slider"
        aria-label={t('workspace.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={t('workspace.player.positionValue', {
          position: formatTimestamp(positionMs),
          duration: formatTimestamp(durationMs),
        })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionMs + (nativeEvent.actionName === 'increment' ? SKIP_INTERVAL_MS : -SKIP_INTERVAL_MS))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <View style={[styles.layer, styles.unplayed]}>
          <Waveform peaks={peaks} width={width} height={WAVEFORM_HEIGHT} color={colors.secondaryText} />
        </View>
        <View style={[styles.layer, { width: getX(positionMs) }]}>
          <Waveform peaks={peaks} width={width} height={WAVEFORM_HEIGHT} color={colors.accent} />
        </View>
        <View style={[styles.playhead, { left: getX(positionMs) - 1, backgroundColor: colors.accent }]} />
        {bookmarkTimesMs.map((timeMs, index) => (
          <View key={index} style={[styles.bookmark, { left: getX(timeMs) - BOOKMARK_SIZE / 2 }]}>
            <Icon icon={Bookmark} size={BOOKMARK_SIZE} color="warning" filled />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { height: MIN_TOUCH_SIZE, pointerEvents: 'box-only' },
  layer: { position: 'absolute', top: 10, left: 0, overflow: 'hidden' },
  unplayed: { opacity: 0.3 },
  playhead: { position: 'absolute', top: 6, bottom: 2, width: 2, borderRadius: 1 },
  bookmark: { position: 'absolute', top: -1 },
});
