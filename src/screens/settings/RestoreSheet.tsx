import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CheckedBackup } from '../../core/backup/backupFormat';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { useFormatters } from '../../state/useFormatters';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { useSheetAction } from '../../ui/useSheetAction';
import { useReplaceLibrary } from './useReplaceLibrary';

function CountTile({ label, count }: { label: string; count: number }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.fill }]}>
      <Text variant="title" tabular>
        {formatNumber(count)}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

/** Shows what a checked backup holds, and asks before it replaces the library. */
export function RestoreSheet({
  checkedBackup,
  onClose,
}: {
  checkedBackup: CheckedBackup | null;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const replaceLibrary = useReplaceLibrary();
  const discard = useAction(useServices().backup.discardCheckedBackup);
  const { closeThenRun, runPendingAction } = useSheetAction(onClose);
  const cancel = () => closeThenRun(discard.run);

  return (
    <Sheet
      visible={checkedBackup !== null}
      onClose={cancel}
      onClosed={runPendingAction}
      title={t('settings.backup.confirmTitle')}
      message={t('settings.backup.confirmMessage', {
        date: checkedBackup ? formatDate(checkedBackup.createdAt) : '',
      })}
    >
      {checkedBackup && (
        <>
          <View style={styles.tiles}>
            <CountTile label={t('settings.backup.sourceCount')} count={checkedBackup.sourceCount} />
            <CountTile label={t('settings.backup.recordingCount')} count={checkedBackup.recordingCount} />
          </View>
          <View style={styles.buttons}>
            <Button
              variant="danger"
              label={t('settings.backup.confirm')}
              onPress={() => closeThenRun(() => replaceLibrary(checkedBackup))}
            />
            <Button variant="neutral" label={t('common.cancel')} onPress={cancel} />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, padding: spacing.lg, borderRadius: radii.button },
  buttons: { gap: spacing.sm, paddingTop: spacing.xs },
});
