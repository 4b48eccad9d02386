import type { AudioPlayer, PlayerStatus } from '../../src/ports/AudioPlayer';
import type { Clock } from '../../src/ports/Clock';
import type { FileStore } from '../../src/ports/FileStore';
import { createListeners } from './listeners';

const STATUS_INTERVAL_MS = 250;

/** Advances its position with `clock`. It decodes nothing, so a track ends only through `finishTrack`. */
export function createFakeAudioPlayer({ clock, fileStore }: { clock: Clock; fileStore: FileStore }) {
  const listeners = createListeners<[PlayerStatus]>();
  let track: { path: string; title: string } | null = null;
  let positionMs = 0;
  let rate = 1;
  let cancelTimer: (() => void) | null = null;

  function notifyStatus(hasEnded = false): void {
    listeners.notify({ positionMs, isPlaying: cancelTimer !== null, hasEnded });
  }

  function scheduleStatus(): void {
    cancelTimer = clock.setTimer(() => {
      positionMs += Math.round(STATUS_INTERVAL_MS * rate);
      scheduleStatus();
      notifyStatus();
    }, STATUS_INTERVAL_MS);
  }

  function stopTimer(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  async function unload(): Promise<void> {
    stopTimer();
    track = null;
    positionMs = 0;
  }

  const player: AudioPlayer = {
    async load(nextTrack) {
      await unload();
      if ((await fileStore.getSizeBytes(nextTrack.path)) === null) {
        throw new Error(`No file exists at path (${nextTrack.path})`);
      }
      track = nextTrack;
    },
    unload,
    async play() {
      if (!track) throw new Error('play was called with no loaded track');
      if (!cancelTimer) scheduleStatus();
      notifyStatus();
    },
    async pause() {
      stopTimer();
      notifyStatus();
    },
    async seekTo(nextPositionMs) {
      positionMs = nextPositionMs;
      notifyStatus();
    },
    setRate: (nextRate) => void (rate = nextRate),
    subscribe: listeners.subscribe,
  };

  return {
    ...player,
    getState: () => ({ track, positionMs, rate, isPlaying: cancelTimer !== null }),
    failTrack(errorMessage: string): void {
      stopTimer();
      listeners.notify({ positionMs, isPlaying: false, hasEnded: false, errorMessage });
    },
    finishTrack(): void {
      stopTimer();
      notifyStatus(true);
    },
  };
}
