import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing, type Tone } from './tokens';
import { useIsLandscapePhone } from './useIsLandscapePhone';

type Tile = Omit<IconTileProps, 'size'>;

type EmptyStateProps = {
  icon?: LucideIcon;
  tone?: Tone;
  /** Left, centre and right tiles, as an alternative to `icon`. For the `background` colour only. */
  tiles?: readonly [Tile, Tile, Tile];
  title: string;
  message?: string;
  /** Buttons, stacked at full width. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** An empty or error state, centred in the free space. Put it in a scrolling parent for large text. */
export function EmptyState({ icon, tone, tiles, title, message, actions, style }: EmptyStateProps) {
  const { colors } = useTheme();
  const hasIllustration = !useIsLandscapePhone();
  return (
    <View style={[styles.container, !hasIllustration && styles.compact, style]}>
      {hasIllustration && (
        <View style={styles.illustration}>
          {icon && <IconTile icon={icon} tone={tone} size={72} />}
          {tiles && (
            <>
              <View style={styles.leftTile}>
                <IconTile {...tiles[0]} size={64} />
              </View>
              <View style={[styles.centerTile, { backgroundColor: colors.background }]}>
                <IconTile {...tiles[1]} size={80} />
              </View>
              <View style={styles.rightTile}>
                <IconTile {...tiles[2]} size={64} />
              </View>
            </>
          )}
        </View>
      )}
      <Text heading variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  compact: { maxWidth: 480, paddingVertical: spacing.sm },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
  },
  leftTile: { transform: [{ translateY: 7 }, { rotate: '-10deg' }] },
  centerTile: { zIndex: 1, marginHorizontal: -9, padding: 3, borderRadius: radii.card },
  rightTile: { transform: [{ translateY: 7 }, { rotate: '10deg' }] },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
