import type { Voice } from '../../../ports/SpeechSynthesizer';
import { findLanguageCode, getLanguage, type LanguageCode } from '../languages';

/** These voices speak Cantonese, and the model writes Mandarin. */
const CANTONESE_LOCALE = /^zh[-_](HK|MO)/i;

/** Prefers the phone's own region, then the language's usual one. `voices` is in descending order of quality. */
export function findVoice(
  voices: readonly Voice[],
  language: LanguageCode,
  preferredLocales: readonly string[],
): Voice | undefined {
  const candidates = voices.filter((voice) => {
    const voiceLanguage = findLanguageCode(voice.language);
    // A Mandarin voice reads both scripts.
    return voiceLanguage?.split('-')[0] === language.split('-')[0] && !CANTONESE_LOCALE.test(voice.language);
  });
  const regionalVoice = [...preferredLocales, getLanguage(language).voiceLocale]
    .map((locale) => candidates.find((voice) => voice.language === locale))
    .find((voice) => voice !== undefined);
  return regionalVoice ?? candidates[0];
}
