/** A box of ISO/IEC 14496-12 as consecutive byte arrays, so that nesting it copies no content. */
export type Box = Uint8Array[];

export const BOX_HEADER_BYTES = 8;
const MAX_UINT32 = 0xffffffff;

export function countBytes(parts: readonly Uint8Array[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Encodes `values` in big-endian order. */
export function encodeUint32s(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => {
    if (value < 0 || value > MAX_UINT32) throw new RangeError(`value (${value}) does not fit in 32 bits`);
    view.setUint32(index * 4, value);
  });
  return new Uint8Array(view.buffer);
}

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function createBoxHeader(type: string, contentBytes: number): Box {
  return [encodeUint32s([BOX_HEADER_BYTES + contentBytes]), encodeAscii(type)];
}

export function createBox(type: string, ...contents: (Box | Uint8Array)[]): Box {
  const parts = ([] as Box).concat(...contents);
  return createBoxHeader(type, countBytes(parts)).concat(parts);
}
