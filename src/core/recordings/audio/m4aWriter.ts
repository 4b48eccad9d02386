import type { FileStore } from '../../../ports/FileStore';
import { createFileTypeBox, createMovieBox, type AacFormat } from './m4aMetadata';
import { BOX_HEADER_BYTES, countBytes, createBoxHeader, joinBytes } from './mp4Box';
import { createSampleTable, type AacPacket } from './sampleTable';

/** 22 seconds and 130 kB of a recording. */
const PACKETS_PER_CHUNK = 512;

/**
 * Writes an unfragmented m4a file with its index at the end. mediabunny's muxer keeps an object per packet and
 * encodes them all in one synchronous step, and its fragmented output has no `sidx` index for Android to seek by.
 */
export async function createM4aWriter(fileStore: FileStore, path: string, format: AacFormat) {
  const fileType = createFileTypeBox();
  const dataOffsetBytes = countBytes(fileType) + BOX_HEADER_BYTES;
  const sampleTable = createSampleTable();
  let chunk: AacPacket[] = [];
  let dataBytes = 0;
  let duration = 0;

  function writeHeader(): Promise<void> {
    return fileStore.writeBytes(path, 0, joinBytes([...fileType, ...createBoxHeader('mdat', dataBytes)]));
  }

  async function writeChunk(): Promise<void> {
    const bytes = joinBytes(chunk.map((packet) => packet.bytes));
    await fileStore.writeBytes(path, dataOffsetBytes + dataBytes, bytes);
    sampleTable.addChunk(dataOffsetBytes + dataBytes, chunk);
    dataBytes += bytes.length;
    chunk = [];
  }

  await writeHeader();
  return {
    async addPacket(packet: AacPacket): Promise<void> {
      chunk.push(packet);
      duration += packet.duration;
      if (chunk.length === PACKETS_PER_CHUNK) await writeChunk();
    },

    async finish(): Promise<void> {
      if (chunk.length > 0) await writeChunk();
      const movie = createMovieBox(format, duration, sampleTable.listBoxes());
      await fileStore.writeBytes(path, dataOffsetBytes + dataBytes, joinBytes(movie));
      await writeHeader();
    },
  };
}
