import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

const BAR_WIDTH = 3;
const BAR_PITCH = 5.5;

interface WaveformProps {
  /** Levels from 0 to 1. Empty while they are being computed, which draws a dotted line. */
  peaks: readonly number[];
  width: number;
  height: number;
  color: string;
}

/** Averages the peaks under each bar, because the maximum over a minute of speech is the same everywhere. */
function computeBarLevels(peaks: readonly number[], barCount: number): number[] {
  const levels = Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * peaks.length) / barCount));
    return peaks.slice(start, end).reduce((sum, peak) => sum + peak, 0) / (end - start);
  });
  const maxLevel = Math.max(...levels) || 1;
  return levels.map((level) => (level / maxLevel) ** 2);
}

export const Waveform = memo(function Waveform({ peaks, width, height, color }: WaveformProps) {
  const barCount = Math.max(2, Math.floor(width / BAR_PITCH));
  const path = computeBarLevels(peaks, barCount)
    .map((level, index) => {
      const x = BAR_WIDTH / 2 + (index * (width - BAR_WIDTH)) / (barCount - 1);
      const length = Math.max(0.5, level * (height - BAR_WIDTH));
      return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');

  return (
    <Svg width={width} height={height}>
      <Path d={path} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );
});
