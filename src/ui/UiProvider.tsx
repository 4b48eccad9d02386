import { useCallback, useState, type ReactNode } from 'react';
import { UiLabelsContext, type UiLabels } from './labels';
import { ColorSchemeContext } from './theme';
import { Toast } from './Toast';
import type { ColorScheme } from './tokens';
import { ToastContext, type ToastOptions } from './useToast';

type UiProviderProps = { scheme: ColorScheme; labels: UiLabels; children: ReactNode };

/** Must be inside GestureHandlerRootView, SafeAreaProvider and KeyboardProvider. */
export function UiProvider({ scheme, labels, children }: UiProviderProps) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  return (
    <ColorSchemeContext value={scheme}>
      <UiLabelsContext value={labels}>
        <ToastContext value={setToast}>
          {children}
          {toast && <Toast toast={toast} onHide={hideToast} />}
        </ToastContext>
      </UiLabelsContext>
    </ColorSchemeContext>
  );
}
