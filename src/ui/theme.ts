import { createContext, use } from 'react';
import { colorsByScheme, type Colors, type ColorScheme } from './tokens';

type Theme = { scheme: ColorScheme; colors: Colors };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}
