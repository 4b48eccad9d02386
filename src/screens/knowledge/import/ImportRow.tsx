import { atom, useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportListItem } from '../../../core/knowledge/import/importStore';
import { useAppNavigation } from '../../../state/routes';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { GroupedRow } from '../../../ui/GroupedRow';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useCategoryNameById } from '../useCategoryNameById';

const ICON_SIZE = 20;
const STATUS_ICONS = {
  copying: { icon: Clock, color: 'secondaryText' },
  queued: { icon: Clock, color: 'secondaryText' },
  blocked: { icon: Lock, color: 'warning' },
  imported: { icon: CircleCheck, color: 'accent' },
  duplicate: { icon: CopyCheck, color: 'info' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

interface ImportRowProps {
  job: ImportListItem;
  onEnterPassword: () => void;
}

/** Null unless `importId` is being read, so that one file's pages render no other row. */
function useImportProgress(importId: string) {
  const { importProgressAtom } = useServices().knowledge;
  const progressAtom = useMemo(
    () => atom((get) => (get(importProgressAtom)?.importId === importId ? get(importProgressAtom) : null)),
    [importProgressAtom, importId],
  );
  return useAtomValue(progressAtom);
}

export function ImportRow({ job, onEnterPassword }: ImportRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { knowledge } = useServices();
  const runningImport = useImportProgress(job.id);
  const cancel = useAction(() => knowledge.cancelImports([job.id]));
  const retry = useAction(() => knowledge.retryImport(job.id));
  const { sourceId, status, failureCode } = job;
  const category = useCategoryNameById(job.sourceCategoryId ?? job.categoryId);
  const isRunning = status === 'queued' && runningImport !== null;
  const page = isRunning ? runningImport.page : null;

  function describeStatus(): string {
    if (page) return t('knowledge.imports.readingPage', page);
    if (isRunning) return t('knowledge.imports.reading');
    if (status === 'blocked' || status === 'failed') return t(`failures.${failureCode ?? 'unexpected'}`);
    if (status === 'duplicate') return t('knowledge.imports.duplicateInCategory', { category });
    if (status !== 'imported') return t(`knowledge.imports.${status}`);
    return t(`knowledge.imports.${job.textStatus === 'none' ? 'importedWithoutText' : status}`, { category });
  }

  function renderFooter() {
    if (page)
      return (
        <ProgressBar label={t('knowledge.imports.progress')} progress={page.pageNumber / page.pageCount} />
      );
    if (status !== 'blocked') return null;
    const action =
      failureCode === 'import_repeatedly_interrupted'
        ? { label: t('common.retry'), onPress: retry.run }
        : { label: t('knowledge.password.enter'), onPress: onEnterPassword };
    return <Button {...action} variant="soft" size="compact" style={styles.action} />;
  }

  return (
    <GroupedRow
      onPress={sourceId === null ? undefined : () => navigation.navigate('SourceDetail', { sourceId })}
      footer={renderFooter()}
      accessory={
        !job.isFinished && (
          <IconButton
            icon={X}
            iconSize={18}
            color="secondaryText"
            label={t('knowledge.imports.cancelFile', { name: job.fileName })}
            onPress={cancel.run}
          />
        )
      }
    >
      <View style={styles.row}>
        {isRunning ? <Spinner /> : <Icon {...STATUS_ICONS[status]} size={ICON_SIZE} />}
        <View style={styles.texts}>
          <Text variant="secondary" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {job.fileName}
          </Text>
          <Text variant="secondary" color="secondaryText" tabular={page !== null}>
            {describeStatus()}
          </Text>
        </View>
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: ICON_SIZE + spacing.md, marginTop: -spacing.sm },
});
