import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsButton } from '../../components/SettingsButton';
import { useCategories, useSourceSearch } from '../../state/queries/knowledge';
import { useServices } from '../../state/services';
import { IconButton } from '../../ui/IconButton';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/tokens';
import { EmptyLibrary } from './home/EmptyLibrary';
import { LibraryOverview } from './home/LibraryOverview';
import { SearchResults } from './home/SearchResults';
import { AddSourceSheet } from './import/AddSourceSheet';
import { SelectionActions, SelectionHeader } from './list/SelectionBars';
import { SourceList } from './list/SourceList';
import { useSourceSelection } from './list/useSourceSelection';

export function KnowledgeScreen() {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const selection = useSourceSelection();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const sourceCount = useCategories().data?.reduce((sum, category) => sum + category.sourceCount, 0) ?? 0;
  const isSearching = sourceCount > 0 && query.trim() !== '';
  const { data: results = [] } = useSourceSearch(query.trim());

  async function listSourceIds(): Promise<string[]> {
    return isSearching ? results.map(({ source }) => source.id) : knowledge.listSourceIds({ kind: 'all' });
  }

  function changeQuery(text: string): void {
    selection.stopSelecting();
    setQuery(text);
  }

  function openAddSheet(): void {
    setQuery('');
    setIsAdding(true);
  }

  const header = selection.isSelecting ? (
    <View style={styles.selectionHeader}>
      <SelectionHeader selection={selection} listSourceIds={listSourceIds} />
    </View>
  ) : (
    <LargeTitleHeader
      title={t('common.tabs.knowledge')}
      actions={
        <>
          <SettingsButton />
          <IconButton icon={Plus} variant="accent" label={t('knowledge.addButton')} onPress={openAddSheet} />
        </>
      }
    />
  );

  return (
    <Screen
      bottomInset={false}
      header={header}
      footer={selection.isSelecting && <SelectionActions selection={selection} />}
    >
      {sourceCount > 0 && (
        <SearchField
          label={t('knowledge.search.label')}
          placeholder={t('knowledge.search.placeholder', { count: sourceCount })}
          value={query}
          onChangeText={changeQuery}
          onFocus={selection.stopSelecting}
          style={styles.search}
        />
      )}
      {isSearching ? (
        <SearchResults query={query.trim()} selection={selection} onClear={() => changeQuery('')} />
      ) : (
        <SourceList
          filter={{ kind: 'all' }}
          selection={selection}
          header={<LibraryOverview selection={selection} />}
          emptyState={<EmptyLibrary onAdd={openAddSheet} />}
        />
      )}
      <AddSourceSheet visible={isAdding} onVisibleChange={setIsAdding} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As high as the large title, so that the rows stay under the finger that started the selection.
  selectionHeader: { minHeight: 60, justifyContent: 'center' },
  search: { marginHorizontal: spacing.xl, marginTop: spacing.xs, marginBottom: spacing.sm },
});
