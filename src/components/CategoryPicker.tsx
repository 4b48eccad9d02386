import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useCategories } from '../state/queries/knowledge';
import { useCategoryName } from '../state/useCategoryName';
import { Button } from '../ui/Button';
import { renderContentScrollView } from '../ui/ContentScrollView';
import { IconTile } from '../ui/IconTile';
import { RadioRow } from '../ui/RadioRow';
import { Sheet } from '../ui/Sheet';
import { useSheetAction } from '../ui/useSheetAction';
import { CategoryNameSheet } from './CategoryNameSheet';

interface CategoryPickerProps {
  visible: boolean;
  onClose: () => void;
  /** Receives an existing or a newly created category, after `onClose` and once the sheet has left the screen. */
  onSelect: (categoryId: string) => void;
  selectedCategoryId?: string | null;
  title?: string;
  message?: string;
}

export function CategoryPicker({ onSelect, selectedCategoryId, title, ...sheetProps }: CategoryPickerProps) {
  const { t } = useTranslation();
  const { data: categories } = useCategories();
  const getCategoryName = useCategoryName();
  const [isCreating, setIsCreating] = useState(false);
  const { closeThenRun, runPendingAction } = useSheetAction(sheetProps.onClose);
  const sheetTitle = title ?? t('knowledge.categories.choose');

  return (
    <>
      <Sheet
        {...sheetProps}
        title={sheetTitle}
        scroll={false}
        onClosed={runPendingAction}
        footer={
          <Button
            variant="soft"
            icon={Plus}
            label={t('knowledge.categories.create')}
            onPress={() => closeThenRun(() => setIsCreating(true))}
          />
        }
      >
        <FlatList
          role="radiogroup"
          aria-label={sheetTitle}
          data={categories}
          alwaysBounceVertical={false}
          renderScrollComponent={renderContentScrollView}
          renderItem={({ item: category }) => {
            const isSelected = category.id === selectedCategoryId;
            return (
              <RadioRow
                isSelected={isSelected}
                label={getCategoryName(category)}
                leading={<IconTile icon={Folder} size={36} />}
                onPress={() => closeThenRun(() => onSelect(category.id))}
              />
            );
          }}
        />
      </Sheet>
      <CategoryNameSheet visible={isCreating} onClose={() => setIsCreating(false)} onCreate={onSelect} />
    </>
  );
}
