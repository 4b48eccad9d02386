import type { TranscriptionOptions } from '../../../../core/transcription/TranscriptionService';
import { useAppNavigation } from '../../../../state/routes';
import { useServices } from '../../../../state/services';
import { useAction, useShowFailure } from '../../../../state/useAction';

/** Queues a transcription. Without options, a failed job resumes. */
export function useTranscribe(recordingId: string, onQueued?: () => void) {
  const { recordings, transcription } = useServices();
  const navigation = useAppNavigation();
  const showFailure = useShowFailure();

  async function offerPro(): Promise<void> {
    const recording = await recordings.getRecording(recordingId);
    // With the status `too_long`, the workspace makes the offer itself.
    if (recording?.transcriptStatus !== 'too_long')
      navigation.navigate('Paywall', { reason: 'transcriptionLength' });
  }

  return useAction(async (options?: TranscriptionOptions) => {
    const outcome = await transcription.enqueue(recordingId, options);
    if (outcome.ok) onQueued?.();
    else if (outcome.code === 'model_missing') navigation.navigate('ModelSetup', { requiredSet: 'speech' });
    else if (outcome.code === 'too_long') await offerPro();
    else showFailure(outcome.code);
  });
}
