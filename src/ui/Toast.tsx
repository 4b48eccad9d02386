import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { announce } from './announce';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { ColorSchemeContext } from './theme';
import { colorsByScheme, MAX_CONTENT_WIDTH, radii, shadows, spacing } from './tokens';
import type { ToastOptions } from './useToast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const HEADER_HEIGHT = 56;

type ToastProps = { toast: ToastOptions; onHide: () => void };

/** Appears under the header, clear of the back button, the footer and the keyboard. Dark in both schemes. */
export function Toast({ toast, onHide }: ToastProps) {
  const { message, tone, action } = toast;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    announce(toast.message);
    const durationMs = toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  const content = (
    <ColorSchemeContext value="dark">
      <Animated.View
        entering={FadeInUp.duration(180)}
        style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}
      >
        <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.toast, !action && styles.inert]}>
          {tone === 'success' && <Icon icon={CircleCheck} color="accent" />}
          {tone === 'danger' && <Icon icon={CircleAlert} color="danger" />}
          <Text variant="secondary" weight="medium" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              variant="plain"
              size="compact"
              label={action.label}
              onPress={() => {
                onHide();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </ColorSchemeContext>
  );

  // On iOS, modal screens and sheets are presented above the root view.
  if (Platform.OS !== 'ios') return content;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{content}</FullWindowOverlay>;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colorsByScheme.dark.fill,
    borderWidth: 1,
    borderColor: `${colorsByScheme.dark.secondaryText}40`,
    boxShadow: shadows.floating,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.lg },
});
