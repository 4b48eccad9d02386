import { useTranslation } from 'react-i18next';

import type { Recording } from '../../core/recordings/recordingStore';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useToast } from '../../ui/useToast';

interface DeleteRecordingSheetProps {
  /** Null hides the sheet. */
  recording: Pick<Recording, 'id' | 'title' | 'addedSourceId'> | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRecordingSheet({ recording, onClose, onDeleted }: DeleteRecordingSheetProps) {
  const { t } = useTranslation();
  const { recordings } = useServices();
  const showToast = useToast();
  const deletion = useAction(async (deleteSource: boolean) => {
    if (!recording) return;
    await recordings.deleteRecording(recording.id, { deleteSource });
    showToast({ message: t('recordings.delete.deleted') });
    onDeleted?.();
  });

  const hasSource = Boolean(recording?.addedSourceId);
  const createAction = (label: string, deleteSource: boolean) => ({
    label,
    destructive: true,
    onPress: () => deletion.run(deleteSource),
  });
  const actions = hasSource
    ? [
        createAction(t('recordings.delete.keepSource'), false),
        createAction(t('recordings.delete.deleteSource'), true),
      ]
    : [createAction(t('recordings.delete.confirm'), false)];

  return (
    <ConfirmSheet
      visible={recording !== null}
      title={t('recordings.delete.title', { title: recording?.title ?? '' })}
      message={t(hasSource ? 'recordings.delete.messageWithSource' : 'recordings.delete.message')}
      actions={actions}
      onClose={onClose}
    />
  );
}
