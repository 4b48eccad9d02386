import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CategoryNameSheet } from '../../components/CategoryNameSheet';
import { LoadErrorState } from '../../components/LoadErrorState';
import { DEFAULT_CATEGORY_ID, type Category } from '../../core/knowledge/categories';
import { useCategories } from '../../state/queries/knowledge';
import type { ScreenProps } from '../../state/routes';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { ActionSheet } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { renderContentScrollView } from '../../ui/ContentScrollView';
import { LoadingState } from '../../ui/LoadingState';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { getRowPosition } from '../../ui/rowPosition';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { CategoryRow } from './categories/CategoryRow';
import { useCategoryNameById } from './useCategoryNameById';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const { data: categories, isError, refetch } = useCategories();
  const [openSheet, setOpenSheet] = useState<'menu' | 'name' | 'delete' | null>(null);
  const [category, setCategory] = useState<Category>();
  const name = useCategoryNameById(category?.id);
  const defaultName = useCategoryNameById(DEFAULT_CATEGORY_ID);
  const deleteCategory = useAction(async () => category && knowledge.deleteCategory(category.id));
  const closeSheet = () => setOpenSheet(null);

  function openSheetFor(sheet: 'menu' | 'name', target?: Category): void {
    setCategory(target);
    setOpenSheet(sheet);
  }

  const renameAction = { label: t('common.rename'), icon: Pencil, onPress: () => setOpenSheet('name') };
  const deleteAction = {
    label: t('knowledge.categories.delete'),
    icon: Trash,
    destructive: true,
    onPress: () => setOpenSheet('delete'),
  };

  return (
    <Screen
      header={<NavigationHeader title={t('knowledge.categories.title')} onBack={navigation.goBack} />}
      footer={
        <Button icon={Plus} label={t('knowledge.categories.create')} onPress={() => openSheetFor('name')} />
      }
    >
      {!categories && (isError ? <LoadErrorState onRetry={refetch} /> : <LoadingState />)}
      {categories && (
        <FlatList
          data={categories}
          contentContainerStyle={styles.content}
          renderScrollComponent={renderContentScrollView}
          renderItem={({ item, index }) => (
            <CategoryRow
              {...getRowPosition(index, categories.length)}
              category={item}
              onOpenMenu={() => openSheetFor('menu', item)}
            />
          )}
          ListFooterComponent={
            <Text variant="secondary" color="secondaryText" style={styles.hint}>
              {t('knowledge.categories.hint', { defaultName })}
            </Text>
          }
        />
      )}
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        actions={category?.id === DEFAULT_CATEGORY_ID ? [renameAction] : [renameAction, deleteAction]}
      />
      <CategoryNameSheet visible={openSheet === 'name'} onClose={closeSheet} category={category} />
      <ConfirmSheet
        visible={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('knowledge.deletion.namedTitle', { name })}
        message={t('knowledge.categories.deleteMessage', { defaultName })}
        actions={[{ label: t('common.delete'), destructive: true, onPress: deleteCategory.run }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  hint: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
