import { splitSentences } from '../text/splitSentences';

const CODE = '```[^]*?```|`[^`\\n]+`';
const LABEL = '(?:\\^|(?:passages?|sources?) ?)?';
// At most three digits, so that a year in brackets is not a marker.
const NUMBER = '[0-9０-９]{1,3}';
const MARKER = `[\\[【［]${LABEL}(${NUMBER}(?: ?[,;，、–-] ?${LABEL}${NUMBER})*)[\\]】］]`;

/** Matches a marker with the space before it, or a code span, in which brackets are not markers. */
const MARKER_OR_CODE = new RegExp(`${CODE}|( ?)${MARKER}`, 'gi');
const ANY_MARKER = new RegExp(MARKER, 'gi');
const UNFINISHED_MARKER = / ?[[【［][^\]】］\n]{0,12}$/;

/** Expands `1, 3-5` and drops the numbers outside 1 to `maxNumber`. */
function parseNumbers(numberList: string, maxNumber: number): number[] {
  const ranges = numberList.normalize('NFKC').matchAll(/(\d+)(?: ?[–-] ?(\d+))?/g);
  const numbers = [...ranges].flatMap(([, first, last = first]) => {
    const start = Math.max(1, Number(first));
    const length = Math.min(maxNumber, Number(last)) - start + 1;
    return Array.from({ length }, (_, index) => start + index);
  });
  return [...new Set(numbers)];
}

function replaceMarkers(text: string, format: (numberList: string) => string): string {
  return text.replace(MARKER_OR_CODE, (match, space: string, numberList: string | undefined) => {
    if (numberList === undefined) return match;
    const markers = format(numberList);
    return markers && space + markers;
  });
}

/** Rewrites every marker as `[n]` with n from 1 to `passageCount`, and removes the others. */
function normalizeMarkers(text: string, passageCount: number): string {
  const normalizedText = replaceMarkers(text, (numberList) =>
    parseNumbers(numberList, passageCount)
      .map((number) => `[${number}]`)
      .join(''),
  );
  // Removing a marker can form another, as in "[[9]7]".
  return normalizedText === text ? text : normalizeMarkers(normalizedText, passageCount);
}

/**
 * Keeps the markers that refer to one of `promptPassages`, and renumbers them from `firstNumber` in order of
 * first use. The result lists the cited passages in that order.
 */
export function validateCitations<Passage>(
  output: string,
  promptPassages: readonly Passage[],
  firstNumber = 1,
): { text: string; passages: Passage[] } {
  const citedIndexes: number[] = [];
  const text = replaceMarkers(normalizeMarkers(output, promptPassages.length), (promptNumber) => {
    const index = Number(promptNumber) - 1;
    if (!citedIndexes.includes(index)) citedIndexes.push(index);
    return `[${firstNumber + citedIndexes.indexOf(index)}]`;
  });
  return { text: text.trim(), passages: citedIndexes.flatMap((index) => promptPassages[index] ?? []) };
}

export function removeMarkers(text: string): string {
  return normalizeMarkers(text, 0);
}

/** Removes a marker that the end of a partial output has cut. */
export function removeUnfinishedMarker(partialOutput: string): string {
  return partialOutput.replace(UNFINISHED_MARKER, '');
}

/** Puts bracketed numbers in parentheses, so that a source's own footnote numbers cannot become citations. */
export function escapeMarkers(text: string): string {
  return text.replace(ANY_MARKER, (marker) => `(${marker.slice(1, -1)})`);
}

/** Returns the sentence of validated `text` that the first marker `[number]` belongs to. */
export function findClaim(text: string, number: number): string {
  const markerOffset = Math.max(0, text.indexOf(`[${number}]`));
  const lineOffset = text.lastIndexOf('\n', markerOffset) + 1;
  const textBefore = removeMarkers(text.slice(lineOffset, markerOffset));
  const sentence = splitSentences(textBefore).at(-1);
  return sentence ? textBefore.slice(sentence.start, sentence.end) : text;
}
