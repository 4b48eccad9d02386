const ASCII_TEXT = /^\p{ASCII}*$/u;

// Marks that writers may omit: Latin, Greek and Cyrillic diacritics, and Hebrew and Arabic vowel points.
// The marks of Indic scripts, Thai and kana distinguish words, so they are kept.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;
// Soft hyphen, tatweel, joiners, direction marks, byte order mark and variation selectors.
const INVISIBLE_CHARACTERS = /[\u00ad\u0640\u200c-\u200f\u2060\ufeff]|[\ufe00-\ufe0f]/g;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Arabic-Indic, Persian and Thai digits: the low four bits of the code point are the value.
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;

/** Removes differences of case, diacritics and character width. The result can differ in length from `text`. */
export function foldText(text: string): string {
  if (ASCII_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(NATIVE_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf));
}
