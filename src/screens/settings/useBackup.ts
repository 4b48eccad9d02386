import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckedBackup } from '../../core/backup/backupFormat';
import { useAdapters, useReopenSession, useServices } from '../../state/services';
import { useAction, useShowFailure } from '../../state/useAction';
import { useFormatters } from '../../state/useFormatters';
import { useToast } from '../../ui/useToast';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastBackupAt = useAtomValue(useServices().backup.lastBackupAtAtom);
  return lastBackupAt === null
    ? t('settings.backup.never')
    : t('settings.backup.last', { date: formatDate(lastBackupAt) });
}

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

export function useBackupActions() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { filePicker } = useAdapters();
  const [notice, setNotice] = useState<{ tone: 'accent' | 'danger'; message: string } | null>(null);
  const [checkedBackup, setCheckedBackup] = useState<CheckedBackup | null>(null);

  const create = useAction(async () => {
    const destination = await filePicker.pickSaveDirectory();
    if (!destination) return;
    setNotice(null);
    const outcome = await backup.createBackup(destination);
    if (outcome.ok) setNotice({ tone: 'accent', message: t('settings.backup.saved', outcome.value) });
    else setNotice({ tone: 'danger', message: t(`failures.${outcome.code}`) });
  });

  const check = useAction(async () => {
    const [file] = await filePicker.pickFiles(['backup'], { allowsMultiple: false });
    if (!file) return;
    setNotice(null);
    const outcome = await backup.checkBackup(file);
    if (outcome.ok) setCheckedBackup(outcome.value);
    else setNotice({ tone: 'danger', message: t(`failures.${outcome.code}`) });
  });

  return { notice, create, check, checkedBackup, closeConfirmation: () => setCheckedBackup(null) };
}
