import type { RecorderSession } from '../../../ports/AudioRecorder';
import type { CoreContext } from '../../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { getAvailableBytes, isStorageFullError } from '../../runtime/storageReserve';
import { CAPTURE_BYTES_PER_SECOND, MAX_RECORDING_DURATION_MS } from '../limits';
import { insertRecording, removeRecording } from '../recordingStore';
import { getRemainingStorageMs } from './recorderState';

export type RecorderStartFailureCode =
  'microphone_denied' | 'microphone_unavailable' | 'insufficient_storage';

export interface Capture {
  recordingId: string;
  session: RecorderSession;
  remainingStorageMs: number;
}

const MIN_REMAINING_STORAGE_MS = 60_000;

async function startSession(
  context: CoreContext,
  title: string,
  remainingStorageMs: number,
): Promise<Capture> {
  const { audioRecorder, clock, fileStore, idGenerator } = context.adapters;
  const maxDurationMs = Math.min(remainingStorageMs, MAX_RECORDING_DURATION_MS);
  const session = await audioRecorder.prepareSession({
    continuesInBackground: true,
    maxSizeBytes: Math.floor((maxDurationMs / 1000) * CAPTURE_BYTES_PER_SECOND),
  });
  const recordingId = idGenerator.createId();
  try {
    // The row comes first, so that the next launch finds the file whenever the process is killed.
    await insertRecording(context.db, {
      id: recordingId,
      title,
      filePath: session.path,
      durationMs: 0,
      origin: 'recorded',
      audioStatus: 'capturing',
      createdAt: clock.now(),
    });
    await session.record();
    return { recordingId, session, remainingStorageMs };
  } catch (error) {
    await session.stop();
    await fileStore.delete(session.path);
    await removeRecording(context, recordingId);
    throw error;
  }
}

/** Checks the permission and the storage, stores the recording's row, and starts capturing. */
export async function openCapture(
  context: CoreContext,
  title: string,
): Promise<Outcome<Capture, RecorderStartFailureCode>> {
  const { audioRecorder, errorReporter, fileStore } = context.adapters;
  if ((await audioRecorder.requestPermission()) !== 'granted') return fail('microphone_denied');
  const remainingStorageMs = getRemainingStorageMs(await getAvailableBytes(fileStore), 0);
  if (remainingStorageMs < MIN_REMAINING_STORAGE_MS) return fail('insufficient_storage');
  try {
    return succeed(await startSession(context, title, remainingStorageMs));
  } catch (error) {
    if (isStorageFullError(error)) return fail('insufficient_storage');
    errorReporter.report(error, 'start recording');
    return fail('microphone_unavailable');
  }
}
