import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import FileMusic from 'lucide-react-native/icons/file-music';
import Film from 'lucide-react-native/icons/film';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadErrorState } from '../../../components/LoadErrorState';
import type { RecordingSummary } from '../../../core/recordings/listRecordings';
import { useRecordings } from '../../../state/queries/recordings';
import { useServices } from '../../../state/services';
import { useFormatters } from '../../../state/useFormatters';
import { ActionSheet } from '../../../ui/ActionSheet';
import { ContentScrollView, renderContentScrollView } from '../../../ui/ContentScrollView';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/LoadingState';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/tokens';
import { DeleteRecordingSheet } from '../DeleteRecordingSheet';
import { RenameRecordingSheet } from '../RenameRecordingSheet';
import { groupByDay } from './groupByDay';
import { ImportRows } from './ImportRows';
import { RecordingNotices } from './RecordingNotices';
import { RecordingRow } from './RecordingRow';

const EMPTY_STATE_TILES = [
  { icon: FileMusic, tone: 'info' },
  { icon: Mic },
  { icon: Film, tone: 'violet' },
] as const;

function EmptyRecordingList() {
  const { t } = useTranslation();
  const hasImports = useAtomValue(useServices().recordings.importsAtom).length > 0;
  return (
    <ContentScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
      <ImportRows />
      {!hasImports && (
        <EmptyState
          tiles={EMPTY_STATE_TILES}
          title={t('recordings.empty.title')}
          message={t('recordings.empty.message')}
        />
      )}
    </ContentScrollView>
  );
}

function ListHeader() {
  return (
    <>
      <RecordingNotices />
      <ImportRows />
    </>
  );
}

export function RecordingList() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { data, isError, loadNextPage, refetch } = useRecordings();
  const items = useMemo(() => groupByDay(data ?? []), [data]);
  const [menuTarget, setMenuTarget] = useState<RecordingSummary | null>(null);
  const [renameTarget, setRenameTarget] = useState<RecordingSummary | null>(null);
  const [deleteTarget, setDeleteTarget] = useState<RecordingSummary | null>(null);

  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (!data) return <LoadingState style={styles.loading} />;
  if (items.length === 0) return <EmptyRecordingList />;
  return (
    <>
      <FlashList
        data={items}
        renderScrollComponent={renderContentScrollView}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) =>
          item.kind === 'day' ? (
            <SectionHeader title={formatDay(item.time)} />
          ) : (
            <RecordingRow
              recording={item.recording}
              isFirst={item.isFirst}
              isLast={item.isLast}
              onOpenMenu={setMenuTarget}
              onDelete={setDeleteTarget}
            />
          )
        }
        ListHeaderComponent={ListHeader}
        // A new recording or import appears at the top, and must not be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <ActionSheet
        visible={menuTarget !== null}
        title={menuTarget?.title ?? ''}
        actions={[
          { label: t('common.rename'), icon: Pencil, onPress: () => setRenameTarget(menuTarget) },
          {
            label: t('common.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => setDeleteTarget(menuTarget),
          },
        ]}
        onClose={() => setMenuTarget(null)}
      />
      <RenameRecordingSheet recording={renameTarget} onClose={() => setRenameTarget(null)} />
      <DeleteRecordingSheet recording={deleteTarget} onClose={() => setDeleteTarget(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1 },
  loading: { marginTop: spacing.sm },
});
