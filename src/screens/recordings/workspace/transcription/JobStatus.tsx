import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TranscriptionJob } from '../../../../core/transcription/TranscriptionService';
import { useServices } from '../../../../state/services';
import { useAction } from '../../../../state/useAction';
import { useFormatters } from '../../../../state/useFormatters';
import { Button } from '../../../../ui/Button';
import { ConfirmSheet } from '../../../../ui/ConfirmSheet';
import { Notice } from '../../../../ui/Notice';
import { spacing } from '../../../../ui/tokens';
import { ProgressCard } from '../ProgressCard';
import { useTranscribe } from './useTranscribe';

interface JobStatusProps {
  recordingId: string;
  durationMs: number;
  job: TranscriptionJob;
}

/** A queued, running or failed transcription. */
export function JobStatus({ recordingId, durationMs, job }: JobStatusProps) {
  const { t } = useTranslation();
  const { recordings, transcription } = useServices();
  const { formatPercent, formatTimeLeft } = useFormatters();
  const runningProgress = useAtomValue(transcription.progressAtom);
  const progress = runningProgress?.recordingId === recordingId ? runningProgress : null;
  // A job waits for the seekable file, so a failure to make that file would otherwise look like a long queue.
  const preparationFailureCode = useAtomValue(recordings.preparationFailuresAtom)[recordingId];
  const retry = useTranscribe(recordingId);
  const cancel = useAction(() => transcription.cancel(recordingId));
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const requestCancel = job.resumeOffsetMs > 0 ? () => setIsConfirmingCancel(true) : () => cancel.run();
  const timeLeft = progress?.remainingMs == null ? undefined : formatTimeLeft(progress.remainingMs);

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.container}>
      {job.failureCode ? (
        <View style={styles.failure}>
          <Notice
            tone="danger"
            title={t('workspace.job.failedTitle')}
            message={t(`failures.${job.failureCode}`)}
          />
          <View style={styles.buttons}>
            <Button
              size="compact"
              label={t('common.retry')}
              loading={retry.isPending}
              onPress={() => retry.run()}
            />
            <Button
              size="compact"
              variant="neutral"
              label={t('workspace.job.cancel')}
              onPress={requestCancel}
            />
          </View>
        </View>
      ) : (
        <ProgressCard
          title={
            progress
              ? t('recordings.status.runningPercent', { percent: formatPercent(progress.fraction) })
              : t('recordings.status.queued')
          }
          detail={timeLeft}
          progress={progress?.fraction ?? job.resumeOffsetMs / durationMs}
          cancelLabel={t('workspace.job.cancel')}
          onCancel={requestCancel}
        />
      )}
      {preparationFailureCode && (
        <Notice
          tone="danger"
          title={t('workspace.job.preparationFailed')}
          message={t(`failures.${preparationFailureCode}`)}
          action={{ label: t('common.retry'), onPress: () => recordings.retryPreparation() }}
          style={styles.failure}
        />
      )}
      <ConfirmSheet
        visible={isConfirmingCancel}
        onClose={() => setIsConfirmingCancel(false)}
        title={t('workspace.job.cancelTitle')}
        message={t('workspace.job.cancelMessage')}
        cancelLabel={t('workspace.job.keep')}
        actions={[{ label: t('common.discard'), destructive: true, onPress: cancel.run }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // As high as its content. It scrolls only where large text would push the player off the screen.
  container: { flexGrow: 0 },
  failure: { gap: spacing.xs, marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
