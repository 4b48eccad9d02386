import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../core/knowledge/limits';
import type { Recording } from '../../core/recordings/recordingStore';
import { useServices } from '../../state/services';
import { useAction, useShowFailure } from '../../state/useAction';
import { TextPromptSheet } from '../../ui/TextPromptSheet';

interface RenameRecordingSheetProps {
  /** Null hides the sheet. */
  recording: Pick<Recording, 'id' | 'title'> | null;
  onClose: () => void;
}

export function RenameRecordingSheet({ recording, onClose }: RenameRecordingSheetProps) {
  const { t } = useTranslation();
  const { recordings } = useServices();
  const showFailure = useShowFailure();
  const rename = useAction(async (title: string) => {
    if (!recording) return;
    const outcome = await recordings.renameRecording(recording.id, title);
    onClose();
    if (!outcome.ok) showFailure(outcome.code);
  });

  return (
    <TextPromptSheet
      visible={recording !== null}
      title={t('recordings.rename.title')}
      label={t('common.title')}
      initialValue={recording?.title}
      submitLabel={t('common.save')}
      inputProps={{ maxLength: MAX_TITLE_LENGTH }}
      loading={rename.isPending}
      onSubmit={rename.run}
      onClose={onClose}
    />
  );
}
