import Camera from 'lucide-react-native/icons/camera';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryPicker } from '../../../components/CategoryPicker';
import { DEFAULT_CATEGORY_ID } from '../../../core/knowledge/categories';
import { useCategories } from '../../../state/queries/knowledge';
import { useAppNavigation } from '../../../state/routes';
import { Chip } from '../../../ui/Chip';
import { ContentScrollView } from '../../../ui/ContentScrollView';
import { IconTile } from '../../../ui/IconTile';
import { Sheet } from '../../../ui/Sheet';
import { SheetRow } from '../../../ui/SheetRow';
import { spacing } from '../../../ui/tokens';
import { useSheetAction } from '../../../ui/useSheetAction';
import { useCategoryNameById } from '../useCategoryNameById';
import { useFileImport } from './useFileImport';

interface AddSourceSheetProps {
  visible: boolean;
  onVisibleChange: (visible: boolean) => void;
  initialCategoryId?: string;
}

export function AddSourceSheet({ visible, onVisibleChange, initialCategoryId }: AddSourceSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [chosenCategoryId, setChosenCategoryId] = useState(initialCategoryId);
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const categoryId =
    useCategories().data?.find(({ id }) => id === chosenCategoryId)?.id ?? DEFAULT_CATEGORY_ID;
  const categoryName = useCategoryNameById(categoryId);
  const { importFiles, importPhotos, importFromCamera } = useFileImport(categoryId);
  const closeSheet = () => onVisibleChange(false);
  const { closeThenRun, runPendingAction } = useSheetAction(closeSheet);
  const openEditor = (kind: 'note' | 'text') => navigation.navigate('NoteEditor', { kind, categoryId });

  /** A category that stayed chosen would receive the next, unrelated source. */
  function addSource(run: () => void): void {
    closeThenRun(() => {
      run();
      setChosenCategoryId(initialCategoryId);
    });
  }

  const actions = [
    { key: 'files', icon: FileText, tone: 'info', run: importFiles },
    { key: 'note', icon: NotebookPen, tone: 'warning', run: () => openEditor('note') },
    { key: 'text', icon: ClipboardPaste, tone: 'info', run: () => openEditor('text') },
    { key: 'photos', icon: Images, tone: 'violet', run: importPhotos },
    { key: 'camera', icon: Camera, tone: 'violet', run: importFromCamera },
  ] as const;

  return (
    <>
      <Sheet
        visible={visible}
        title={t('knowledge.addSource')}
        scroll={false}
        onClose={closeSheet}
        onClosed={runPendingAction}
      >
        <ContentScrollView alwaysBounceVertical={false}>
          <Chip
            variant="soft"
            icon={Folder}
            trailingIcon={ChevronDown}
            label={t('knowledge.add.into', { category: categoryName })}
            onPress={() => closeThenRun(() => setIsChoosingCategory(true))}
            style={styles.category}
          />
          {actions.map(({ key, icon, tone, run }) => (
            <SheetRow
              key={key}
              label={t(`knowledge.add.${key}`)}
              description={key === 'files' ? t('knowledge.add.filesDescription') : undefined}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => addSource(run)}
            />
          ))}
        </ContentScrollView>
      </Sheet>
      <CategoryPicker
        visible={isChoosingCategory}
        selectedCategoryId={categoryId}
        onClose={() => setIsChoosingCategory(false)}
        onSelect={(selectedId) => {
          setChosenCategoryId(selectedId);
          onVisibleChange(true);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  category: { alignSelf: 'flex-start', paddingHorizontal: spacing.xl, marginBottom: spacing.xs },
});
