import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing, tones, type Tone } from './tokens';

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon; iconFilled?: boolean };

/** A non-interactive status label. It is as wide as its content, in a row or in a column. */
export function Badge({ label, tone = 'neutral', icon, iconFilled }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={12} strokeWidth={2.5} color={foreground} filled={iconFilled} />}
        <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
