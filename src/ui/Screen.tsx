import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentScrollView } from './ContentScrollView';
import { IsHeadingHiddenContext, ScrollContainerContext } from './scrollContexts';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, spacing } from './tokens';
import { useIsLandscapePhone } from './useIsLandscapePhone';

const SIDE_FOOTER_WIDTH = 320;

type ScreenProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, or beside it on a phone in landscape. It has 16 points of side padding. */
  footer?: ReactNode;
  /** `surface` is for long text: white in light mode, the normal background in dark mode. */
  background?: 'background' | 'surface';
  /** Scrolls the content, with 16 points of side padding. Without it the content has no padding. */
  scroll?: boolean;
  /** The content brings its own ContentScrollView, which extends under the home indicator. */
  list?: boolean;
  /** False on tab screens, and where the screen's own bottom bar extends under the home indicator. */
  bottomInset?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Applies the safe areas and the maximum content width, and keeps the content above the keyboard. */
export function Screen({
  header,
  footer,
  background = 'background',
  scroll,
  list,
  bottomInset = true,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);

  const hasFooter = Boolean(footer);
  const isFooterBeside = useIsLandscapePhone() && hasFooter;
  const insetHeight = bottomInset ? insets.bottom : 0;
  const contentInset = (scroll || list) && !hasFooter ? insetHeight : 0;
  const scrollContainer = useMemo(
    () => ({
      bottomInset: contentInset,
      hasFooter: hasFooter && !isFooterBeside,
      onHeadingHiddenChange: setIsHeadingHidden,
    }),
    [contentInset, hasFooter, isFooterBeside],
  );
  const rootStyle = {
    backgroundColor: background === 'surface' ? colors.readingBackground : colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insetHeight - contentInset,
  };

  return (
    <View style={[styles.root, rootStyle]}>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={[styles.column, isFooterBeside && styles.twoColumns]}
      >
        <View style={styles.root}>
          <IsHeadingHiddenContext value={isHeadingHidden}>{header}</IsHeadingHiddenContext>
          <ScrollContainerContext value={scrollContainer}>
            {scroll ? (
              <ContentScrollView contentContainerStyle={[styles.scrollContent, contentStyle]}>
                {children}
              </ContentScrollView>
            ) : (
              <View style={[styles.root, contentStyle]}>{children}</View>
            )}
          </ScrollContainerContext>
        </View>
        {hasFooter && <View style={[styles.footer, isFooterBeside && styles.sideFooter]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  twoColumns: { flexDirection: 'row', maxWidth: MAX_CONTENT_WIDTH + SIDE_FOOTER_WIDTH },
  sideFooter: { justifyContent: 'flex-end', width: SIDE_FOOTER_WIDTH },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
