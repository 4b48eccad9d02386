import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadErrorState } from '../../../components/LoadErrorState';
import type { SourceFilter, SourceSummary } from '../../../core/knowledge/sourceQueries';
import { useSources } from '../../../state/queries/knowledge';
import { useAppNavigation } from '../../../state/routes';
import { ContentScrollView, renderContentScrollView } from '../../../ui/ContentScrollView';
import { LoadingState } from '../../../ui/LoadingState';
import { getRowPosition } from '../../../ui/rowPosition';
import { SwipeableRow } from '../../../ui/SwipeableRow';
import { spacing } from '../../../ui/tokens';
import { DeleteSourcesSheet } from '../DeleteSourcesSheet';
import { SourceRow } from './SourceRow';
import type { SourceSelection } from './useSourceSelection';

interface SourceListProps {
  filter: SourceFilter;
  selection: SourceSelection;
  header: ReactElement;
  /** Replaces the header and the rows when there is no source. */
  emptyState: ReactElement;
}

export function SourceList({ filter, selection, header, emptyState }: SourceListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: sources, isError, loadNextPage, refetch } = useSources(filter);
  const [sourceToDelete, setSourceToDelete] = useState<SourceSummary | null>(null);

  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (!sources) return <LoadingState />;
  if (sources.length === 0) {
    return (
      <ContentScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
        {emptyState}
      </ContentScrollView>
    );
  }

  function handlePress(sourceId: string): void {
    if (selection.isSelecting) selection.toggleSource(sourceId);
    else navigation.navigate('SourceDetail', { sourceId });
  }

  return (
    <>
      <FlashList
        data={sources}
        renderScrollComponent={renderContentScrollView}
        keyExtractor={(source) => source.id}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        // A new source is inserted at the top, where it should come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        onEndReached={loadNextPage}
        renderItem={({ item: source, index }) => {
          const position = getRowPosition(index, sources.length);
          return (
            <SwipeableRow
              {...position}
              enabled={!selection.isSelecting}
              deleteLabel={t('common.delete')}
              onDelete={() => setSourceToDelete(source)}
            >
              <SourceRow
                {...position}
                source={source}
                isInCategoryList={filter.kind === 'category'}
                isSelected={selection.selectedIds?.includes(source.id)}
                onPress={() => handlePress(source.id)}
                onLongPress={() => selection.toggleSource(source.id)}
              />
            </SwipeableRow>
          );
        }}
      />
      <DeleteSourcesSheet
        sourceIds={sourceToDelete ? [sourceToDelete.id] : []}
        sourceTitle={sourceToDelete?.title}
        onClose={() => setSourceToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1 },
});
