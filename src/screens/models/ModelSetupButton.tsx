import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import type { ModelSetId } from '../../core/models/modelCatalog';
import { isDownloadActive, sumRemainingBytes } from '../../core/models/modelSetState';
import { useServices } from '../../state/services';
import { useFormatters } from '../../state/useFormatters';
import { Button } from '../../ui/Button';

interface ModelSetupButtonProps {
  /** The sets that the user came for. */
  setIds: readonly ModelSetId[];
  onDownload: (setIds: readonly ModelSetId[]) => void;
  onDone: () => void;
}

/** The screen's main action: download what is missing of `setIds`, then return to the previous screen. */
export function ModelSetupButton({ setIds, onDownload, onDone }: ModelSetupButtonProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const sets = useAtomValue(useServices().models.setsAtom);
  const prerequisiteIds = sets.filter(({ id }) => setIds.includes(id)).map((set) => set.prerequisiteSetId);
  const neededSets = sets.filter(({ id }) => setIds.includes(id) || prerequisiteIds.includes(id));
  const missingSets = neededSets.filter(({ status }) => status !== 'ready' && status !== 'downloading');

  if (missingSets.length > 0) {
    return (
      <Button
        label={t('models.actions.downloadAll', { size: formatBytes(sumRemainingBytes(missingSets)) })}
        onPress={() => onDownload(missingSets.map(({ id }) => id))}
      />
    );
  }
  if (neededSets.every(({ status }) => status === 'ready'))
    return <Button label={t('common.done')} onPress={onDone} />;
  const label = sets.some(isDownloadActive)
    ? t('models.actions.continueWhileDownloading')
    : t('common.continue');
  return <Button label={label} onPress={onDone} />;
}
