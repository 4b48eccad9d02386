import { useTranslation } from 'react-i18next';

import type { ModelSetId } from '../../core/models/modelCatalog';
import type { ModelSetState } from '../../core/models/modelSetState';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { useFormatters } from '../../state/useFormatters';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface CellularSheetProps {
  /** Null hides the sheet. */
  setIds: readonly ModelSetId[] | null;
  onAnswer: (setIds: readonly ModelSetId[], allowsCellular: boolean) => void;
  onClose: () => void;
}

export function CellularSheet({ setIds, onAnswer, onClose }: CellularSheetProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { models } = useServices();
  const requestedSetIds = setIds ?? [];
  return (
    <ConfirmSheet
      visible={setIds !== null}
      title={t('models.cellular.title')}
      message={t('models.cellular.message', { size: formatBytes(models.getDownloadBytes(requestedSetIds)) })}
      actions={[
        { label: t('models.cellular.allow'), onPress: () => onAnswer(requestedSetIds, true) },
        { label: t('models.cellular.wait'), onPress: () => onAnswer(requestedSetIds, false) },
      ]}
      onClose={onClose}
    />
  );
}

interface DeleteModelSheetProps {
  /** Null hides the sheet. */
  set: ModelSetState | null;
  onClose: () => void;
}

export function DeleteModelSheet({ set, onClose }: DeleteModelSheetProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const deleteSet = useAction(useServices().models.deleteSet);
  const setId = set?.id ?? 'speech';
  const label = set?.storedBytes
    ? t('models.deletion.confirm', { size: formatBytes(set.storedBytes) })
    : t('common.delete');
  return (
    <ConfirmSheet
      visible={set !== null}
      title={t('models.deletion.title', { name: t(`models.sets.${setId}.name`) })}
      message={t(`models.sets.${setId}.deleteMessage`)}
      actions={[{ label, destructive: true, onPress: () => deleteSet.run(setId) }]}
      onClose={onClose}
    />
  );
}
