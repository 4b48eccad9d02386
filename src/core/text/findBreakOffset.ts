const BREAK_CHARACTER = /[\s，、；：]/;
const CONTINUES_CLUSTER = /^[\p{M}\udc00-\udfff]/u;
const LOW_SURROGATE = /[\udc00-\udfff]/;

/**
 * Returns an offset in (`start`, `maxOffset`] at which `text` can be cut: after the last space within `lookbackLength`
 * code units of `maxOffset`, or else before a character that is neither a mark nor half of a surrogate pair.
 */
export function findBreakOffset(
  text: string,
  start: number,
  maxOffset: number,
  lookbackLength = 100,
): number {
  if (maxOffset >= text.length) return text.length;
  const minOffset = Math.max(start + 1, maxOffset - lookbackLength);
  for (let offset = maxOffset; offset >= minOffset; offset--) {
    if (BREAK_CHARACTER.test(text.charAt(offset - 1))) return offset;
  }
  for (let offset = maxOffset; offset >= minOffset; offset--) {
    if (!CONTINUES_CLUSTER.test(text.slice(offset, offset + 2))) return offset;
  }
  return maxOffset > start + 1 && LOW_SURROGATE.test(text.charAt(maxOffset)) ? maxOffset - 1 : maxOffset;
}
