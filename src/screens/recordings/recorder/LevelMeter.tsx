import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LEVEL_HISTORY_LENGTH } from '../../../core/recordings/recorder/recorderState';
import { useServices } from '../../../state/services';
import { useTheme } from '../../../ui/theme';

const FULL_HEIGHT = 140;
/** Leaves room for a warning on a short phone. */
const COMPACT_HEIGHT = 56;
const MIN_FULL_WINDOW_HEIGHT = 740;
const BAR_WIDTH = 4;
const BAR_SPACING = 6.5;
/** The newest bar stops here. The dots after it stand for what is still to come. */
const HISTORY_FRACTION = 0.76;

/** One vertical line per level. With round caps, a level of zero is a dot. */
function drawBars(
  levels: readonly number[],
  firstSlotIndex: number,
  slotWidth: number,
  height: number,
): string {
  return levels
    .map((level, index) => {
      const length = Math.max(0.1, level * level * (height - BAR_WIDTH));
      return `M${(firstSlotIndex + index + 0.5) * slotWidth} ${(height - length) / 2}v${length}`;
    })
    .join('');
}

/** The recent input levels. Only this component renders at the polling rate. */
export function LevelMeter({ isActive }: { isActive: boolean }) {
  const { colors } = useTheme();
  const allLevels = useAtomValue(useServices().recordings.recorder.levelsAtom);
  const [width, setWidth] = useState(0);
  const height = useWindowDimensions().height < MIN_FULL_WINDOW_HEIGHT ? COMPACT_HEIGHT : FULL_HEIGHT;
  const slotCount = Math.max(2, Math.floor(width / BAR_SPACING));
  const levels = allLevels.slice(-Math.min(LEVEL_HISTORY_LENGTH, Math.floor(slotCount * HISTORY_FRACTION)));
  const emptyLevels = new Array<number>(slotCount - levels.length).fill(0);
  const stroke = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={styles.meter} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height}>
        <Path
          {...stroke}
          d={drawBars(levels, 0, width / slotCount, height)}
          stroke={isActive ? colors.danger : colors.secondaryText}
        />
        <Path
          {...stroke}
          d={drawBars(emptyLevels, levels.length, width / slotCount, height)}
          stroke={colors.border}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ meter: { alignSelf: 'stretch' } });
