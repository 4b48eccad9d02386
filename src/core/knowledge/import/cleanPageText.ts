const LIGATURE = /[\uFB00-\uFB06]/g;
/** Control characters and unmapped glyphs, which a text layer holds for symbols that have no Unicode value. */
const NON_TEXT = /[^\P{Cc}\n\t]|[\p{Co}\uFFFD]/gu;
/** PDFium marks a line-break hyphen with U+0002 or U+FFFE. */
const SOFT_HYPHEN = /[\u00AD\u0002\uFFFE]\n?/g; // eslint-disable-line no-control-regex
const LINE_BREAK_HYPHEN = /(?<!\p{L})(\p{L}+)[-\u2010]\n(\p{L}+)/gu;
const INLINE_HYPHEN = /(?<!\p{L})(\p{L}+)[-\u2010](?=(\p{L}+))/gu;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ー，、]/u;
const SENTENCE_END = /[.!?:。！？][)"”’」]?$/;
const LIST_ITEM = /^([•▪◦*–-]|\d+[.)])\s/;
/** A line of at least this share of the usual full line was wrapped by the layout. */
const WRAPPED_LINE_RATIO = 0.75;

/** Keeps the hyphen before a capital, and in a compound that the page also spells with one. */
function removeLineBreakHyphens(text: string): string {
  const compounds = new Set(
    Array.from(text.toLowerCase().matchAll(INLINE_HYPHEN), ([, head, tail]) => `${head}-${tail}`),
  );
  return text.replace(LINE_BREAK_HYPHEN, (_match, head: string, tail: string) => {
    const compound = `${head}-${tail}`;
    const isCompound = /^\p{Lu}/u.test(tail) || compounds.has(compound.toLowerCase());
    return isCompound ? compound : head + tail;
  });
}

function getLineSeparator(line: string, nextLine: string, fullLineLength: number): string {
  if (line === '' || nextLine === '' || SENTENCE_END.test(line) || LIST_ITEM.test(nextLine)) return '\n';
  const isWrapped = /^\p{Ll}/u.test(nextLine) || line.length >= fullLineLength * WRAPPED_LINE_RATIO;
  if (!isWrapped) return '\n';
  return UNSPACED_SCRIPT.test(line.slice(-1)) && UNSPACED_SCRIPT.test(nextLine.charAt(0)) ? '' : ' ';
}

function joinWrappedLines(text: string): string {
  const lines = text.split('\n');
  const lengths = lines.map((line) => line.length).sort((first, second) => first - second);
  const fullLineLength = lengths[Math.floor(lengths.length * 0.75)] ?? 0;
  return lines
    .map((line, index) => line + getLineSeparator(line, lines[index + 1] ?? '', fullLineLength))
    .join('');
}

/** Turns a PDF page's lines into running text, without ligatures or line-break hyphens. */
export function cleanPageText(pageText: string): string {
  const text = pageText
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(SOFT_HYPHEN, '')
    .replace(NON_TEXT, '')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC')
    .trim();
  return joinWrappedLines(removeLineBreakHyphens(text))
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
