import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SourceFilter } from '../../core/knowledge/sourceQueries';
import { useSourceCount } from '../../state/queries/knowledge';
import type { ScreenProps } from '../../state/routes';
import { useServices } from '../../state/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { AddSourceSheet } from './import/AddSourceSheet';
import { ImportResults } from './import/ImportResults';
import { SelectionActions, SelectionHeader } from './list/SelectionBars';
import { SourceList } from './list/SourceList';
import { useSourceSelection } from './list/useSourceSelection';
import { useCategoryNameById } from './useCategoryNameById';

/** The sources of one category or one topic. */
export function SourceListScreen({ navigation, route: { params } }: ScreenProps<'SourceList'>) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const selection = useSourceSelection();
  const [isAdding, setIsAdding] = useState(false);
  const filter: SourceFilter =
    'topic' in params ? { kind: 'topic', ...params } : { kind: 'category', ...params };
  const categoryId = filter.kind === 'category' ? filter.categoryId : undefined;
  const categoryName = useCategoryNameById(categoryId);
  const sourceCount = useSourceCount(filter).data ?? 0;
  const title = filter.kind === 'topic' ? filter.topic : categoryName;
  const icon = categoryId ? Folder : Hash;

  const heading = (
    <>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <Text heading variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      {categoryId && <ImportResults categoryId={categoryId} />}
    </>
  );
  const selectAction = { label: t('knowledge.list.select'), onPress: selection.startSelecting };
  const addButton = categoryId && (
    <IconButton
      icon={Plus}
      variant="accent"
      label={t('knowledge.addButton')}
      onPress={() => setIsAdding(true)}
    />
  );
  const askButton = categoryId && sourceCount > 0 && (
    <Button
      icon={MessageCircle}
      label={t('knowledge.list.ask')}
      onPress={() => navigation.navigate('Conversation', { scope: { kind: 'category', categoryId } })}
    />
  );

  return (
    <Screen
      list
      header={
        selection.isSelecting ? (
          <SelectionHeader selection={selection} listSourceIds={() => knowledge.listSourceIds(filter)} />
        ) : (
          <NavigationHeader scrolledTitle={title} onBack={navigation.goBack} actions={addButton} />
        )
      }
      footer={selection.isSelecting ? <SelectionActions selection={selection} /> : askButton}
    >
      <SourceList
        filter={filter}
        selection={selection}
        header={
          <>
            {heading}
            <SectionHeader
              title={t('knowledge.sourceCount', { count: sourceCount })}
              action={selection.isSelecting ? undefined : selectAction}
            />
          </>
        }
        emptyState={
          <>
            {heading}
            <EmptyState
              icon={icon}
              tone="neutral"
              title={t(`knowledge.list.empty.${categoryId ? 'category' : 'topic'}.title`)}
              message={t(`knowledge.list.empty.${categoryId ? 'category' : 'topic'}.message`)}
              actions={
                categoryId && (
                  <Button icon={Plus} label={t('knowledge.addSource')} onPress={() => setIsAdding(true)} />
                )
              }
            />
          </>
        }
      />
      <AddSourceSheet visible={isAdding} onVisibleChange={setIsAdding} initialCategoryId={categoryId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
});
