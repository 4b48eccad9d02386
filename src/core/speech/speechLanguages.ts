/**
 * The Whisper languages that the base and small models have enough training data for.
 * `code` is a Whisper language code, with a script subtag for Chinese.
 */
export const SPEECH_LANGUAGES = (
  [
    ['af', 'Afrikaans', 'Afrikaans'],
    ['ar', 'العربية', 'Arabic'],
    ['hy', 'Հայերեն', 'Armenian'],
    ['az', 'Azərbaycanca', 'Azerbaijani'],
    ['be', 'Беларуская', 'Belarusian'],
    ['bs', 'Bosanski', 'Bosnian'],
    ['bg', 'Български', 'Bulgarian'],
    ['ca', 'Català', 'Catalan'],
    ['zh-Hans', '简体中文', 'Chinese (Simplified)'],
    ['zh-Hant', '繁體中文', 'Chinese (Traditional)'],
    ['hr', 'Hrvatski', 'Croatian'],
    ['cs', 'Čeština', 'Czech'],
    ['da', 'Dansk', 'Danish'],
    ['nl', 'Nederlands', 'Dutch'],
    ['en', 'English', 'English'],
    ['et', 'Eesti', 'Estonian'],
    ['fi', 'Suomi', 'Finnish'],
    ['fr', 'Français', 'French'],
    ['gl', 'Galego', 'Galician'],
    ['de', 'Deutsch', 'German'],
    ['el', 'Ελληνικά', 'Greek'],
    ['he', 'עברית', 'Hebrew'],
    ['hi', 'हिन्दी', 'Hindi'],
    ['hu', 'Magyar', 'Hungarian'],
    ['is', 'Íslenska', 'Icelandic'],
    ['id', 'Bahasa Indonesia', 'Indonesian'],
    ['it', 'Italiano', 'Italian'],
    ['ja', '日本語', 'Japanese'],
    ['kn', 'ಕನ್ನಡ', 'Kannada'],
    ['kk', 'Қазақша', 'Kazakh'],
    ['ko', '한국어', 'Korean'],
    ['lv', 'Latviešu', 'Latvian'],
    ['lt', 'Lietuvių', 'Lithuanian'],
    ['mk', 'Македонски', 'Macedonian'],
    ['ms', 'Bahasa Melayu', 'Malay'],
    ['mi', 'Māori', 'Maori'],
    ['mr', 'मराठी', 'Marathi'],
    ['ne', 'नेपाली', 'Nepali'],
    ['no', 'Norsk', 'Norwegian'],
    ['fa', 'فارسی', 'Persian'],
    ['pl', 'Polski', 'Polish'],
    ['pt', 'Português', 'Portuguese'],
    ['ro', 'Română', 'Romanian'],
    ['ru', 'Русский', 'Russian'],
    ['sr', 'Српски', 'Serbian'],
    ['sk', 'Slovenčina', 'Slovak'],
    ['sl', 'Slovenščina', 'Slovenian'],
    ['es', 'Español', 'Spanish'],
    ['sw', 'Kiswahili', 'Swahili'],
    ['sv', 'Svenska', 'Swedish'],
    ['tl', 'Tagalog', 'Tagalog'],
    ['ta', 'தமிழ்', 'Tamil'],
    ['th', 'ไทย', 'Thai'],
    ['tr', 'Türkçe', 'Turkish'],
    ['uk', 'Українська', 'Ukrainian'],
    ['ur', 'اردو', 'Urdu'],
    ['vi', 'Tiếng Việt', 'Vietnamese'],
    ['cy', 'Cymraeg', 'Welsh'],
  ] as const
).map(([code, nativeName, englishName]) => ({ code, nativeName, englishName }));

/** Whisper has one code for both Chinese scripts, and continues in the script of its prompt. */
const SCRIPT_PROMPTS: Readonly<Record<string, string>> = {
  'zh-Hans': '以下是普通话的简体中文记录。',
  'zh-Hant': '以下是國語的繁體中文記錄。',
};

/** Drops the script or region subtag of a BCP 47 tag. */
export function getWhisperLanguage(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** Returns the prompt that selects the script of `languageTag`, or an empty string. */
export function getScriptPrompt(languageTag: string): string {
  return SCRIPT_PROMPTS[languageTag] ?? '';
}
