/** Bounds the time of one alignment. A larger rewrite gets no matches between its common prefix and suffix. */
const MAX_TABLE_CELL_COUNT = 250_000;

export interface TokenMatch {
  oldIndex: number;
  newIndex: number;
}

function findLongestCommonSubsequence(oldTokens: string[], newTokens: string[]): TokenMatch[] {
  const columnCount = newTokens.length + 1;
  const cellCount = (oldTokens.length + 1) * columnCount;
  if (cellCount > MAX_TABLE_CELL_COUNT) return [];

  // Each cell holds the subsequence length for the suffixes that start at its two indexes.
  const lengths = new Uint16Array(cellCount);
  const getLength = (oldIndex: number, newIndex: number) => lengths[oldIndex * columnCount + newIndex] ?? 0;
  for (let oldIndex = oldTokens.length - 1; oldIndex >= 0; oldIndex--) {
    for (let newIndex = newTokens.length - 1; newIndex >= 0; newIndex--) {
      lengths[oldIndex * columnCount + newIndex] =
        oldTokens[oldIndex] === newTokens[newIndex]
          ? getLength(oldIndex + 1, newIndex + 1) + 1
          : Math.max(getLength(oldIndex + 1, newIndex), getLength(oldIndex, newIndex + 1));
    }
  }

  const matches: TokenMatch[] = [];
  let oldIndex = 0;
  let newIndex = 0;
  while (oldIndex < oldTokens.length && newIndex < newTokens.length) {
    if (oldTokens[oldIndex] === newTokens[newIndex])
      matches.push({ oldIndex: oldIndex++, newIndex: newIndex++ });
    else if (getLength(oldIndex + 1, newIndex) >= getLength(oldIndex, newIndex + 1)) oldIndex++;
    else newIndex++;
  }
  return matches;
}

/** Returns the tokens that an edit kept, in order. */
export function alignTokens(oldTokens: string[], newTokens: string[]): TokenMatch[] {
  const maxMatchCount = Math.min(oldTokens.length, newTokens.length);
  let prefixLength = 0;
  while (prefixLength < maxMatchCount && oldTokens[prefixLength] === newTokens[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxMatchCount &&
    oldTokens.at(-1 - suffixLength) === newTokens.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }

  const oldEnd = oldTokens.length - suffixLength;
  const newEnd = newTokens.length - suffixLength;
  const innerMatches = findLongestCommonSubsequence(
    oldTokens.slice(prefixLength, oldEnd),
    newTokens.slice(prefixLength, newEnd),
  );
  return [
    ...Array.from({ length: prefixLength }, (_, index) => ({ oldIndex: index, newIndex: index })),
    ...innerMatches.map((match) => ({
      oldIndex: prefixLength + match.oldIndex,
      newIndex: prefixLength + match.newIndex,
    })),
    ...Array.from({ length: suffixLength }, (_, index) => ({
      oldIndex: oldEnd + index,
      newIndex: newEnd + index,
    })),
  ];
}
