import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from './tokens';

type ListGroupProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Rounds a short, static run of rows, which then need no `isFirst` or `isLast`. */
export function ListGroup({ style, children }: ListGroupProps) {
  return (
    <View style={[styles.group, style]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card, overflow: 'hidden' },
  // Clips the first row's separator.
  rows: { marginTop: -1 },
});
