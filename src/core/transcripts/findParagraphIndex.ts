/** Returns the index of the last paragraph that starts at or before `positionMs`, or -1 if none does. */
export function findParagraphIndex(paragraphs: readonly { startMs: number }[], positionMs: number): number {
  let low = 0;
  let high = paragraphs.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((paragraphs[middle]?.startMs ?? Infinity) <= positionMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
