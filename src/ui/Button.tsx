import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing, type ColorName } from './tokens';

// A compact button shares its line with other controls.
const MAX_COMPACT_LABEL_SCALE = 1.6;

const variants = {
  primary: { foreground: 'onAccent', background: 'accent' },
  soft: { foreground: 'accent', background: 'accentSoft' },
  neutral: { foreground: 'text', background: 'fill' },
  outline: { foreground: 'text', background: 'surface' },
  plain: { foreground: 'accent', background: null },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerSoft: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export type ButtonVariant = keyof typeof variants;

type ButtonProps = Omit<PressableProps, 'children' | 'feedback'> & {
  label: string;
  variant?: ButtonVariant;
  /** `regular` is 52 points high and fills its parent; `compact` is a pill as wide as its label. */
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Overrides the label and icon colour of `variant`. */
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  color,
  loading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background } = variants[variant];
  const foreground = color ?? variants[variant].foreground;
  const isCompact = size === 'compact';

  return (
    <Pressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...props}
      style={[styles.target, isCompact && styles.compactTarget, style]}
    >
      <View
        style={[
          styles.content,
          styles[size],
          background ? { backgroundColor: colors[background] } : styles.plain,
          variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        ]}
      >
        {loading ? (
          <Spinner color={foreground} />
        ) : (
          icon && <Icon icon={icon} size={isCompact ? 16 : 20} color={foreground} />
        )}
        <Text
          variant={isCompact ? 'secondary' : 'body'}
          weight="semibold"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={isCompact ? MAX_COMPACT_LABEL_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  compactTarget: { alignItems: 'flex-start', paddingVertical: spacing.xs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
  regular: {
    flexGrow: 1,
    minHeight: 52,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  plain: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
