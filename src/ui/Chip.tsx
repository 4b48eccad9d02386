import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing } from './tokens';

type ChipProps = Omit<PressableProps, 'children' | 'feedback'> & {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** `soft` has the selected look while the chip stays a button. */
  variant?: 'outline' | 'soft';
  /** When defined, the chip is a toggle with the role `checkbox`. */
  selected?: boolean;
};

export function Chip({
  label,
  icon,
  trailingIcon,
  variant = 'outline',
  selected,
  style,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const isTinted = selected || variant === 'soft';
  const iconColor = isTinted ? 'accent' : 'secondaryText';
  const colorStyle = isTinted
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, colorStyle]}>
        {icon && <Icon icon={icon} size={15} color={iconColor} />}
        <Text
          variant="secondary"
          weight="medium"
          color={isTinted ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={iconColor} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
