import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadErrorState } from '../../../components/LoadErrorState';
import { MAX_SEARCH_RESULT_COUNT } from '../../../core/recordings/search/searchRecordings';
import { useRecordingSearch } from '../../../state/queries/recordings';
import { Button } from '../../../ui/Button';
import { renderContentScrollView } from '../../../ui/ContentScrollView';
import { LoadingState } from '../../../ui/LoadingState';
import { getRowPosition } from '../../../ui/rowPosition';
import { ScrollingEmptyState } from '../../../ui/ScrollingEmptyState';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/tokens';
import { SearchResultRow } from './SearchResultRow';

export function SearchResultList({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const { data: results, isError, refetch } = useRecordingSearch(query);

  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (!results) return <LoadingState style={styles.loading} />;
  if (results.length === 0) {
    return (
      <ScrollingEmptyState
        icon={SearchX}
        tone="neutral"
        title={t('recordings.search.noResultsTitle')}
        message={t('recordings.search.noResultsMessage')}
        actions={<Button label={t('common.clearSearch')} variant="soft" onPress={onClear} />}
      />
    );
  }

  const count = results.length;
  const titleKey =
    count < MAX_SEARCH_RESULT_COUNT ? 'recordings.search.resultCount' : 'recordings.search.limitedResults';
  return (
    <FlashList
      data={results}
      renderScrollComponent={renderContentScrollView}
      keyExtractor={(result) => result.recordingId}
      renderItem={({ item, index }) => (
        <SearchResultRow result={item} query={query} {...getRowPosition(index, count)} />
      )}
      ListHeaderComponent={<SectionHeader title={t(titleKey, { count })} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  loading: { marginTop: spacing.sm },
});
