import FolderInput from 'lucide-react-native/icons/folder-input';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '../../../components/CategoryPicker';
import { MAX_TITLE_LENGTH } from '../../../core/knowledge/limits';
import type { Source } from '../../../core/knowledge/sourceQueries';
import { useServices } from '../../../state/services';
import { useAction, useShowFailure } from '../../../state/useAction';
import { useLeaveScreen } from '../../../state/useLeaveScreen';
import { ActionSheet } from '../../../ui/ActionSheet';
import { TextPromptSheet } from '../../../ui/TextPromptSheet';
import { DeleteSourcesSheet } from '../DeleteSourcesSheet';
import { TopicsSheet } from './TopicsSheet';

export type SourceSheetName = 'menu' | 'rename' | 'category' | 'topics' | 'delete';

interface SourceSheetsProps {
  source: Source;
  openSheet: SourceSheetName | null;
  onOpenSheet: (sheet: SourceSheetName | null) => void;
}

export function SourceSheets({ source, openSheet, onOpenSheet }: SourceSheetsProps) {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  const { knowledge } = useServices();
  const showFailure = useShowFailure();
  const closeSheet = () => onOpenSheet(null);

  const move = useAction((categoryId: string) => knowledge.moveSources([source.id], categoryId));
  const rename = useAction(async (title: string) => {
    const outcome = await knowledge.renameSource(source.id, title);
    closeSheet();
    if (!outcome.ok) showFailure(outcome.code);
  });

  return (
    <>
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={source.title}
        actions={[
          { label: t('common.rename'), icon: Pencil, onPress: () => onOpenSheet('rename') },
          {
            label: t('knowledge.detail.changeCategory'),
            icon: FolderInput,
            onPress: () => onOpenSheet('category'),
          },
          { label: t('knowledge.topics.edit'), icon: Hash, onPress: () => onOpenSheet('topics') },
          {
            label: t('knowledge.detail.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => onOpenSheet('delete'),
          },
        ]}
      />
      <TextPromptSheet
        visible={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('knowledge.detail.renameTitle')}
        label={t('common.title')}
        initialValue={source.title}
        inputProps={{ maxLength: MAX_TITLE_LENGTH }}
        submitLabel={t('common.save')}
        loading={rename.isPending}
        onSubmit={rename.run}
      />
      <CategoryPicker
        visible={openSheet === 'category'}
        onClose={closeSheet}
        selectedCategoryId={source.categoryId}
        onSelect={move.run}
      />
      <TopicsSheet source={source} visible={openSheet === 'topics'} onClose={closeSheet} />
      <DeleteSourcesSheet
        sourceIds={openSheet === 'delete' ? [source.id] : []}
        sourceTitle={source.title}
        onClose={closeSheet}
        onDeleted={leaveScreen}
      />
    </>
  );
}
