import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_RECORDING_DURATION_HOURS } from '../../../core/recordings/limits';
import type { RecorderStartFailureCode } from '../../../core/recordings/recorder/openCapture';
import { useAdapters, useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Spinner } from '../../../ui/Spinner';

interface IdleRecorderProps {
  failureCode: RecorderStartFailureCode | null;
  onRetry: () => void;
  onOpenRecording: (recordingId: string) => void;
}

/** The recorder before capture starts, when it cannot start, and after it stopped by itself. */
export function IdleRecorder({ failureCode, onRetry, onOpenRecording }: IdleRecorderProps) {
  const { t } = useTranslation();
  const autoStop = useAtomValue(useServices().recordings.recorder.autoStopAtom);
  const openSettings = useAction(useAdapters().urlOpener.openAppSettings).run;

  if (failureCode === 'microphone_denied') {
    return (
      <EmptyState
        icon={MicOff}
        tone="danger"
        title={t('recordings.recorder.denied.title')}
        message={t('recordings.recorder.denied.message')}
        actions={
          <>
            <Button label={t('common.openPhoneSettings')} onPress={() => openSettings()} />
            <Button label={t('common.retry')} variant="plain" onPress={onRetry} />
          </>
        }
      />
    );
  }
  if (failureCode) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('recordings.recorder.startFailedTitle')}
        message={t(`failures.${failureCode}`)}
        actions={<Button label={t('common.retry')} onPress={onRetry} />}
      />
    );
  }
  if (autoStop) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="accent"
        title={t('recordings.autoStop.title')}
        message={t(`recordings.autoStop.${autoStop.reason}`, { hours: MAX_RECORDING_DURATION_HOURS })}
        actions={
          <Button label={t('recordings.open')} onPress={() => onOpenRecording(autoStop.recordingId)} />
        }
      />
    );
  }
  return (
    <View style={styles.loading}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
