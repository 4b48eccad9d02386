import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from './ListRow';
import type { RowPosition } from './rowPosition';
import { useTheme } from './theme';
import { radii, shadows } from './tokens';

const THUMB_TRAVEL = 20;

type SwitchRowProps = RowPosition & {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.fill }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onAccent : colors.secondaryText },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, boxShadow: shadows.control },
});
