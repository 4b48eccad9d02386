import { createContext, use } from 'react';

/** Translated text that the primitives show or announce themselves. */
export type UiLabels = Record<'back' | 'close' | 'cancel' | 'clear' | 'loading', string>;

export const UiLabelsContext = createContext<UiLabels | null>(null);

export function useUiLabels(): UiLabels {
  const labels = use(UiLabelsContext);
  if (!labels) throw new Error('useUiLabels must be called inside UiProvider');
  return labels;
}
