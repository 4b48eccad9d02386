// SKELETON: the owner replaces this file.
import type { AudioPlayer } from '../../src/ports/AudioPlayer';

export function createFakeAudioPlayer(_options?: object) {
  return {} as AudioPlayer;
}
