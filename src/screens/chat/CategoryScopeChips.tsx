import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SearchScope } from '../../core/search/SearchScope';
import { useCategories } from '../../state/queries/knowledge';
import { useCategoryName } from '../../state/useCategoryName';
import { Chip } from '../../ui/Chip';
import { ChipStrip } from '../../ui/ChipStrip';
import { spacing } from '../../ui/tokens';

/** Offers each category as the scope of a new thread. Renders nothing unless several hold sources. */
export function CategoryScopeChips({ onSelect }: { onSelect: (scope: SearchScope) => void }) {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const categories = useCategories().data?.filter(({ sourceCount }) => sourceCount > 0) ?? [];
  if (categories.length < 2) return null;

  return (
    <ChipStrip contentContainerStyle={styles.chips}>
      {categories.map((category) => (
        <Chip
          key={category.id}
          icon={Folder}
          label={t('chat.start.limitToCategory', { category: getCategoryName(category) })}
          onPress={() => onSelect({ kind: 'category', categoryId: category.id })}
        />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
