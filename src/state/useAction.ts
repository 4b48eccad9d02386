import { useState } from 'react';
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
  return (code) => showToast({ message: t(`failures.${code}`), tone: 'danger' });
}

/**
 * Adapts an async `action` to an event handler. An error that it throws is reported and shown in a toast;
 * `action` handles its own `Outcome` failures.
 */
export function useAction<Arguments extends unknown[]>(action: (...values: Arguments) => Promise<unknown>) {
  const { errorReporter } = useAdapters();
  const showFailure = useShowFailure();
  const [pendingCount, setPendingCount] = useState(0);

  async function runAction(values: Arguments): Promise<void> {
    setPendingCount((count) => count + 1);
    try {
      await action(...values);
    } catch (error) {
      if (isAbortError(error)) return;
      errorReporter.report(error, 'user action');
      showFailure(isStorageFullError(error) ? 'insufficient_storage' : 'unexpected');
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return { run: (...values: Arguments) => void runAction(values), isPending: pendingCount > 0 };
}
