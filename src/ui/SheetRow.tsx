import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { spacing, type ColorName } from './tokens';

type SheetRowProps = Pick<PressableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked'> & {
  label: string;
  description?: string;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** An edge-to-edge row in a sheet. Its accessible name is `label`. */
export function SheetRow({ label, description, color, leading, trailing, ...props }: SheetRowProps) {
  return (
    <Pressable
      feedback="highlight"
      aria-label={label}
      accessibilityHint={description}
      {...props}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text weight="medium" color={color} align="left">
          {label}
        </Text>
        {description ? (
          <Text variant="secondary" color="secondaryText" align="left">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
