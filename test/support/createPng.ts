import { zlibSync } from 'fflate';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
export const PNG_COLOR_TYPES = { rgb: 2, greyAlpha: 4, rgba: 6 };

const encodeUint32 = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

/** The checksum is zero. */
function createChunk(type: string, data: number[]): number[] {
  return [...encodeUint32(data.length), ...Buffer.from(type), ...data, ...encodeUint32(0)];
}

/** Each scanline starts with its filter type. The compressed data is split over two chunks. */
export function createPng(
  scanlines: number[][],
  { width = 1, bitDepth = 8, colorType = PNG_COLOR_TYPES.rgba } = {},
): Uint8Array {
  const header = [...encodeUint32(width), ...encodeUint32(scanlines.length), bitDepth, colorType, 0, 0, 0];
  const data = [...zlibSync(Uint8Array.from(scanlines.flat()))];
  return Uint8Array.from([
    ...SIGNATURE,
    ...createChunk('IHDR', header),
    ...createChunk('IDAT', data.slice(0, 4)),
    ...createChunk('IDAT', data.slice(4)),
    ...createChunk('IEND', []),
  ]);
}
