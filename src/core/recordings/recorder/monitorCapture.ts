import type { RecorderStatus } from '../../../ports/AudioRecorder';
import type { CoreContext } from '../../runtime/CoreContext';
import { getAvailableBytes } from '../../runtime/storageReserve';
import type { Capture } from './openCapture';
import {
  findAutoStopReason,
  getLowStorageMinutes,
  getRemainingStorageMs,
  isZeroInput,
  normalizeLevel,
  POLL_INTERVAL_MS,
  STORAGE_CHECK_INTERVAL_MS,
  ZERO_INPUT_WARNING_MS,
  type AutoStopReason,
  type RecorderState,
} from './recorderState';

interface CaptureObserver {
  onStateChange(fields: Partial<RecorderState>): void;
  onLevel(level: number): void;
  onAutoStop(reason: AutoStopReason): void;
}

export type CaptureMonitor = ReturnType<typeof monitorCapture>;

/** Polls the session, because the system pauses, resumes and stops a recorder without an event. */
export function monitorCapture(
  { adapters, db, tasks }: CoreContext,
  { recordingId, session }: Capture,
  observer: CaptureObserver,
) {
  let isPausedByUser = false;
  let isStopped = false;
  let durationMs = 0;
  let zeroInputMs = 0;
  let pollCount = 0;
  let cancelTimer = adapters.clock.setTimer(pollStatus, POLL_INTERVAL_MS);

  function getPhase({ state }: RecorderStatus): RecorderState['phase'] {
    if (isPausedByUser) return 'paused';
    return state === 'recording' ? 'recording' : 'interrupted';
  }

  function readStatus(): RecorderStatus {
    const status = session.getStatus();
    // A recorder that the system stopped reports a duration of zero.
    durationMs = Math.max(durationMs, Math.round(status.durationMs));
    return status;
  }

  function publishState(status: RecorderStatus): void {
    observer.onStateChange({
      phase: getPhase(status),
      durationMs: durationMs - (durationMs % 1000),
      isInputSilent: zeroInputMs >= ZERO_INPUT_WARNING_MS,
    });
  }

  async function checkStorage(): Promise<void> {
    const remainingMs = getRemainingStorageMs(await getAvailableBytes(adapters.fileStore), durationMs);
    if (isStopped) return;
    if (remainingMs <= 0) return observer.onAutoStop('storage');
    observer.onStateChange({ remainingStorageMinutes: getLowStorageMinutes(remainingMs) });
    // A recovered recording shows this duration until it is decoded.
    await db.updateTable('recordings').set({ durationMs }).where('id', '=', recordingId).execute();
  }

  function pollStatus(): void {
    const status = readStatus();
    const stopReason = findAutoStopReason(status);
    if (stopReason) return observer.onAutoStop(stopReason);
    cancelTimer = adapters.clock.setTimer(pollStatus, POLL_INTERVAL_MS);

    // iOS restarts every paused recorder when an interruption ends, also one that the user paused.
    if (isPausedByUser && status.state === 'recording') tasks.run('keep the recorder paused', session.pause);
    const isCapturing = getPhase(status) === 'recording';
    zeroInputMs = isCapturing && isZeroInput(status.levelDb) ? zeroInputMs + POLL_INTERVAL_MS : 0;
    if (isCapturing) observer.onLevel(normalizeLevel(status.levelDb));
    publishState(status);

    pollCount += 1;
    if ((pollCount * POLL_INTERVAL_MS) % STORAGE_CHECK_INTERVAL_MS === 0)
      tasks.run('check recording storage', checkStorage);
  }

  return {
    getDurationMs(): number {
      readStatus();
      return durationMs;
    },
    async setPaused(isPaused: boolean): Promise<void> {
      isPausedByUser = isPaused;
      await (isPaused ? session.pause() : session.record());
      if (!isStopped) publishState(readStatus());
    },
    stop(): void {
      isStopped = true;
      cancelTimer();
    },
  };
}
