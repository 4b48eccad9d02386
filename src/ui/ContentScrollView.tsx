import { use, useEffect, type ComponentType, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { ScrollContainerContext } from './scrollContexts';
import { useTheme } from './theme';
import { useScrollOverflow } from './useScrollOverflow';

type ContentScrollViewProps = ScrollViewProps & {
  /** Replaces ScrollView, for example with one that follows the keyboard. */
  component?: ComponentType<ScrollViewProps>;
  /** Passed by an inverted FlatList, whose content starts at the bottom. */
  inverted?: boolean | null;
  ref?: Ref<ScrollView>;
};

/**
 * The vertical scroll view of a Screen or a Sheet. It draws a separator where the header or the footer
 * hides content, and adds the container's bottom inset to the `paddingBottom` of its content.
 */
export function ContentScrollView({ component: Component = ScrollView, ...props }: ContentScrollViewProps) {
  const { colors } = useTheme();
  const { bottomInset, hasFooter, onHeadingHiddenChange } = use(ScrollContainerContext);
  const { hasStartOverflow, hasEndOverflow, isHeadingHidden, handlers } = useScrollOverflow(props);
  const hasTopOverflow = props.inverted ? hasEndOverflow : hasStartOverflow;
  const hasBottomOverflow = props.inverted ? hasStartOverflow : hasEndOverflow;
  const hasStickyHeader = Boolean(props.stickyHeaderIndices?.length);
  const contentStyle = StyleSheet.flatten(props.contentContainerStyle);
  const paddingBottom = Number(contentStyle?.paddingBottom ?? 0) + bottomInset;
  const separatorStyle = [styles.separator, { backgroundColor: colors.border }];

  useEffect(() => {
    onHeadingHiddenChange?.(isHeadingHidden);
    return () => onHeadingHiddenChange?.(false);
  }, [isHeadingHidden, onHeadingHiddenChange]);

  return (
    <View style={styles.container}>
      <Component
        scrollEventThrottle={16}
        // With the default, the first tap only closes the keyboard, also in a Sheet that is rendered inside.
        keyboardShouldPersistTaps="handled"
        {...props}
        {...handlers}
        contentContainerStyle={[contentStyle, bottomInset > 0 && { paddingBottom }]}
      />
      {hasTopOverflow && !hasStickyHeader && <View style={[separatorStyle, styles.top]} />}
      {hasBottomOverflow && hasFooter && <View style={[separatorStyle, styles.bottom]} />}
    </View>
  );
}

/** The `renderScrollComponent` of a FlashList or a FlatList. */
export function renderContentScrollView(props: ScrollViewProps) {
  return <ContentScrollView {...props} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  separator: { position: 'absolute', left: 0, right: 0, height: 1 },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
