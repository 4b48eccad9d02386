/** UTF-16 offsets; `end` is exclusive. `isActive` marks the current match of a search. */
export type MarkedRange = { start: number; end: number; isActive?: boolean };

type TextSegment = { start: number; text: string; mark: 'none' | 'marked' | 'active' };

/** Splits `text` into consecutive segments. `ranges` may be unsorted, overlap or exceed the text. */
export function splitMarkedText(text: string, ranges: readonly MarkedRange[]): TextSegment[] {
  const marks = new Array<TextSegment['mark']>(text.length).fill('none');
  for (const { start, end } of ranges) marks.fill('marked', Math.max(0, start), Math.max(0, end));
  for (const { start, end, isActive } of ranges) {
    if (isActive) marks.fill('active', Math.max(0, start), Math.max(0, end));
  }

  const segments: TextSegment[] = [];
  let start = 0;
  marks.forEach((mark, index) => {
    if (marks[index + 1] === mark) return;
    segments.push({ start, text: text.slice(start, index + 1), mark });
    start = index + 1;
  });
  return segments;
}
