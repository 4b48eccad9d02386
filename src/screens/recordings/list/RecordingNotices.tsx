import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_RECORDING_DURATION_HOURS } from '../../../core/recordings/limits';
import { useRecoveredRecordings } from '../../../state/queries/recordings';
import { useAppNavigation } from '../../../state/routes';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Notice } from '../../../ui/Notice';
import { spacing } from '../../../ui/tokens';

/** Reports recovered recordings, an automatic stop and a failed audio preparation. */
export function RecordingNotices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { recordings } = useServices();
  const recoveredRecordings = useRecoveredRecordings().data ?? [];
  const autoStop = useAtomValue(recordings.recorder.autoStopAtom);
  const [preparationFailure] = Object.values(useAtomValue(recordings.preparationFailuresAtom));
  const dismissRecovery = useAction(recordings.dismissRecovery).run;

  function openRecoveredRecording(recordingId: string): void {
    dismissRecovery(recordingId);
    navigation.navigate('Workspace', { recordingId });
  }

  return (
    <>
      {recoveredRecordings.map(({ id, title }) => (
        <Notice
          key={id}
          tone="accent"
          title={t('recordings.recovered.title')}
          message={t('recordings.recovered.message', { title })}
          action={{ label: t('recordings.open'), onPress: () => openRecoveredRecording(id) }}
          onDismiss={() => dismissRecovery(id)}
          style={styles.notice}
        />
      ))}
      {autoStop && (
        <Notice
          tone="warning"
          title={t('recordings.autoStop.title')}
          message={t(`recordings.autoStop.${autoStop.reason}`, { hours: MAX_RECORDING_DURATION_HOURS })}
          onDismiss={recordings.recorder.dismissAutoStop}
          style={styles.notice}
        />
      )}
      {preparationFailure && (
        <Notice
          tone="warning"
          message={t(`failures.${preparationFailure}`)}
          action={{ label: t('common.retry'), onPress: recordings.retryPreparation }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.md } });
