import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isAbortError } from '../core/runtime/abort';
import { isStorageFullError } from '../core/runtime/storageReserve';
import type { FailureCode } from '../i18n/Catalog';
import { useToast } from '../ui/useToast';
import { useAdapters } from './services';

/** Returns a function that shows the text of a failure code in a toast. */
export function useShowFailure(): (code: FailureCode) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback((code) => showToast({ message: t(`failures.${code}`), tone: 'danger' }), [showToast, t]);
}

/** Returns a stable function that reports a thrown `error` from `operation` and shows it in a toast. */
export function useShowError(): (error: unknown, operation: string) => void {
  const { errorReporter } = useAdapters();
  const showFailure = useShowFailure();
  return useCallback(
    (error, operation) => {
      errorReporter.report(error, operation);
      showFailure(isStorageFullError(error) ? 'insufficient_storage' : 'unexpected');
    },
    [errorReporter, showFailure],
  );
}

/**
 * Adapts an async `action` to an event handler. An error that it throws is reported and shown in a toast;
 * `action` handles its own `Outcome` failures.
 */
export function useAction<Arguments extends unknown[]>(action: (...values: Arguments) => Promise<unknown>) {
  const showError = useShowError();
  const [pendingCount, setPendingCount] = useState(0);

  async function runAction(values: Arguments): Promise<void> {
    setPendingCount((count) => count + 1);
    try {
      await action(...values);
    } catch (error) {
      if (!isAbortError(error)) showError(error, 'user action');
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return { run: (...values: Arguments) => void runAction(values), isPending: pendingCount > 0 };
}
