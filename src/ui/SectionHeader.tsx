import { StyleSheet, View } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './tokens';

type SectionHeaderProps = {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
};

/** Includes the space above and below it. Place it in the same 16-point gutter as the cards. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text heading variant="secondary" weight="semibold" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Pressable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="secondary" weight="semibold" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    minHeight: 50,
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
  },
});
