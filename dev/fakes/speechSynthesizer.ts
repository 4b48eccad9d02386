// SKELETON: the owner replaces this file.
import type { SpeechSynthesizer } from '../../src/ports/SpeechSynthesizer';

export function createFakeSpeechSynthesizer(_options?: object) {
  return {} as SpeechSynthesizer;
}
