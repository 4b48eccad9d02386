import { SPEECH_LANGUAGES } from '../speech/speechLanguages';

/**
 * The languages that both the language model and Whisper support. `voiceLocale` is the preferred system voice.
 * `holdToSpeak` is read by a speaker of that language, so it does not follow the interface language.
 */
const LANGUAGES = {
  ar: { voiceLocale: 'ar-SA', holdToSpeak: 'اضغط مطولًا للتحدث' },
  'zh-Hans': { voiceLocale: 'zh-CN', holdToSpeak: '按住说话' },
  'zh-Hant': { voiceLocale: 'zh-TW', holdToSpeak: '按住說話' },
  cs: { voiceLocale: 'cs-CZ', holdToSpeak: 'Podržte a mluvte' },
  da: { voiceLocale: 'da-DK', holdToSpeak: 'Hold for at tale' },
  nl: { voiceLocale: 'nl-NL', holdToSpeak: 'Houd vast en spreek' },
  en: { voiceLocale: 'en-US', holdToSpeak: 'Hold to speak' },
  fi: { voiceLocale: 'fi-FI', holdToSpeak: 'Pidä pohjassa ja puhu' },
  fr: { voiceLocale: 'fr-FR', holdToSpeak: 'Maintenez pour parler' },
  de: { voiceLocale: 'de-DE', holdToSpeak: 'Halten und sprechen' },
  el: { voiceLocale: 'el-GR', holdToSpeak: 'Κρατήστε και μιλήστε' },
  he: { voiceLocale: 'he-IL', holdToSpeak: 'החזיקו כדי לדבר' },
  hi: { voiceLocale: 'hi-IN', holdToSpeak: 'बोलने के लिए दबाए रखें' },
  id: { voiceLocale: 'id-ID', holdToSpeak: 'Tahan untuk bicara' },
  it: { voiceLocale: 'it-IT', holdToSpeak: 'Tieni premuto e parla' },
  ja: { voiceLocale: 'ja-JP', holdToSpeak: '押しながら話す' },
  ko: { voiceLocale: 'ko-KR', holdToSpeak: '누른 채 말하기' },
  no: { voiceLocale: 'nb-NO', holdToSpeak: 'Hold for å snakke' },
  pl: { voiceLocale: 'pl-PL', holdToSpeak: 'Przytrzymaj i mów' },
  pt: { voiceLocale: 'pt-BR', holdToSpeak: 'Segure para falar' },
  ro: { voiceLocale: 'ro-RO', holdToSpeak: 'Ține apăsat și vorbește' },
  ru: { voiceLocale: 'ru-RU', holdToSpeak: 'Удерживайте и говорите' },
  es: { voiceLocale: 'es-ES', holdToSpeak: 'Mantén para hablar' },
  sv: { voiceLocale: 'sv-SE', holdToSpeak: 'Håll in för att tala' },
  th: { voiceLocale: 'th-TH', holdToSpeak: 'กดค้างเพื่อพูด' },
  tr: { voiceLocale: 'tr-TR', holdToSpeak: 'Basılı tutup konuşun' },
  uk: { voiceLocale: 'uk-UA', holdToSpeak: 'Утримуйте й говоріть' },
  vi: { voiceLocale: 'vi-VN', holdToSpeak: 'Giữ để nói' },
};

export type LanguageCode = keyof typeof LANGUAGES;

export interface LanguagePair {
  from: LanguageCode;
  to: LanguageCode;
}

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

export function getLanguage(code: LanguageCode) {
  const speechLanguage = SPEECH_LANGUAGES.find((language) => language.code === code);
  if (!speechLanguage) throw new Error(`code (${code}) is not in SPEECH_LANGUAGES`);
  return { ...speechLanguage, ...LANGUAGES[code] };
}

/** Maps a BCP 47 tag of the phone or of a voice. Android still reports the withdrawn codes `iw` and `in`. */
export function findLanguageCode(locale: string): LanguageCode | undefined {
  const [primarySubtag = ''] = locale.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'zh' || primarySubtag === 'cmn') {
    return /Hant|^[a-z]+[-_](TW|HK|MO)/i.test(locale) ? 'zh-Hant' : 'zh-Hans';
  }
  const aliases: Record<string, LanguageCode> = { nb: 'no', iw: 'he', in: 'id' };
  return aliases[primarySubtag] ?? LANGUAGE_CODES.find((code) => code === primarySubtag);
}

/** Returns what separates two sentences of a paragraph. */
export function getSentenceSeparator(code: LanguageCode): string {
  return code === 'ja' || code.startsWith('zh') ? '' : ' ';
}

export function reversePair({ from, to }: LanguagePair): LanguagePair {
  return { from: to, to: from };
}
