import { isGramCharacter, type Word } from './analyzer';
import { foldText } from './foldText';
import { splitQueryWords } from './matchQuery';
import type { TextRange } from './TextRange';

// Combining marks, Hangul vowel and final jamo, and half-width voicing marks fold together with their base.
const COMBINING = '[\\p{M}\\u1160-\\u11ff\\uff9e\\uff9f]';
const NON_ASCII_CLUSTER = new RegExp(`[^]${COMBINING}+|\\P{ASCII}`, 'gu');
const ENDS_WITH_WORD_CHARACTER = /[\p{L}\p{N}\p{M}]$/u;

/** A character cluster of the original text, and its range in the folded text. */
interface FoldedCluster {
  original: TextRange;
  folded: TextRange;
}

/** Folds `text` and lists the clusters that are not one code unit both before and after folding. */
function foldWithOffsets(text: string): { foldedText: string; clusters: FoldedCluster[] } {
  const clusters: FoldedCluster[] = [];
  const foldedByCluster = new Map<string, string>();
  let lengthChange = 0;
  const foldedText = text.replace(NON_ASCII_CLUSTER, (cluster, start: number) => {
    const folded = foldedByCluster.get(cluster) ?? foldText(cluster);
    foldedByCluster.set(cluster, folded);
    if (cluster.length !== 1 || folded.length !== 1) {
      const foldedStart = start + lengthChange;
      clusters.push({
        original: { start, end: start + cluster.length },
        folded: { start: foldedStart, end: foldedStart + folded.length },
      });
      lengthChange += folded.length - cluster.length;
    }
    return folded;
  });
  return { foldedText: foldedText.replace(/[A-Z]+/g, (letters) => letters.toLowerCase()), clusters };
}

/** Returns the range of the original cluster that produced the code unit at `foldedOffset`. */
function findOriginalRange(clusters: readonly FoldedCluster[], foldedOffset: number): TextRange {
  let low = 0;
  let high = clusters.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (clusters[middle]!.folded.start <= foldedOffset) low = middle + 1;
    else high = middle;
  }
  const cluster = clusters[low - 1];
  if (cluster && foldedOffset < cluster.folded.end) return cluster.original;
  const start = cluster ? cluster.original.end + foldedOffset - cluster.folded.end : foldedOffset;
  return { start, end: start + 1 };
}

function isWordStart(foldedText: string, offset: number): boolean {
  const lastCharacter = [...foldedText.slice(Math.max(0, offset - 2), offset)].pop() ?? '';
  return !ENDS_WITH_WORD_CHARACTER.test(lastCharacter) || isGramCharacter(lastCharacter);
}

function findWordRanges(foldedText: string, { text, gramLength }: Word): TextRange[] {
  const ranges: TextRange[] = [];
  for (let start = foldedText.indexOf(text); start >= 0; start = foldedText.indexOf(text, start + 1)) {
    if (gramLength || isWordStart(foldedText, start)) ranges.push({ start, end: start + text.length });
  }
  return ranges;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && range.start <= lastRange.end) lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Returns the sorted, disjoint ranges of `text` that the words of `query` match, as `buildMatchQuery` defines it. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const { foldedText, clusters } = foldWithOffsets(text);
  const ranges = splitQueryWords(query)
    .flatMap((word) => findWordRanges(foldedText, word))
    .map(({ start, end }) => ({
      start: findOriginalRange(clusters, start).start,
      end: findOriginalRange(clusters, end - 1).end,
    }));
  return mergeRanges(ranges);
}
