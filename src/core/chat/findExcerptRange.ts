import type { Citation } from './Turn';

/** An edit of `body` can have moved the excerpt from its stored offset. Returns null if it is gone. */
export function findExcerptRange(
  body: string,
  { excerpt, startOffset: storedOffset }: Pick<Citation, 'excerpt' | 'startOffset'>,
): { startOffset: number; endOffset: number } | null {
  const startOffset = body.startsWith(excerpt, storedOffset) ? storedOffset : body.indexOf(excerpt);
  return startOffset < 0 ? null : { startOffset, endOffset: startOffset + excerpt.length };
}
