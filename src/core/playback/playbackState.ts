export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2] as const;

/** Equal to the interval of the lock-screen controls, which expo-audio fixes. */
export const SKIP_INTERVAL_MS = 10_000;

export interface PlaybackState {
  recordingId: string;
  status: 'loading' | 'ready' | 'failed';
  isPlaying: boolean;
}

export function clampPosition(positionMs: number, durationMs: number): number {
  return Math.round(Math.min(Math.max(positionMs, 0), durationMs));
}
