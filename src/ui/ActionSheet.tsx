import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { IconTile } from './IconTile';
import { Sheet, type SheetProps } from './Sheet';
import { SheetRow } from './SheetRow';
import { spacing, type Tone } from './tokens';
import { useSheetAction } from './useSheetAction';

export type SheetAction = {
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  destructive?: boolean;
  disabled?: boolean;
  /** Runs after `onClose`, once the sheet has left the screen. */
  onPress: () => void;
};

type ActionSheetProps = Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'message'> & {
  actions: readonly SheetAction[];
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { closeThenRun, runPendingAction } = useSheetAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onClosed={runPendingAction}>
      <View style={styles.rows}>
        {actions.map(({ icon, tone = 'neutral', destructive, onPress, ...rowProps }) => (
          <SheetRow
            key={rowProps.label}
            {...rowProps}
            color={destructive ? 'danger' : 'text'}
            leading={<IconTile icon={icon} tone={destructive ? 'danger' : tone} />}
            onPress={() => closeThenRun(onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.xl } });
