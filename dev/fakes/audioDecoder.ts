// SKELETON: the owner replaces this file.
import type { AudioDecoder } from '../../src/ports/AudioDecoder';

export function createFakeAudioDecoder(_options?: object) {
  return {} as AudioDecoder;
}
