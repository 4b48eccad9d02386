/** The colour scheme of the views that the system draws: keyboards, pickers and system bars. */
export interface SystemAppearance {
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}
