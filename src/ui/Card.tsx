import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from './Pressable';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

type CardProps = Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-label' | 'aria-checked' | 'style'
> & {
  /** `outline` is for screens with the `surface` background. */
  variant?: 'surface' | 'outline' | 'accent';
  children: ReactNode;
};

/** With `onPress` the card is one control, so it must not contain another. */
export function Card({ variant = 'surface', style, onPress, onLongPress, ...props }: CardProps) {
  const { colors } = useTheme();
  const variantStyles = {
    surface: { backgroundColor: colors.surface },
    outline: { borderWidth: 1, borderColor: colors.border },
    accent: { backgroundColor: colors.accentSoft },
  };
  const cardStyle = [styles.card, variantStyles[variant], style];

  if (!onPress) return <View {...props} style={cardStyle} />;
  return <Pressable {...props} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />;
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, borderRadius: radii.card } });
