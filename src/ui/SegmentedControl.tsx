import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from './tokens';

// Up to three labels share the width.
const MAX_LABEL_SCALE = 1.4;

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

/** Each segment has the role `tab`. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.control, style]}>
      <View style={[styles.track, { backgroundColor: colors.fill }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surface, boxShadow: shadows.control },
              ]}
            >
              <Text
                variant="secondary"
                weight="semibold"
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                color={isSelected ? 'text' : 'secondaryText'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  // The track is 38 points high inside the 44-point touch targets.
  track: { position: 'absolute', top: 3, bottom: 3, left: 0, right: 0, borderRadius: radii.tile },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 9 },
});
