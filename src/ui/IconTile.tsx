import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './theme';
import { radii, tones, type Tone } from './tokens';

export type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const borderRadius = size > 48 ? radii.button : radii.tile;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
