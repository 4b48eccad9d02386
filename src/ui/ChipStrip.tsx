import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from './tokens';

type ChipStripProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** One row of chips that scrolls sideways, with 20 points of side padding. */
export function ChipStrip({ style, contentContainerStyle, children }: ChipStripProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={[styles.chips, contentContainerStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
