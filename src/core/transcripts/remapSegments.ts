import type { ParagraphSegment } from '../database/tables/recordings';
import { alignTokens } from './alignTokens';

/** A word, or one character of punctuation or of a script without spaces (Thai, Chinese, Japanese). */
const TOKEN_PATTERN = /[^\s\p{P}\u0e00-\u0e7f\u3000-\u9fff]+|\S/gu;
const CLOSING_PUNCTUATION = /^[.,;:!?…)。、，！？」』]$/;

function tokenizeText(text: string): { value: string; offset: number }[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    value: match[0].toLowerCase(),
    offset: match.index,
  }));
}

/** Returns a function from a segment's offset in `oldText` to its offset in `newText`. */
function createOffsetMapper(oldText: string, newText: string): (oldOffset: number) => number {
  const oldTokens = tokenizeText(oldText);
  const newTokens = tokenizeText(newText);
  const matches = alignTokens(
    oldTokens.map((token) => token.value),
    newTokens.map((token) => token.value),
  );

  return (oldOffset) => {
    const oldIndex = oldTokens.filter((token) => token.offset < oldOffset).length;
    const precedingMatchCount = matches.filter((match) => match.oldIndex < oldIndex).length;
    const previous = matches[precedingMatchCount - 1] ?? { oldIndex: -1, newIndex: -1 };
    const next = matches[precedingMatchCount] ?? { oldIndex: oldTokens.length, newIndex: newTokens.length };

    // A boundary inside a rewritten run of tokens keeps its relative position in that run.
    const oldRunLength = next.oldIndex - previous.oldIndex - 1;
    const newRunLength = next.newIndex - previous.newIndex - 1;
    const fraction = (oldIndex - previous.oldIndex - 1) / Math.max(oldRunLength, 1);
    let newIndex = previous.newIndex + 1 + Math.round(fraction * newRunLength);
    while (CLOSING_PUNCTUATION.test(newTokens[newIndex]?.value ?? '')) newIndex++;
    return newTokens[newIndex]?.offset ?? newText.length;
  };
}

/** Moves each segment's offset with its words and never changes a time. A segment left with no text is dropped. */
export function remapSegments(
  segments: readonly ParagraphSegment[],
  oldText: string,
  newText: string,
): ParagraphSegment[] {
  const mapOffset = createOffsetMapper(oldText, newText);
  const movedSegments = segments.map((segment, index) => ({
    ...segment,
    offset: index === 0 ? 0 : mapOffset(segment.offset),
  }));
  const remainingSegments = movedSegments.filter(
    (segment, index) => segment.offset < (movedSegments[index + 1]?.offset ?? newText.length),
  );
  return remainingSegments.length > 0 ? remainingSegments : movedSegments.slice(0, 1);
}
