import type { RecorderStatus } from '../../../ports/AudioRecorder';
import { CAPTURE_BYTES_PER_SECOND, MAX_RECORDING_DURATION_MS } from '../limits';

export interface RecorderState {
  recordingId: string;
  title: string;
  /** `interrupted`: the system paused the recorder, for a call or an alarm. */
  phase: 'recording' | 'paused' | 'interrupted';
  /** Rounded down to a whole second. */
  durationMs: number;
  bookmarkCount: number;
  /** The microphone has delivered only zeros for several seconds. */
  isInputSilent: boolean;
  /** Android without the notification permission: capture pauses while the app is in the background. */
  isBackgroundDenied: boolean;
  /** The whole minutes that still fit in storage, or null from `LOW_STORAGE_MS` upwards. */
  remainingStorageMinutes: number | null;
}

export type AutoStopReason = 'storage' | 'duration_limit' | 'system';

export const POLL_INTERVAL_MS = 100;
export const STORAGE_CHECK_INTERVAL_MS = 5_000;
export const LEVEL_HISTORY_LENGTH = 80;

/** A quiet room measures about -60 dBFS. Only a muted or blocked microphone stays below this level. */
const ZERO_INPUT_LEVEL_DB = -100;
export const ZERO_INPUT_WARNING_MS = 5_000;

const METER_FLOOR_DB = -55;
const LOW_STORAGE_MS = 15 * 60_000;
/** Covers the audio that arrives between two storage checks. */
const STORAGE_MARGIN_MS = 2 * STORAGE_CHECK_INTERVAL_MS;

export function isZeroInput(levelDb: number): boolean {
  return levelDb <= ZERO_INPUT_LEVEL_DB;
}

/** Maps dBFS to the meter's range of 0 to 1. */
export function normalizeLevel(levelDb: number): number {
  return Math.min(1, Math.max(0, 1 - levelDb / METER_FLOOR_DB));
}

/** Returns how much longer a recording of `durationMs` can run. Its m4a copy needs the same byte count. */
export function getRemainingStorageMs(availableBytes: number, durationMs: number): number {
  const availableMs = (availableBytes / CAPTURE_BYTES_PER_SECOND) * 1000;
  return (availableMs - durationMs) / 2 - STORAGE_MARGIN_MS;
}

export function getLowStorageMinutes(remainingStorageMs: number): number | null {
  return remainingStorageMs < LOW_STORAGE_MS ? Math.ceil(remainingStorageMs / 60_000) : null;
}

export function findAutoStopReason(status: RecorderStatus): AutoStopReason | null {
  if (status.state === 'stopped') return 'system';
  // Stops one second early, so that the decoded duration is within the limit too.
  return status.durationMs >= MAX_RECORDING_DURATION_MS - 1000 ? 'duration_limit' : null;
}
