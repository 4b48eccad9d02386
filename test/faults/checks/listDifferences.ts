import type { Snapshot } from './takeSnapshot';

/** Each line of `right` cancels one equal line of `left`, so a duplicate remains. */
function subtractLines(left: Snapshot, right: Snapshot): string[] {
  const remainingLines = [...left];
  for (const line of right) {
    const index = remainingLines.indexOf(line);
    if (index >= 0) remainingLines.splice(index, 1);
  }
  return remainingLines;
}

export function listDifferences(expected: Snapshot, actual: Snapshot): string[] {
  return [
    ...subtractLines(expected, actual).map((line) => `missing ${line}`),
    ...subtractLines(actual, expected).map((line) => `unexpected ${line}`),
  ];
}
