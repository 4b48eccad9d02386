import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { LoadErrorState } from '../../../components/LoadErrorState';
import { SEARCH_RESULT_LIMIT, useSourceSearch } from '../../../state/queries/knowledge';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/LoadingState';
import { getRowPosition } from '../../../ui/rowPosition';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/tokens';
import { SearchResultRow } from './SearchResultRow';

export function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const { data: results, isError, refetch } = useSourceSearch(query);
  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (!results) return <LoadingState />;

  const count = results.length;
  const heading =
    count < SEARCH_RESULT_LIMIT
      ? t('knowledge.search.resultCount', { count })
      : t('knowledge.search.results');

  return (
    <FlatList
      data={results}
      keyExtractor={({ source }) => source.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={count > 0 ? <SectionHeader title={heading} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('knowledge.search.emptyTitle')}
          message={t('knowledge.search.emptyMessage', { query })}
          actions={<Button variant="soft" label={t('knowledge.search.clear')} onPress={onClear} />}
        />
      }
      renderItem={({ item, index }) => (
        <SearchResultRow {...item} {...getRowPosition(index, count)} query={query} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
