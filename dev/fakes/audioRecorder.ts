// SKELETON: the owner replaces this file.
import type { AudioRecorder } from '../../src/ports/AudioRecorder';

export function createFakeAudioRecorder(_options?: object) {
  return {} as AudioRecorder;
}
