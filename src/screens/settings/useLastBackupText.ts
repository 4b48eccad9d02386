import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../state/services';
import { useFormatters } from '../../state/useFormatters';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastBackupAt = useAtomValue(useServices().backup.lastBackupAtAtom);
  return lastBackupAt === null
    ? t('settings.backup.never')
    : t('settings.backup.last', { date: formatDate(lastBackupAt) });
}
