import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckedBackup } from '../../core/backup/backupFormat';
import { useAdapters, useServices } from '../../state/services';
import { useAction } from '../../state/useAction';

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
