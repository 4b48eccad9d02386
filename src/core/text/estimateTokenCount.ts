const LATIN_CHARACTERS_PER_TOKEN = 3.3;
const CYRILLIC_AND_ARABIC_CHARACTERS_PER_TOKEN = 2;

function countCharacters(text: string, runPattern: RegExp): number {
  return text.length - text.replace(runPattern, '').length;
}

/**
 * Estimates the token count of a byte-pair tokenizer without loading one. It is meant to err on the high side for
 * prose: each digit, and each character of a script not named above, counts as one token.
 */
export function estimateTokenCount(text: string): number {
  const latinCount = countCharacters(text, /[\sA-Za-z.,']+/g);
  const cyrillicAndArabicCount = countCharacters(text, /[\u0400-\u04ff\u0620-\u064a]+/g);
  return Math.ceil(
    latinCount / LATIN_CHARACTERS_PER_TOKEN +
      cyrillicAndArabicCount / CYRILLIC_AND_ARABIC_CHARACTERS_PER_TOKEN +
      (text.length - latinCount - cyrillicAndArabicCount),
  );
}
