import Folder from 'lucide-react-native/icons/folder';
import Library from 'lucide-react-native/icons/library-big';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../../components/LoadErrorState';
import { SourceKindTile } from '../../../components/SourceKindTile';
import { isSameScope } from '../../../core/chat/threadStore';
import type { SearchScope } from '../../../core/search/SearchScope';
import { useCategories, useSources, useSourceSearch } from '../../../state/queries/knowledge';
import { useCategoryName } from '../../../state/useCategoryName';
import { renderContentScrollView } from '../../../ui/ContentScrollView';
import { IconTile } from '../../../ui/IconTile';
import { RadioRow } from '../../../ui/RadioRow';
import { SearchField } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

const TILE_SIZE = 36;

interface ScopeOptionsProps {
  selectedScope: SearchScope;
  onSelect(scope: SearchScope): void;
}

interface ScopeRowProps extends ScopeOptionsProps {
  scope: SearchScope;
  label: string;
  description?: string;
  leading: ReactNode;
}

function ScopeRow({ scope, selectedScope, onSelect, ...rowProps }: ScopeRowProps) {
  const isSelected = isSameScope(scope, selectedScope);
  return <RadioRow {...rowProps} isSelected={isSelected} onPress={() => onSelect(scope)} />;
}

function GroupTitle({ title }: { title: string }) {
  return (
    <Text variant="secondary" weight="semibold" color="secondaryText" style={styles.groupTitle}>
      {title}
    </Text>
  );
}

function WideScopeRows(props: ScopeOptionsProps) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const { data: categories = [] } = useCategories();
  const categoriesWithSources = categories.filter(({ sourceCount }) => sourceCount > 0);
  return (
    <View>
      <ScopeRow
        {...props}
        scope={{ kind: 'all' }}
        label={t('chat.scope.all')}
        leading={<IconTile icon={Library} size={TILE_SIZE} />}
      />
      {categoriesWithSources.length > 0 && <GroupTitle title={t('chat.scope.categories')} />}
      {categoriesWithSources.map((category) => (
        <ScopeRow
          {...props}
          key={category.id}
          scope={{ kind: 'category', categoryId: category.id }}
          label={getCategoryName(category)}
          description={t('knowledge.sourceCount', { count: category.sourceCount })}
          leading={<IconTile icon={Folder} size={TILE_SIZE} />}
        />
      ))}
      {categoriesWithSources.length > 0 && <GroupTitle title={t('chat.scope.sources')} />}
    </View>
  );
}

/** All sources, the categories, then single sources. A query narrows the list to matching sources. */
export function ScopeOptions(props: ScopeOptionsProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const allSources = useSources({ kind: 'all' });
  const matches = useSourceSearch(query.trim());
  const isSearching = query.trim() !== '';
  const sources = isSearching ? matches.data?.map(({ source }) => source) : allSources.data;
  const { isError, refetch } = isSearching ? matches : allSources;
  if (isError) return <LoadErrorState onRetry={refetch} />;

  return (
    <>
      <SearchField
        label={t('chat.scope.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        role="radiogroup"
        aria-label={t('chat.scope.title')}
        data={sources}
        renderScrollComponent={renderContentScrollView}
        keyExtractor={({ id }) => id}
        style={styles.list}
        onEndReached={isSearching ? undefined : allSources.loadNextPage}
        ListHeaderComponent={isSearching ? null : <WideScopeRows {...props} />}
        ListEmptyComponent={
          <Text color="secondaryText" align="center" style={styles.emptyMessage}>
            {isSearching && !matches.isFetching ? t('chat.scope.noResults') : null}
          </Text>
        }
        renderItem={({ item: { id, kind, title } }) => (
          <ScopeRow
            {...props}
            scope={{ kind: 'source', sourceId: id }}
            label={title}
            leading={<SourceKindTile kind={kind} size={TILE_SIZE} />}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.xl, marginTop: spacing.xs, marginBottom: spacing.sm },
  // A constant height keeps the search field still while the results change.
  list: { height: 500 },
  groupTitle: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xs },
  emptyMessage: { padding: spacing.xxxl },
});
