import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from './tokens';

type LargeTitleHeaderProps = { title: string; actions?: ReactNode };

/** The header of a tab screen. `actions` are IconButtons of the `filled` or `accent` variant. */
export function LargeTitleHeader({ title, actions }: LargeTitleHeaderProps) {
  return (
    <View style={styles.header}>
      <Text heading variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingLeft: spacing.xl,
    paddingRight: 18,
  },
  title: { flex: 1 },
});
