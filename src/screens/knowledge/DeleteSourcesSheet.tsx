import { useTranslation } from 'react-i18next';

import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useToast } from '../../ui/useToast';

interface DeleteSourcesSheetProps {
  /** The sheet is visible while this is not empty. */
  sourceIds: readonly string[];
  /** Named in the question when it is the only source. */
  sourceTitle?: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteSourcesSheet({ sourceIds, sourceTitle, onClose, onDeleted }: DeleteSourcesSheetProps) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const showToast = useToast();
  const count = sourceIds.length;

  const deleteSources = useAction(async () => {
    await knowledge.deleteSources(sourceIds);
    showToast({ message: t('knowledge.deletion.done', { count }) });
    onDeleted?.();
  });

  return (
    <ConfirmSheet
      visible={count > 0}
      onClose={onClose}
      title={
        sourceTitle
          ? t('knowledge.deletion.namedTitle', { name: sourceTitle })
          : t('knowledge.deletion.title', { count })
      }
      message={t('knowledge.deletion.message', { count })}
      actions={[{ label: t('common.delete'), destructive: true, onPress: deleteSources.run }]}
    />
  );
}
