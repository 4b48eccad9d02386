import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileMusic from 'lucide-react-native/icons/file-music';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportEntry } from '../../../core/recordings/import/createImportQueue';
import { useServices } from '../../../state/services';
import { useFormatters } from '../../../state/useFormatters';
import { GroupedRow } from '../../../ui/GroupedRow';
import { IconButton } from '../../../ui/IconButton';
import { IconTile } from '../../../ui/IconTile';
import { ProgressBar } from '../../../ui/ProgressBar';
import { getRowPosition, type RowPosition } from '../../../ui/rowPosition';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';

function useImportStatusText({ copiedFraction, failureCode }: ImportEntry): string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (failureCode) return t(`failures.${failureCode}`);
  if (copiedFraction === null) return t('recordings.imports.waiting');
  if (copiedFraction === 1) return t('recordings.imports.checking');
  return t('recordings.imports.copying', { percent: formatPercent(copiedFraction) });
}

function ImportRow({ entry, ...position }: { entry: ImportEntry } & RowPosition) {
  const { t } = useTranslation();
  const { recordings } = useServices();
  const { fileName, copiedFraction, failureCode } = entry;
  const statusText = useImportStatusText(entry);
  const isCopying = !failureCode && copiedFraction !== null;

  useAnnouncement(failureCode ? statusText : null);

  return (
    <GroupedRow
      {...position}
      accessory={
        <IconButton
          icon={X}
          color="secondaryText"
          label={t(failureCode ? 'recordings.imports.dismiss' : 'recordings.imports.cancel', { fileName })}
          onPress={() => recordings.dismissImport(entry.id)}
        />
      }
      footer={
        isCopying && (
          <ProgressBar progress={copiedFraction} label={t('recordings.imports.progress', { fileName })} />
        )
      }
    >
      <View style={styles.row}>
        <IconTile icon={failureCode ? CircleAlert : FileMusic} tone={failureCode ? 'danger' : 'accent'} />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="secondary" color={failureCode ? 'danger' : 'secondaryText'} tabular>
            {statusText}
          </Text>
        </View>
      </View>
    </GroupedRow>
  );
}

/** The files that are being imported, and those that were refused. */
export function ImportRows() {
  const { t } = useTranslation();
  const entries = useAtomValue(useServices().recordings.importsAtom);
  if (entries.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('recordings.imports.title')} />
      {entries.map((entry, index) => (
        <ImportRow key={entry.id} entry={entry} {...getRowPosition(index, entries.length)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
