import type { SpeechSynthesizer } from '../../src/ports/SpeechSynthesizer';
import type { ControlValues } from '../controls';
import { createFakeSpeechSynthesizer } from '../fakes/speechSynthesizer';

function createBrowserVoices(): SpeechSynthesizer {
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

/** Headless Chromium and some Linux browsers have no voices, so the silent fake is also offered. */
export function createSelectableVoices(getMode: () => ControlValues['voices']) {
  const fakeVoices = createFakeSpeechSynthesizer();
  const browserVoices = createBrowserVoices();
  const getVoices = () => (getMode() === 'browser' ? browserVoices : fakeVoices);
  const synthesizer: SpeechSynthesizer = {
    listOfflineVoices: async () => (getMode() === 'none' ? [] : getVoices().listOfflineVoices()),
    speak: (text, voice) => getVoices().speak(text, voice),
    stop: () => getVoices().stop(),
  };
  return { ...fakeVoices, ...synthesizer };
}
