import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { fontFamilies } from './fonts';
import { useTheme } from './theme';
import { typography, type ColorName, type FontWeight, type TextVariant } from './tokens';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Equal-width digits, for times and counters. */
  tabular?: boolean;
  heading?: boolean;
  ref?: Ref<NativeText>;
};

// The largest variants scale less than body text, so that one word still fits on a line.
const maxFontScales: Partial<Record<TextVariant, number>> = { display: 1.1, largeTitle: 1.3, title: 1.6 };

export function getTextStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const { weight: defaultWeight, ...metrics } = typography[variant];
  return { ...metrics, fontFamily: fontFamilies[weight ?? defaultWeight] };
}

/** A nested Text does not inherit `variant` or `color`: pass them again. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  tabular,
  heading,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[
        getTextStyle(variant, weight),
        { color: colors[color], textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
