import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, spacing } from './tokens';

type ScreenProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard, with 16 points of side padding. */
  footer?: ReactNode;
  /** `surface` is for long text: white in light mode, the normal background in dark mode. */
  background?: 'background' | 'surface';
  /** Scrolls the content, with 16 points of side padding. Without it the content has no padding. */
  scroll?: boolean;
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
  bottomInset = true,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [screenHeight, setScreenHeight] = useState(frame.height);
  const [footerHeight, setFooterHeight] = useState(0);

  const backgroundColor = background === 'surface' ? colors.readingBackground : colors.background;
  const paddingBottom = bottomInset ? insets.bottom : 0;
  const rootStyle = {
    backgroundColor,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom,
  };

  if (!scroll) {
    return (
      <View style={[styles.root, rootStyle]}>
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.column}>
          {header}
          <View style={[styles.root, contentStyle]}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </KeyboardAvoidingView>
      </View>
    );
  }

  // The keyboard covers the home indicator or the tab bar, so the footer moves up by that much less.
  const heightBelowFooter = bottomInset ? insets.bottom : frame.height - screenHeight;

  return (
    <View
      style={[styles.root, rootStyle]}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.column}>
        {header}
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          style={styles.root}
          contentContainerStyle={[styles.scrollContent, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
        {footer ? (
          <KeyboardStickyView offset={{ opened: heightBelowFooter }}>
            <View
              style={[styles.footer, { backgroundColor }]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
