import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecorderStartFailureCode } from '../../../core/recordings/recorder/openCapture';
import { useAppNavigation } from '../../../state/routes';
import { useAdapters, useServices } from '../../../state/services';
import { useAction, useShowFailure } from '../../../state/useAction';
import { useFormatters } from '../../../state/useFormatters';
import { useLeaveScreen } from '../../../state/useLeaveScreen';

/** Starts a recording when the screen opens, unless one is running, and leaves the screen when the user ends it. */
export function useRecorderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leaveScreen = useLeaveScreen();
  const { clock, haptics } = useAdapters();
  const { recorder } = useServices().recordings;
  const { formatDate, formatTimeOfDay } = useFormatters();
  const showFailure = useShowFailure();
  const [failureCode, setFailureCode] = useState<RecorderStartFailureCode | null>(null);

  function openRecording(recordingId: string): void {
    recorder.dismissAutoStop();
    if (navigation.isFocused()) navigation.replace('Workspace', { recordingId });
  }

  const start = useAction(async () => {
    const now = clock.now();
    const title = t('recordings.recorder.defaultTitle', {
      date: formatDate(now),
      time: formatTimeOfDay(now),
    });
    // iOS mutes haptics while the microphone is in use.
    haptics.play('impact');
    const outcome = await recorder.start(title);
    setFailureCode(outcome.ok ? null : outcome.code);
  }).run;

  const stop = useAction(async () => {
    const outcome = await recorder.stop().catch((error: unknown) => {
      // The microphone is released, and the next launch recovers the recording.
      leaveScreen();
      throw error;
    });
    if (!outcome.ok) {
      showFailure(outcome.code);
      return leaveScreen();
    }
    haptics.play('success');
    openRecording(outcome.value);
  });

  const discard = useAction(async () => {
    await recorder.discard();
    leaveScreen();
  }).run;

  const startOnOpen = useEffectEvent(start);
  useEffect(() => startOnOpen(), []);

  return {
    failureCode,
    start,
    stop: () => !stop.isPending && stop.run(),
    discard,
    leaveScreen,
    openRecording,
  };
}
