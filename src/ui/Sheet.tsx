import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentScrollView } from './ContentScrollView';
import { IsCoveredContext } from './coveredContext';
import { useUiLabels } from './labels';
import { ScrollContainerContext } from './scrollContexts';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, spacing } from './tokens';

export type SheetProps = {
  /** Keep the sheet mounted and toggle this, so that the dismissal can finish. */
  visible: boolean;
  /** Asks the owner to set `visible` to false. */
  onClose: () => void;
  /** Called once the sheet has left the screen. See useSheetAction. */
  onClosed?: () => void;
  title: string;
  message?: string;
  /** False disables the backdrop, the drag and Android's back button. */
  dismissible?: boolean;
  /** False when `children` brings its own ContentScrollView; the content then has no padding. */
  scroll?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** The system draws the newest modal on top, so a sheet does not open while the screens are covered. */
function useIsPresented(isRequested: boolean): boolean {
  const isCovered = use(IsCoveredContext);
  const [wasPresented, setWasPresented] = useState(false);
  const isPresented = isRequested && (wasPresented || !isCovered);
  if (isPresented !== wasPresented) setWasPresented(isPresented);
  return isPresented;
}

export function Sheet(props: SheetProps) {
  const { onClose, onClosed, dismissible = true, scroll = true } = props;
  const visible = useIsPresented(props.visible);
  const { colors } = useTheme();
  const labels = useUiLabels();
  const insets = useSafeAreaInsets();

  // Owners clear their state on close; the last visible content stays during the exit animation.
  const [lastVisibleProps, setLastVisibleProps] = useState(props);
  if (visible && lastVisibleProps !== props) setLastVisibleProps(props);
  const { title, message, footer, children } = lastVisibleProps;
  const bottomInset = insets.bottom + spacing.md;
  const scrollContainer = { bottomInset: footer ? 0 : bottomInset, hasFooter: Boolean(footer) };

  function requestDismissal(): void {
    if (dismissible) onClose();
  }

  const header = (
    <View style={styles.header}>
      <Text heading variant="title" numberOfLines={3}>
        {title}
      </Text>
    </View>
  );
  const description = message ? (
    <Text color="secondaryText" style={[styles.message, !scroll && styles.gutter]}>
      {message}
    </Text>
  ) : null;

  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestDismissal}
    >
      <UnmountListener onUnmount={onClosed} />
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.root}>
          <Pressable
            role="button"
            aria-label={labels.close}
            disabled={!dismissible}
            onPress={requestDismissal}
            style={[styles.backdrop, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
          />
          <SheetPanel visible={visible} onDismiss={requestDismissal} header={header}>
            <ScrollContainerContext value={scrollContainer}>
              {scroll ? (
                <ContentScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                  {description}
                  {children}
                </ContentScrollView>
              ) : (
                <>
                  {description}
                  {children}
                </>
              )}
            </ScrollContainerContext>
            {footer ? <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View> : null}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Modal unmounts its children when it has left the screen: on iOS at the native `onDismiss` event,
 * and on Android, which has no such event, as soon as it is hidden.
 */
function UnmountListener({ onUnmount }: { onUnmount?: () => void }) {
  const notifyUnmount = useEffectEvent(() => onUnmount?.());
  useEffect(() => () => notifyUnmount(), []);
  return null;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  message: { paddingBottom: spacing.xs },
  gutter: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
