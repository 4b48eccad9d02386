import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, radii, spacing } from './tokens';

const SLIDE_DISTANCE = 240;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

type SheetPanelProps = { visible: boolean; onDismiss: () => void; header: ReactNode; children: ReactNode };

/** The sliding surface of a Sheet. Dragging its handle or header down calls `onDismiss`. */
export function SheetPanel({ visible, onDismiss, header, children }: SheetPanelProps) {
  const { colors } = useTheme();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(visible ? 0 : offset.get() + SLIDE_DISTANCE, SLIDE_TIMING));
  }, [visible, offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => {
      offset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      // The panel returns unless the owner hides the sheet, which starts the exit animation.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY)
        scheduleOnRN(onDismiss);
    });

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[styles.panel, { backgroundColor: colors.surface }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.secondaryText }]} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    opacity: 0.35,
  },
});
