import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '../../components/CategoryPicker';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { useToast } from '../../ui/useToast';

interface MoveSourcesSheetProps {
  visible: boolean;
  sourceIds: readonly string[];
  onClose: () => void;
  onMoved?: () => void;
}

export function MoveSourcesSheet({ sourceIds, onMoved, ...sheetProps }: MoveSourcesSheetProps) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const showToast = useToast();

  const move = useAction(async (categoryId: string) => {
    await knowledge.moveSources(sourceIds, categoryId);
    showToast({ message: t('knowledge.selection.moved', { count: sourceIds.length }), tone: 'success' });
    onMoved?.();
  });

  return <CategoryPicker {...sheetProps} title={t('knowledge.selection.moveTitle')} onSelect={move.run} />;
}
