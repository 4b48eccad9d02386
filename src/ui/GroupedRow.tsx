import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type PressableProps } from './Pressable';
import { RowActionsContext } from './RowActionsContext';
import { getRowCornerStyle, type RowPosition } from './rowPosition';
import { useTheme } from './theme';
import { spacing } from './tokens';

export type GroupedRowProps = RowPosition &
  Pick<
    PressableProps,
    | 'onPress'
    | 'onLongPress'
    | 'disabled'
    | 'role'
    | 'aria-label'
    | 'aria-checked'
    | 'accessibilityHint'
    | 'style'
  > & {
    /** A control at the trailing edge. It is a sibling of the pressable area, never nested in it. */
    accessory?: ReactNode;
    /** Full-width content under the row and outside the pressable area, such as a progress bar. */
    footer?: ReactNode;
    children: ReactNode;
  };

/** A row with custom content. Consecutive rows form one rounded card with inset separators. */
export function GroupedRow({
  isFirst,
  isLast,
  accessory,
  footer,
  style,
  children,
  ...pressableProps
}: GroupedRowProps) {
  const { colors } = useTheme();
  const { isSwiping, ...rowActions } = use(RowActionsContext);
  const contentStyle = [styles.content, accessory ? styles.contentBeforeAccessory : null, style];

  return (
    <View style={[getRowCornerStyle({ isFirst, isLast }), { backgroundColor: colors.surface }]}>
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
      <View style={styles.row}>
        {pressableProps.onPress ? (
          <Pressable
            feedback="highlight"
            {...rowActions}
            {...pressableProps}
            onPress={isSwiping ? undefined : pressableProps.onPress}
            style={contentStyle}
          >
            {children}
          </Pressable>
        ) : (
          <View
            accessible={rowActions.accessibilityActions !== undefined}
            {...rowActions}
            style={contentStyle}
          >
            {children}
          </View>
        )}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { height: 1, marginLeft: spacing.lg },
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeAccessory: { paddingRight: spacing.sm },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
