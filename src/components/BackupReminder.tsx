import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsBackupReminderDue } from '../state/queries/backup';
import { useAppNavigation } from '../state/routes';
import { useServices } from '../state/services';
import { Notice } from '../ui/Notice';
import { spacing } from '../ui/tokens';

export function BackupReminder() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { backup } = useServices();
  if (!useIsBackupReminderDue()) return null;

  return (
    <Notice
      icon={Archive}
      message={t('settings.backup.reminder')}
      action={{ label: t('settings.backup.create'), onPress: () => navigation.navigate('Backup') }}
      onDismiss={backup.dismissReminder}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.md } });
