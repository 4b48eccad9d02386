import { useRef } from 'react';

/**
 * Defers an action until a Sheet has left the screen, because iOS cannot present another modal, a
 * picker or the share sheet during a dismissal. Pass `runPendingAction` as the Sheet's `onClosed`.
 */
export function useSheetAction(onClose: () => void) {
  const pendingActionRef = useRef<(() => void) | null>(null);

  function closeThenRun(action: () => void): void {
    pendingActionRef.current ??= action;
    onClose();
  }

  function runPendingAction(): void {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  return { closeThenRun, runPendingAction };
}
