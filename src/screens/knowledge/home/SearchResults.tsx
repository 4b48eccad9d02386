import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { LoadErrorState } from '../../../components/LoadErrorState';
import { SEARCH_RESULT_LIMIT, useSourceSearch } from '../../../state/queries/knowledge';
import { Button } from '../../../ui/Button';
import { renderContentScrollView } from '../../../ui/ContentScrollView';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/LoadingState';
import { getRowPosition } from '../../../ui/rowPosition';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/tokens';
import type { SourceSelection } from '../list/useSourceSelection';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  query: string;
  selection: SourceSelection;
  onClear: () => void;
}

export function SearchResults({ query, selection, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const { data: results, isError, refetch } = useSourceSearch(query);
  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (!results) return <LoadingState />;

  const count = results.length;
  const heading =
    count < SEARCH_RESULT_LIMIT
      ? t('knowledge.search.resultCount', { count })
      : t('knowledge.search.results');
  const selectAction = selection.isSelecting
    ? undefined
    : { label: t('knowledge.list.select'), onPress: selection.startSelecting };

  return (
    <FlatList
      data={results}
      renderScrollComponent={renderContentScrollView}
      keyExtractor={({ source }) => source.id}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={count > 0 ? <SectionHeader title={heading} action={selectAction} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('knowledge.search.emptyTitle')}
          message={t('knowledge.search.emptyMessage', { query })}
          actions={<Button variant="soft" label={t('common.clearSearch')} onPress={onClear} />}
        />
      }
      renderItem={({ item, index }) => (
        <SearchResultRow {...item} {...getRowPosition(index, count)} query={query} selection={selection} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
