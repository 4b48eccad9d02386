import type { Ref } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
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

/** Larger text gets more lines, so that it is truncated at about the same word. One line stays one line. */
function scaleLineCount(lineCount: number | undefined, variant: TextVariant): number | undefined {
  if (lineCount === undefined || lineCount === 1 || variant in maxFontScales) return lineCount;
  return Math.max(lineCount, Math.round(lineCount * PixelRatio.getFontScale()));
}

/** A nested Text does not inherit `variant` or `color`: pass them again. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  tabular,
  heading,
  numberOfLines,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      // Breaks Korean lines between words, not between syllables.
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScales[variant]}
      numberOfLines={scaleLineCount(numberOfLines, variant)}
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
