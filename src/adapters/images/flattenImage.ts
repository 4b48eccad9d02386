import { createByteYielder, type AlphaImage } from './decodePng';

const WHITE = 255;
const OPAQUE = 255;
/** Scaling can leave the edge of an opaque image slightly translucent. */
const MIN_OPAQUE_ALPHA = 240;

const BMP_FILE_HEADER_BYTES = 14;
const BMP_INFO_HEADER_BYTES = 40;
const BMP_HEADER_BYTES = BMP_FILE_HEADER_BYTES + BMP_INFO_HEADER_BYTES;
const BMP_PIXEL_BYTES = 3;

export function hasTransparency({ rows, channelCount, sampleBytes }: AlphaImage): boolean {
  const pixelBytes = channelCount * sampleBytes;
  const isAlphaIndex = (index: number) => index % pixelBytes === pixelBytes - sampleBytes;
  return rows.some((row) => row.some((value, index) => isAlphaIndex(index) && value < MIN_OPAQUE_ALPHA));
}

function createBmp({ width, height }: AlphaImage, rowBytes: number): Uint8Array {
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bmp.buffer);
  bmp.set([0x42, 0x4d]); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, BMP_INFO_HEADER_BYTES, true);
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // The plane count
  header.setUint16(28, BMP_PIXEL_BYTES * 8, true);
  return bmp;
}

function compositeRow({ width, channelCount, sampleBytes }: AlphaImage, row: Uint8Array, output: Uint8Array) {
  const pixelBytes = channelCount * sampleBytes;
  // A grey image has one sample for all three colours.
  const colorStride = channelCount === 2 ? 0 : sampleBytes;
  for (let x = 0; x < width; x++) {
    const offset = x * pixelBytes;
    const opacity = row[offset + pixelBytes - sampleBytes]! / OPAQUE;
    for (let color = 0; color < BMP_PIXEL_BYTES; color++) {
      // BMP stores blue first.
      output[x * BMP_PIXEL_BYTES + 2 - color] =
        WHITE + (row[offset + color * colorStride]! - WHITE) * opacity;
    }
  }
}

/** Composites `image` over white. Returns a 24-bit BMP, which both systems decode and which needs no compressor. */
export async function flattenImage(image: AlphaImage): Promise<Uint8Array> {
  // BMP rows run from the bottom up, and are padded to a multiple of four bytes.
  const rowBytes = Math.ceil((image.width * BMP_PIXEL_BYTES) / 4) * 4;
  const bmp = createBmp(image, rowBytes);
  const yieldAfterBytes = createByteYielder();
  for (const [rowIndex, row] of image.rows.entries()) {
    compositeRow(image, row, bmp.subarray(bmp.length - (rowIndex + 1) * rowBytes));
    await yieldAfterBytes(row.length);
  }
  return bmp;
}
