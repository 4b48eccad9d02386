import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';

interface ProgressCardProps {
  title: string;
  detail?: string;
  /** From 0 to 1. */
  progress: number;
  cancelLabel: string;
  onCancel: () => void;
}

export function ProgressCard({ title, detail, progress, cancelLabel, onCancel }: ProgressCardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text tabular variant="secondary" weight="semibold" color="accent">
            {title}
          </Text>
          {detail ? (
            <Text variant="secondary" color="secondaryText">
              {detail}
            </Text>
          ) : null}
        </View>
        <ProgressBar progress={progress} label={title} />
      </View>
      <IconButton icon={X} size={32} iconSize={16} variant="filled" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  content: { flex: 1, gap: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
