import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from './theme';

export type PressableProps = Omit<NativePressableProps, 'style'> & {
  /** `opacity` suits buttons and cards; `highlight` suits rows. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: role `button` by default, with pressed and disabled feedback. */
export function Pressable({ feedback = 'opacity', role = 'button', style, ...props }: PressableProps) {
  const { colors } = useTheme();
  const pressedStyle = feedback === 'opacity' ? styles.pressed : { backgroundColor: colors.fill };
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <NativePressable
      role={role}
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
