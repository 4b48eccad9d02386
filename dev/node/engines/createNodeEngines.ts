import { createLlamaEmbedder } from '../../../src/adapters/engines/llamaEmbedder';
import { createLlamaLanguageModel } from '../../../src/adapters/engines/llamaLanguageModel';
import { createWhisperRecognizer } from '../../../src/adapters/engines/whisperRecognizer';
import { createWhisperVoiceActivityDetector } from '../../../src/adapters/engines/whisperVoiceActivityDetector';
import { initLlama } from './llamaNode';
import { initWhisper, initWhisperVad } from './whisperNode';

/** The phone's engine adapters, on the Node builds of the same C++ engines. */
export function createNodeEngines(resolvePath: (relativePath: string) => string) {
  return {
    embedder: createLlamaEmbedder(initLlama, resolvePath),
    languageModel: createLlamaLanguageModel(initLlama, resolvePath),
    speechRecognizer: createWhisperRecognizer(initWhisper, resolvePath),
    voiceActivityDetector: createWhisperVoiceActivityDetector(initWhisperVad, resolvePath),
  };
}
