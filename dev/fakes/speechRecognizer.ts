// SKELETON: the owner replaces this file.
import type { SpeechRecognizer } from '../../src/ports/SpeechRecognizer';

export function createFakeSpeechRecognizer(_options?: object) {
  return {} as SpeechRecognizer;
}
