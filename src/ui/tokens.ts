import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { badge: 8, tile: 12, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

const lightColors = {
  background: '#F4F6F7',
  /** Background of screens that show long text: white in light mode, `background` in dark mode. */
  readingBackground: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#E8ECEE',
  border: '#E0E5E8',
  text: '#11181C',
  secondaryText: '#566169',
  accent: '#08705F',
  onAccent: '#FFFFFF',
  accentSoft: '#E1F2ED',
  danger: '#CE2C31',
  onDanger: '#FFFFFF',
  dangerSoft: '#FDEBEC',
  warning: '#8A5300',
  warningSoft: '#FFF3D9',
  info: '#2458C5',
  infoSoft: '#E6EEFD',
  violet: '#6E45C4',
  violetSoft: '#F0EAFC',
  highlight: '#FFEDA8',
  backdrop: '#0D111373',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0D1113',
  readingBackground: '#0D1113',
  surface: '#181E21',
  fill: '#252D31',
  border: '#283136',
  text: '#EDF1F2',
  secondaryText: '#9BA8AF',
  accent: '#4FD1B5',
  onAccent: '#04211B',
  accentSoft: '#12332D',
  danger: '#FF7478',
  onDanger: '#0D1113',
  dangerSoft: '#3A1A1C',
  warning: '#F5C266',
  warningSoft: '#35290F',
  info: '#8FB4FF',
  infoSoft: '#172645',
  violet: '#BFA4FA',
  violetSoft: '#2A2045',
  highlight: '#574709',
  backdrop: '#000000A6',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Foreground and background pairs for badges, tiles and notices. */
export const tones = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  violet: { foreground: 'violet', background: 'violetSoft' },
  solid: { foreground: 'onAccent', background: 'accent' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** Values for the `boxShadow` style. */
export const shadows = {
  control: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.08)',
} as const;

export type FontWeight = 'light' | 'regular' | 'medium' | 'semibold' | 'bold';

type TypeStyle = Pick<TextStyle, 'fontSize' | 'lineHeight' | 'letterSpacing'> & { weight: FontWeight };

export const typography = {
  display: { fontSize: 68, lineHeight: 80, letterSpacing: -1, weight: 'light' },
  largeTitle: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'bold' },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, weight: 'semibold' },
  reading: { fontSize: 17, lineHeight: 27, letterSpacing: -0.1, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.18, weight: 'regular' },
  secondary: { fontSize: 14, lineHeight: 20, letterSpacing: -0.09, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
