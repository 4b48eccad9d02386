import { useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../state/services';
import { useFormatters } from '../../state/useFormatters';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { RestoreSheet } from './RestoreSheet';
import { SettingsPage } from './SettingsPage';
import { useBackupActions } from './useBackupActions';
import { useLastBackupText } from './useLastBackupText';

function BackupProgressCard({ label, fraction }: { label: string; fraction: number }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <Card style={styles.cards}>
      <View style={styles.progressHeading}>
        <Text weight="semibold" style={styles.progressLabel}>
          {label}
        </Text>
        <Text color="accent" weight="semibold" tabular>
          {formatPercent(fraction)}
        </Text>
      </View>
      <ProgressBar progress={fraction} label={label} />
      <Text variant="secondary" color="secondaryText">
        {t('settings.backup.keepOpen')}
      </Text>
    </Card>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const progress = useAtomValue(backup.progressAtom);
  const lastBackupText = useLastBackupText();
  const { notice, create, check, checkedBackup, closeConfirmation } = useBackupActions();

  const isBusy = create.isPending || check.isPending;

  const footer = progress ? (
    <Button variant="neutral" label={t('common.cancel')} onPress={backup.cancel} />
  ) : (
    <>
      <Button label={t('settings.backup.create')} disabled={isBusy} onPress={() => create.run()} />
      <Button
        variant="soft"
        label={t('settings.backup.restore')}
        disabled={isBusy}
        onPress={() => check.run()}
      />
    </>
  );

  return (
    <SettingsPage title={t('settings.backup.title')} intro={t('settings.backup.intro')} footer={footer}>
      <View style={styles.cards}>
        {notice && <Notice {...notice} />}
        {progress ? (
          <BackupProgressCard
            label={t(`settings.backup.progress.${progress.operation}`)}
            fraction={progress.fraction}
          />
        ) : (
          <ListRow
            isFirst
            isLast
            leading={<IconTile icon={Archive} />}
            title={lastBackupText}
            subtitle={t('settings.backup.contents')}
          />
        )}
        <Notice tone="neutral" icon={LockOpen} message={t('settings.backup.notEncrypted')} />
      </View>
      <RestoreSheet checkedBackup={checkedBackup} onClose={closeConfirmation} />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  progressHeading: { flexDirection: 'row', gap: spacing.sm },
  progressLabel: { flex: 1 },
});
