// SKELETON: the owner replaces this file.
import type { VoiceActivityDetector } from '../../src/ports/VoiceActivityDetector';

export function createFakeVoiceActivityDetector(_options?: object) {
  return {} as VoiceActivityDetector;
}
