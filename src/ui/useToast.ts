import { createContext, use } from 'react';

export type ToastOptions = {
  message: string;
  tone?: 'neutral' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
};

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast`, whose identity is stable. A new toast replaces the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside UiProvider');
  return showToast;
}
