import { atom } from 'jotai/vanilla';

import type { CoreContext } from '../../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { LANGUAGE_CODES, type LanguageCode } from '../languages';
import type { Translation } from '../Translation';
import { findVoice } from './findVoice';

export type SpeechOutput = ReturnType<typeof createSpeechOutput>;
export type SpeakableTranslation = Pick<Translation, 'id' | 'to' | 'output'>;
export type SpeechResult = Outcome<undefined, 'voice_missing' | 'speech_failed'>;

/** Speaks one translation at a time, with an offline voice only. It uses no quota. */
export function createSpeechOutput({ adapters, store, tasks }: CoreContext) {
  const { deviceInfo, errorReporter, speechSynthesizer } = adapters;
  /** A new object for each call of `speak`, so that a replaced call can tell. */
  const currentSpeechAtom = atom<{ translationId: string } | null>(null);

  async function stop(): Promise<void> {
    if (!store.get(currentSpeechAtom)) return;
    store.set(currentSpeechAtom, null);
    await speechSynthesizer.stop();
  }

  tasks.onShutdown(stop);

  return {
    speakingIdAtom: atom((get) => get(currentSpeechAtom)?.translationId ?? null),
    async listSpeakableLanguages(): Promise<LanguageCode[]> {
      const voices = await speechSynthesizer.listOfflineVoices();
      return LANGUAGE_CODES.filter((language) => findVoice(voices, language, []));
    },
    /** Resolves when the speech ends, is stopped or is replaced. */
    async speak({ id, to, output }: SpeakableTranslation): Promise<SpeechResult> {
      const speech = { translationId: id };
      const isCurrent = () => store.get(currentSpeechAtom) === speech;
      const stopping = stop();
      store.set(currentSpeechAtom, speech);
      try {
        await stopping;
        const voice = findVoice(
          await speechSynthesizer.listOfflineVoices(),
          to,
          deviceInfo.getPreferredLocales(),
        );
        if (!voice) return fail('voice_missing');
        if (isCurrent()) await speechSynthesizer.speak(output, voice);
        return succeed();
      } catch (error) {
        errorReporter.report(error, 'speak a translation');
        return fail('speech_failed');
      } finally {
        if (isCurrent()) store.set(currentSpeechAtom, null);
      }
    },
    stop,
  };
}
