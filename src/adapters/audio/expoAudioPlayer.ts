import { createAudioPlayer, type AudioPlayer as NativePlayer, type AudioStatus } from 'expo-audio';

import type { AudioPlayer, PlayerStatus } from '../../ports/AudioPlayer';
import { applyPlaybackMode } from './audioMode';
import { createLockScreenControls } from './lockScreenControls';

const STATUS_INTERVAL_MS = 250;
const LOAD_TIMEOUT_MS = 15_000;
/** The native rate is a 32-bit float. */
const RATE_TOLERANCE = 0.01;

/** `replace` returns at once, and a file that cannot be played is reported only by a status event. */
function loadSource(player: NativePlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.replace({ uri });

    const timer = setTimeout(() => finish(`no status within ${LOAD_TIMEOUT_MS} ms`), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) finish(status.error);
      // An event of the previous source can still be queued, so the property decides.
      else if (player.isLoaded) finish();
    });

    function finish(errorMessage?: string): void {
      clearTimeout(timer);
      subscription.remove();
      if (errorMessage) reject(new Error(`Loading uri (${uri}) failed: ${errorMessage}`));
      else resolve();
    }
  });
}

function describeStatus(status: AudioStatus): PlayerStatus {
  return {
    positionMs: Math.round(status.currentTime * 1000),
    // On iOS `playing` is false while the player waits for data after a seek.
    isPlaying:
      !status.didJustFinish && !status.error && (status.playing || status.timeControlStatus !== 'paused'),
    hasEnded: status.didJustFinish,
    errorMessage: status.error ?? undefined,
  };
}

/** Keeps one native player for the life of the process, because the lock-screen controls belong to it. */
export function createExpoAudioPlayer(resolveUri: (path: string) => string): AudioPlayer {
  // Without `keepAudioSessionActive`, a pause deactivates the iOS audio session under a running recorder.
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  const lockScreenControls = createLockScreenControls(player);
  let loadedTitle: string | null = null;
  let selectedRate = 1;

  function setRate(rate: number): void {
    selectedRate = rate;
    // `medium` is the time-domain pitch algorithm on iOS, which suits speech.
    player.setPlaybackRate(rate, 'medium');
  }

  player.addListener('playbackStatusUpdate', (status) => {
    // ExoPlayer keeps `playWhenReady` at the end, so the next seek would start it again.
    if (status.didJustFinish) player.pause();
    // A source cannot be removed from the player, and the iOS lock screen can still start it.
    if (loadedTitle === null && status.playing) player.pause();
    // iOS resumes at normal speed after an interruption.
    if (status.playing && Math.abs(status.playbackRate - selectedRate) > RATE_TOLERANCE)
      setRate(selectedRate);
  });

  async function unload(): Promise<void> {
    loadedTitle = null;
    player.pause();
    lockScreenControls.clear();
  }

  return {
    async load({ path, title }) {
      await unload();
      await loadSource(player, resolveUri(path));
      loadedTitle = title;
    },
    unload,
    async play() {
      if (loadedTitle === null) throw new Error('play was called with no loaded track');
      await applyPlaybackMode();
      // Android stops background playback after a few minutes unless these controls hold a foreground service.
      lockScreenControls.showTitle(loadedTitle);
      player.play();
    },
    pause: async () => player.pause(),
    // iOS defaults to an unlimited tolerance, which can land seconds away.
    seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    setRate,
    subscribe(listener) {
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (loadedTitle !== null) listener(describeStatus(status));
      });
      return () => subscription.remove();
    },
  };
}
