import type { AudioPlayer, PlayerStatus } from '../../src/ports/AudioPlayer';
import type { FileStore } from '../../src/ports/FileStore';
import { createListeners } from '../fakes/listeners';

const STATUS_EVENT_NAMES = ['timeupdate', 'play', 'pause', 'ended'];

export function createAudioElementPlayer(fileStore: FileStore): AudioPlayer {
  const audio = new Audio();
  const listeners = createListeners<[PlayerStatus]>();

  function notifyStatus(): void {
    if (!audio.src) return;
    const positionMs = Math.round(audio.currentTime * 1000);
    listeners.notify({ positionMs, isPlaying: !audio.paused, hasEnded: audio.ended });
  }
  STATUS_EVENT_NAMES.forEach((eventName) => audio.addEventListener(eventName, notifyStatus));

  async function unload(): Promise<void> {
    URL.revokeObjectURL(audio.src);
    audio.removeAttribute('src');
    audio.load();
  }

  return {
    async load({ path }) {
      await unload();
      audio.src = await fileStore.getUri(path);
      await new Promise((resolve, reject) => {
        audio.onloadedmetadata = resolve;
        audio.onerror = () => reject(new Error(`Cannot play path (${path}): ${audio.error?.message}`));
      });
    },
    unload,
    play: () => audio.play(),
    pause: async () => audio.pause(),
    seekTo: async (positionMs) => void (audio.currentTime = positionMs / 1000),
    setRate(rate) {
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
    subscribe: listeners.subscribe,
  };
}
