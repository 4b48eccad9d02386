import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

type IconProps = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  filled?: boolean;
};

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 20, color = 'text', strokeWidth = 2, filled }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={filled ? colors[color] : 'none'}
      />
    </View>
  );
}
