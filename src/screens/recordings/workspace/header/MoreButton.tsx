import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recording } from '../../../../core/recordings/recordingStore';
import { formatTimestamp } from '../../../../i18n/formatters';
import { useBookmarkTimes } from '../../../../state/queries/workspace';
import { useServices } from '../../../../state/services';
import { useLeaveScreen } from '../../../../state/useLeaveScreen';
import { ActionSheet, type SheetAction } from '../../../../ui/ActionSheet';
import { IconButton } from '../../../../ui/IconButton';
import { OptionSheet } from '../../../../ui/OptionSheet';
import { DeleteRecordingSheet } from '../../DeleteRecordingSheet';
import { RenameRecordingSheet } from '../../RenameRecordingSheet';

type SheetName = 'menu' | 'bookmarks' | 'rename' | 'delete';

/** `onTranscribeAgain` is omitted while there is no finished transcript. */
export function MoreButton({
  recording,
  onTranscribeAgain,
}: {
  recording: Recording;
  onTranscribeAgain?: () => void;
}) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const leaveScreen = useLeaveScreen();
  const bookmarkTimesMs = useBookmarkTimes(recording.id);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setSheetName(null);

  const actions: SheetAction[] = [
    { icon: Pencil, label: t('common.rename'), onPress: () => setSheetName('rename') },
  ];
  if (bookmarkTimesMs.length > 0) {
    actions.push({
      icon: Bookmark,
      label: t('workspace.menu.bookmarks'),
      onPress: () => setSheetName('bookmarks'),
    });
  }
  if (onTranscribeAgain) {
    actions.push({
      icon: RefreshCw,
      label: t('workspace.transcribe.again.title'),
      onPress: onTranscribeAgain,
    });
  }
  actions.push({
    icon: Trash,
    label: t('common.delete'),
    destructive: true,
    onPress: () => setSheetName('delete'),
  });

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setSheetName('menu')} />
      <ActionSheet
        visible={sheetName === 'menu'}
        onClose={closeSheet}
        title={recording.title}
        actions={actions}
      />
      <OptionSheet
        visible={sheetName === 'bookmarks'}
        onClose={closeSheet}
        title={t('workspace.menu.bookmarks')}
        options={[...new Set(bookmarkTimesMs)].map((value) => ({
          value,
          label: formatTimestamp(value),
          icon: Bookmark,
        }))}
        onSelect={(positionMs) => void playback.seekTo(positionMs)}
      />
      <RenameRecordingSheet recording={sheetName === 'rename' ? recording : null} onClose={closeSheet} />
      <DeleteRecordingSheet
        recording={sheetName === 'delete' ? recording : null}
        onClose={closeSheet}
        onDeleted={leaveScreen}
      />
    </>
  );
}
