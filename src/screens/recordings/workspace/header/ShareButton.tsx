import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import Copy from 'lucide-react-native/icons/copy';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFormat } from '../../../../core/transcripts/formatTranscript';
import { useServices } from '../../../../state/services';
import { useAction } from '../../../../state/useAction';
import { useCopyText } from '../../../../state/useCopyText';
import { ActionSheet, type SheetAction } from '../../../../ui/ActionSheet';
import { IconButton } from '../../../../ui/IconButton';

const FORMAT_ICONS = { text: FileText, markdown: FileCode, srt: Captions };

export function ShareButton({ recordingId, hasTranscript }: { recordingId: string; hasTranscript: boolean }) {
  const { t } = useTranslation();
  const { transcripts } = useServices();
  const copyText = useCopyText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const unclearLabel = t('workspace.paragraph.unclear');

  const copyTranscript = useAction(async () =>
    copyText(await transcripts.exportTranscript(recordingId, { format: 'text', unclearLabel })),
  );
  const shareTranscript = useAction((format: ExportFormat) =>
    transcripts.shareTranscript(recordingId, { format, unclearLabel }),
  );
  const shareAudio = useAction(() => transcripts.shareAudio(recordingId));

  const transcriptActions: SheetAction[] = [
    { icon: Copy, label: t('workspace.export.copy'), onPress: copyTranscript.run },
    ...(['text', 'markdown', 'srt'] as const).map((format) => ({
      icon: FORMAT_ICONS[format],
      tone: 'info' as const,
      label: t(`workspace.export.${format}`),
      description: t(`workspace.export.${format}Description`),
      onPress: () => shareTranscript.run(format),
    })),
  ];
  const audioAction: SheetAction = {
    icon: AudioLines,
    tone: 'accent',
    label: t('workspace.export.audio'),
    description: t('workspace.export.audioDescription'),
    onPress: shareAudio.run,
  };

  return (
    <>
      <IconButton icon={Share} label={t('common.share')} onPress={() => setIsSheetVisible(true)} />
      <ActionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('common.share')}
        actions={hasTranscript ? [...transcriptActions, audioAction] : [audioAction]}
      />
    </>
  );
}
