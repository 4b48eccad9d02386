import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { ModelSetState } from '../../core/models/modelSetState';
import { Notice } from '../../ui/Notice';

interface ModelSetNoticeProps {
  set: ModelSetState;
  onDownload: () => void;
}

/** Explains why the download of `set` is not moving, and offers the next action. */
export function ModelSetNotice({ set, onDownload }: ModelSetNoticeProps) {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: onDownload };

  switch (set.phase ?? set.status) {
    case 'corrupt':
      return (
        <Notice
          tone="danger"
          message={t('models.notices.corrupt')}
          action={{ label: t('models.actions.downloadAgain'), onPress: onDownload }}
        />
      );
    case 'stalled':
      return <Notice tone="warning" message={t('models.notices.stalled')} action={retryAction} />;
    case 'storageFull':
      return <Notice tone="danger" message={t('failures.insufficient_storage')} action={retryAction} />;
    case 'waitingForWifi':
      return (
        <Notice
          icon={WifiOff}
          message={t('models.notices.waitingForWifi')}
          action={{ label: t('models.cellular.allow'), onPress: onDownload }}
        />
      );
    default:
      return null;
  }
}
