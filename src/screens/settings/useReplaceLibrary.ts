import { useTranslation } from 'react-i18next';

import type { CheckedBackup } from '../../core/backup/backupFormat';
import { useReopenSession, useServices } from '../../state/services';
import { useAction, useShowFailure } from '../../state/useAction';
import { useToast } from '../../ui/useToast';

/** Returns a function that restores or erases the library, and then restarts the app's screens. */
export function useReplaceLibrary(): (replacement: CheckedBackup | 'empty') => void {
  const { t } = useTranslation();
  const { backup } = useServices();
  const reopenSession = useReopenSession();
  const showFailure = useShowFailure();
  const showToast = useToast();

  return useAction(async (replacement: CheckedBackup | 'empty') => {
    const outcome = await backup.replaceLibrary(replacement);
    if (!outcome.ok) return showFailure(outcome.code);
    reopenSession();
    showToast({
      message: t(replacement === 'empty' ? 'settings.erase.done' : 'settings.backup.restored'),
      tone: 'success',
    });
  }).run;
}
