import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { RowActionsContext } from './RowActionsContext';
import { getRowCornerStyle, type RowPosition } from './rowPosition';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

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
  const swipeableRef = useRef<SwipeableMethods>(null);
  const rowActions = enabled
    ? { accessibilityActions: [{ name: 'delete', label: deleteLabel }], onAccessibilityAction: onDelete }
    : {};

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={enabled}
      overshootRight={false}
      rightThreshold={64}
      containerStyle={getRowCornerStyle(position)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
          <Icon icon={Trash} color="onDanger" />
          <Text variant="caption" weight="semibold" color="onDanger">
            {deleteLabel}
          </Text>
        </View>
      )}
    >
      <RowActionsContext value={rowActions}>{children}</RowActionsContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
