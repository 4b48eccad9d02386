import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { radii, type ColorName } from './tokens';

type ProgressBarProps = {
  /** From 0 to 1. Values outside that range are clamped, and NaN counts as 0. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ progress, label, color = 'accent', style }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, progress || 0)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.fill }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radii.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.pill },
});
