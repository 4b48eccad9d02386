import { getLanguage, LANGUAGE_CODES } from '../../src/core/translation/languages';
import type { SpeechSynthesizer, Voice } from '../../src/ports/SpeechSynthesizer';

/** A silent synthesizer that starts with a voice for every translation language. */
export function createFakeSpeechSynthesizer() {
  const utterances: { text: string; language: string }[] = [];
  let voiceLocales = LANGUAGE_CODES.map((code) => getLanguage(code).voiceLocale);
  let isHolding = false;
  let failsNextSpeech = false;
  let endSpeech: (() => void) | null = null;

  const synthesizer: SpeechSynthesizer = {
    listOfflineVoices: async () =>
      voiceLocales.map((language): Voice => ({ id: `voice-${language}`, language })),
    async speak(text, { language }) {
      if (failsNextSpeech) {
        failsNextSpeech = false;
        throw new Error('Injected speech failure');
      }
      utterances.push({ text, language });
      if (isHolding) await new Promise<void>((resolve) => (endSpeech = resolve));
    },
    async stop() {
      endSpeech?.();
      endSpeech = null;
    },
  };

  return {
    ...synthesizer,
    utterances,
    setVoiceLocales: (locales: string[]) => void (voiceLocales = locales),
    failNextSpeech: () => void (failsNextSpeech = true),
    /** Makes each utterance last until it is stopped. */
    holdSpeech: () => void (isHolding = true),
    isSpeaking: () => endSpeech !== null,
  };
}
