import { Unzlib } from 'fflate';

const SIGNATURE_BYTES = 8;
/** The length and the type before a chunk's data. */
const CHUNK_HEADER_BYTES = 8;
const CHUNK_CHECKSUM_BYTES = 4;
/** By PNG colour type: grey with alpha, and RGB with alpha. */
const CHANNEL_COUNTS: Record<number, number> = { 4: 2, 6: 4 };
const INFLATE_INPUT_BYTES = 1024;
const BYTES_BETWEEN_YIELDS = 128 * 1024;

export interface AlphaImage {
  width: number;
  height: number;
  /** 2 or 4. The last channel is alpha, and is not premultiplied. */
  channelCount: number;
  /** 1 or 2, the most significant first. */
  sampleBytes: number;
  /** Top to bottom. */
  rows: Uint8Array[];
}

/** Returns a function that yields to the event loop whenever the byte counts passed to it add up to a slice. */
export function createByteYielder(): (byteCount: number) => Promise<void> {
  let pendingBytes = 0;
  return async (byteCount) => {
    pendingBytes += byteCount;
    if (pendingBytes < BYTES_BETWEEN_YIELDS) return;
    pendingBytes = 0;
    await new Promise((resolve) => setTimeout(resolve, 0));
  };
}

function listChunks(png: Uint8Array, chunkType: string): Uint8Array[] {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks: Uint8Array[] = [];
  for (let offset = SIGNATURE_BYTES; offset < png.length;) {
    const dataOffset = offset + CHUNK_HEADER_BYTES;
    const endOffset = dataOffset + view.getUint32(offset);
    const type = String.fromCharCode(...png.subarray(offset + 4, dataOffset));
    if (type === chunkType) chunks.push(png.subarray(dataOffset, endOffset));
    offset = endOffset + CHUNK_CHECKSUM_BYTES;
  }
  return chunks;
}

async function inflateChunks(chunks: Uint8Array[], lengthBytes: number): Promise<Uint8Array> {
  const yieldAfterBytes = createByteYielder();
  const output = new Uint8Array(lengthBytes);
  let outputOffset = 0;
  const inflater = new Unzlib((bytes) => {
    output.set(bytes, outputOffset);
    outputOffset += bytes.length;
  });
  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += INFLATE_INPUT_BYTES) {
      const previousOffset = outputOffset;
      inflater.push(chunk.subarray(offset, offset + INFLATE_INPUT_BYTES));
      await yieldAfterBytes(outputOffset - previousOffset);
    }
  }
  inflater.push(new Uint8Array(0), true);
  return output;
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

/** By PNG filter type: None, Sub, Up, Average and Paeth. */
const PREDICTORS: (typeof predictPaeth)[] = [
  () => 0,
  (left) => left,
  (_left, above) => above,
  (left, above) => (left + above) >> 1,
  predictPaeth,
];

function unfilterRow(row: Uint8Array, previousRow: Uint8Array, filterType: number, pixelBytes: number): void {
  const predict = PREDICTORS[filterType]!;
  for (let index = 0; index < row.length; index++) {
    const leftIndex = index - pixelBytes;
    row[index]! += predict(row[leftIndex] ?? 0, previousRow[index]!, previousRow[leftIndex] ?? 0);
  }
}

/** Decodes a non-interlaced PNG, as the system encoders write it. Returns null if it has no alpha channel. */
export async function decodePng(png: Uint8Array): Promise<AlphaImage | null> {
  const headerBytes = listChunks(png, 'IHDR')[0]!;
  const header = new DataView(headerBytes.buffer, headerBytes.byteOffset, headerBytes.byteLength);
  const [width, height] = [header.getUint32(0), header.getUint32(4)];
  const sampleBytes = header.getUint8(8) / 8;
  const channelCount = CHANNEL_COUNTS[header.getUint8(9)];
  if (!channelCount) return null;

  const pixelBytes = channelCount * sampleBytes;
  // Each scanline is a filter type followed by a row.
  const scanlineBytes = 1 + width * pixelBytes;
  const scanlines = await inflateChunks(listChunks(png, 'IDAT'), scanlineBytes * height);
  const yieldAfterBytes = createByteYielder();
  const rows: Uint8Array[] = [];
  for (let offset = 0; offset < scanlines.length; offset += scanlineBytes) {
    const row = scanlines.subarray(offset + 1, offset + scanlineBytes);
    unfilterRow(row, rows.at(-1) ?? new Uint8Array(row.length), scanlines[offset]!, pixelBytes);
    rows.push(row);
    await yieldAfterBytes(scanlineBytes);
  }
  return { width, height, channelCount, sampleBytes, rows };
}
