import { strFromU8 } from 'fflate';

import type { FileStore } from '../../src/ports/FileStore';

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  crc32: number;
  dataOffsetBytes: number;
  compressedSizeBytes: number;
  sizeBytes: number;
}

// Record layouts from PKWARE's APPNOTE.TXT, section 4.3.
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const CENTRAL_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };

/**
 * Reads the central directory, which fflate's streaming reader skips although it holds the checksums.
 * Supports neither ZIP64 nor an archive comment.
 */
export async function listZipEntries(fileStore: FileStore, archivePath: string): Promise<ZipEntry[]> {
  async function readRecord(record: typeof END_RECORD, offsetBytes: number) {
    const bytes = await fileStore.readBytes(archivePath, Math.max(offsetBytes, 0), record.sizeBytes);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    if (bytes.length < record.sizeBytes || view.getUint32(0, true) !== record.signature) {
      throw new Error(`archivePath (${archivePath}) has no valid zip record at offset ${offsetBytes}`);
    }
    return {
      getUint16: (index: number) => view.getUint16(index, true),
      getUint32: (index: number) => view.getUint32(index, true),
    };
  }

  const archiveSizeBytes = (await fileStore.getSizeBytes(archivePath)) ?? 0;
  const endRecord = await readRecord(END_RECORD, archiveSizeBytes - END_RECORD.sizeBytes);
  const entryCount = endRecord.getUint16(10);
  const entries: ZipEntry[] = [];
  let headerOffset = endRecord.getUint32(16);
  while (entries.length < entryCount) {
    const header = await readRecord(CENTRAL_HEADER, headerOffset);
    const nameOffset = headerOffset + CENTRAL_HEADER.sizeBytes;
    const nameLength = header.getUint16(28);
    const localOffset = header.getUint32(42);
    const localHeader = await readRecord(LOCAL_HEADER, localOffset);
    entries.push({
      name: strFromU8(await fileStore.readBytes(archivePath, nameOffset, nameLength)),
      isDeflated: header.getUint16(10) !== 0,
      crc32: header.getUint32(16),
      dataOffsetBytes:
        localOffset + LOCAL_HEADER.sizeBytes + localHeader.getUint16(26) + localHeader.getUint16(28),
      compressedSizeBytes: header.getUint32(20),
      sizeBytes: header.getUint32(24),
    });
    headerOffset = nameOffset + nameLength + header.getUint16(30) + header.getUint16(32);
  }
  return entries;
}
