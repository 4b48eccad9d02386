import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, type ColorName } from './tokens';

const variants = {
  plain: { foreground: 'text', background: null },
  filled: { foreground: 'text', background: 'fill' },
  soft: { foreground: 'accent', background: 'accentSoft' },
  accent: { foreground: 'onAccent', background: 'accent' },
  danger: { foreground: 'onDanger', background: 'danger' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

type IconButtonProps = Omit<PressableProps, 'children' | 'feedback'> & {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof variants;
  /** Diameter of the circle. The touch target is never under 44 points. */
  size?: number;
  iconSize?: number;
  /** Fills the glyph, as for play, pause and stop. */
  iconFilled?: boolean;
  /** Overrides the icon colour of `variant`. */
  color?: ColorName;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 40,
  iconSize,
  iconFilled,
  color,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = variants[variant];
  const defaultIconSize = variant === 'filled' || variant === 'soft' ? 20 : 22;

  return (
    <Pressable aria-label={label} {...props} style={[styles.target, style]}>
      <View
        style={[
          styles.circle,
          { width: size, height: size },
          background && { backgroundColor: colors[background] },
        ]}
      >
        <Icon
          icon={icon}
          size={iconSize ?? defaultIconSize}
          color={color ?? foreground}
          filled={iconFilled}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
