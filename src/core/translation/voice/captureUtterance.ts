import type { RecorderSession } from '../../../ports/AudioRecorder';
import type { Clock } from '../../../ports/Clock';
import type { CoreContext } from '../../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { isStorageFullError } from '../../runtime/storageReserve';
import { concatenateSamples, sliceSamples } from '../../speech/pcm';
import { MAX_UTTERANCE_MS, MIN_UTTERANCE_MS } from '../limits';

const POLL_INTERVAL_MS = 100;

export type CaptureFailureCode =
  'microphone_denied' | 'microphone_unavailable' | 'insufficient_storage' | 'utterance_too_short';

export interface CaptureProgress {
  durationMs: number;
  levelDb: number;
}

interface CaptureOptions {
  /** Aborted when the user releases the button. */
  releaseSignal: AbortSignal;
  signal: AbortSignal;
  onProgress(progress: CaptureProgress): void;
  /** Called when the microphone stops capturing. */
  onEnd(): void;
}

/** Resolves with the captured duration at the release, at the maximum length, or when the system interrupts. */
function waitForEnd(clock: Clock, session: RecorderSession, { releaseSignal, onProgress }: CaptureOptions) {
  return new Promise<number>((resolve) => {
    let durationMs = 0;
    let cancelTimer = () => {};

    function pollStatus(): void {
      cancelTimer();
      const status = session.getStatus();
      // A stopped session reports a duration of 0.
      durationMs = Math.max(durationMs, status.durationMs);
      if (releaseSignal.aborted || status.state !== 'recording' || durationMs >= MAX_UTTERANCE_MS) {
        releaseSignal.removeEventListener('abort', pollStatus);
        resolve(durationMs);
        return;
      }
      onProgress({ durationMs, levelDb: status.levelDb });
      cancelTimer = clock.setTimer(pollStatus, POLL_INTERVAL_MS);
    }

    releaseSignal.addEventListener('abort', pollStatus);
    pollStatus();
  });
}

async function recordSession({ adapters }: CoreContext, session: RecorderSession, options: CaptureOptions) {
  try {
    if (options.releaseSignal.aborted) return 0;
    await session.record();
    return await waitForEnd(adapters.clock, session, options);
  } finally {
    options.onEnd();
    // The file is decodable without being finalized, so a failed stop must not discard it.
    await session
      .stop()
      .catch((error: unknown) => adapters.errorReporter.report(error, 'stop the utterance'));
  }
}

async function recordAndDecode(context: CoreContext, options: CaptureOptions) {
  const { audioDecoder, audioRecorder, fileStore } = context.adapters;
  const session = await audioRecorder.prepareSession({ continuesInBackground: false });
  try {
    if ((await recordSession(context, session, options)) < MIN_UTTERANCE_MS)
      return fail('utterance_too_short');
    const chunks: Int16Array[] = [];
    await audioDecoder.decode(session.path, {
      startMs: 0,
      signal: options.signal,
      onChunk: (samples) => void chunks.push(samples),
    });
    return succeed(sliceSamples(concatenateSamples(chunks), 0, MAX_UTTERANCE_MS));
  } finally {
    await fileStore.delete(session.path);
  }
}

/** Records until `releaseSignal` is aborted and resolves with the PCM samples. The capture file is always deleted. */
export async function captureUtterance(
  context: CoreContext,
  options: CaptureOptions,
): Promise<Outcome<Int16Array, CaptureFailureCode>> {
  const { audioRecorder, errorReporter } = context.adapters;
  if ((await audioRecorder.requestPermission()) !== 'granted') return fail('microphone_denied');
  if (options.releaseSignal.aborted) return fail('utterance_too_short');
  try {
    return await recordAndDecode(context, options);
  } catch (error) {
    if (isStorageFullError(error)) return fail('insufficient_storage');
    errorReporter.report(error, 'capture an utterance');
    return fail('microphone_unavailable');
  }
}
