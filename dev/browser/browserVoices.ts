import type { SpeechSynthesizer } from '../../src/ports/SpeechSynthesizer';

export function createBrowserVoices(): SpeechSynthesizer {
  return {
    listOfflineVoices: async () =>
      speechSynthesis
        .getVoices()
        .filter((voice) => voice.localService)
        .map((voice) => ({ id: voice.voiceURI, language: voice.lang })),
    speak: (text, { id }) =>
      new Promise((resolve) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.voice = speechSynthesis.getVoices().find((voice) => voice.voiceURI === id) ?? null;
        // cancel() raises the error event instead of the end event.
        utterance.onend = utterance.onerror = () => resolve();
        speechSynthesis.speak(utterance);
      }),
    stop: async () => speechSynthesis.cancel(),
  };
}
