import { StyleSheet, View } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { useUiLabels } from './labels';
import { Sheet, type SheetProps } from './Sheet';
import { spacing } from './tokens';
import { useSheetAction } from './useSheetAction';

type ConfirmAction = {
  label: string;
  destructive?: boolean;
  /** Runs after `onClose`, once the sheet has left the screen. */
  onPress: () => void;
};

type ConfirmSheetProps = Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'message' | 'children'> & {
  /** The first action is the prominent one. */
  actions: readonly ConfirmAction[];
  cancelLabel?: string;
};

function getButtonVariant({ destructive }: ConfirmAction, index: number): ButtonVariant {
  if (index === 0) return destructive ? 'danger' : 'primary';
  return destructive ? 'dangerSoft' : 'soft';
}

/** `onClose` is called for a cancellation and also before every action. */
export function ConfirmSheet({ actions, cancelLabel, children, ...sheetProps }: ConfirmSheetProps) {
  const labels = useUiLabels();
  const { closeThenRun, runPendingAction } = useSheetAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onClosed={runPendingAction}>
      {children}
      <View style={styles.buttons}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            label={action.label}
            variant={getButtonVariant(action, index)}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
        <Button label={cancelLabel ?? labels.cancel} variant="neutral" onPress={() => sheetProps.onClose()} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, paddingTop: spacing.xs } });
