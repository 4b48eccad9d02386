import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { RowActionsContext } from './RowActionsContext';
import { getRowCornerStyle, type RowPosition } from './rowPosition';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 88;

type SwipeableRowProps = RowPosition & {
  deleteLabel: string;
  /** Called by a swipe to the left or by the accessibility action. It should ask for confirmation. */
  onDelete: () => void;
  enabled?: boolean;
  /** A ListRow or GroupedRow with the same `isFirst` and `isLast`. */
  children: ReactNode;
};

/** The row never stays open, so a recycled list cell keeps no swipe state. */
export function SwipeableRow({
  deleteLabel,
  onDelete,
  enabled = true,
  children,
  ...position
}: SwipeableRowProps) {
  const { colors } = useTheme();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const rowActions = enabled
    ? {
        isSwiping,
        accessibilityActions: [{ name: 'delete', label: deleteLabel }],
        onAccessibilityAction: () => onDelete(),
      }
    : {};

  // Only a leftward movement activates it, which leaves scrolling and the iOS back swipe alone.
  const swipeGesture = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate((event) => {
      offset.set(Math.min(0, event.translationX));
    })
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offset.set(
        withTiming(0, { duration: 200 }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={getRowCornerStyle(position)}>
        {isSwiping && (
          <View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.underlay, { backgroundColor: colors.danger }]}
          >
            <View style={styles.action}>
              <Icon icon={Trash} color="onDanger" />
              <Text variant="caption" weight="semibold" color="onDanger">
                {deleteLabel}
              </Text>
            </View>
          </View>
        )}
        <Animated.View style={[{ backgroundColor: colors.surface }, slideStyle]}>
          <RowActionsContext value={rowActions}>{children}</RowActionsContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  underlay: { alignItems: 'flex-end', justifyContent: 'center' },
  action: { minWidth: DELETE_DISTANCE, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
});
