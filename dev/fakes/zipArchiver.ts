import { Inflate, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileStore } from '../../src/ports/FileStore';
import type { ZipArchiver } from '../../src/ports/ZipArchiver';
import { listZipEntries, type ZipEntry } from './zipDirectoryReader';

const CHUNK_SIZE_BYTES = 1 << 20;

/** Buffers the output of fflate's synchronous streams until `flush` appends it to the file at `path`. */
function createFileSink(fileStore: FileStore, path: string) {
  const chunks: Uint8Array[] = [];
  let offsetBytes = 0;
  return {
    write(error: Error | null, chunk: Uint8Array): void {
      if (error) throw error;
      chunks.push(chunk);
    },
    async flush(): Promise<void> {
      for (const chunk of chunks.splice(0)) {
        await fileStore.writeBytes(path, offsetBytes, chunk);
        offsetBytes += chunk.length;
      }
    },
  };
}

/** Writes and reads real zip files. */
export function createFakeZipArchiver(fileStore: FileStore): ZipArchiver {
  /** Yields at least one chunk, so that an empty range also ends its stream. */
  async function* readChunks(path: string, startBytes: number, lengthBytes: number) {
    let remainingBytes = lengthBytes;
    do {
      const offsetBytes = startBytes + lengthBytes - remainingBytes;
      const chunk = await fileStore.readBytes(path, offsetBytes, Math.min(CHUNK_SIZE_BYTES, remainingBytes));
      remainingBytes = Math.max(remainingBytes - CHUNK_SIZE_BYTES, 0);
      yield { chunk, isFinal: remainingBytes === 0 };
    } while (remainingBytes > 0);
  }

  async function extractEntry(archivePath: string, entry: ZipEntry, outputPath: string): Promise<void> {
    const sink = createFileSink(fileStore, outputPath);
    // ZipPassThrough is fflate's only public CRC-32 implementation.
    const checksumStream = new ZipPassThrough(entry.name);
    checksumStream.ondata = sink.write;
    const inputStream = entry.isDeflated
      ? new Inflate((chunk, isFinal) => checksumStream.push(chunk, isFinal))
      : checksumStream;
    const chunks = readChunks(archivePath, entry.dataOffsetBytes, entry.compressedSizeBytes);
    for await (const { chunk, isFinal } of chunks) {
      inputStream.push(chunk, isFinal);
      await sink.flush();
    }
    if (checksumStream.size !== entry.sizeBytes || checksumStream.crc >>> 0 !== entry.crc32) {
      throw new Error(`Entry ${entry.name} of archivePath (${archivePath}) fails its CRC-32 check`);
    }
  }

  return {
    async zipDirectory(sourceDirectory, archivePath, onProgress) {
      const paths = await fileStore.listFiles(sourceDirectory);
      await fileStore.delete(archivePath);
      const sink = createFileSink(fileStore, archivePath);
      const zip = new Zip(sink.write);
      for (const [index, path] of paths.entries()) {
        const entryStream = new ZipDeflate(path.slice(sourceDirectory.length + 1), { level: 1 });
        zip.add(entryStream);
        const sizeBytes = (await fileStore.getSizeBytes(path)) ?? 0;
        for await (const { chunk, isFinal } of readChunks(path, 0, sizeBytes)) {
          entryStream.push(chunk, isFinal);
          await sink.flush();
        }
        onProgress((index + 1) / paths.length);
      }
      zip.end();
      await sink.flush();
    },
    async unzipArchive(archivePath, outputDirectory, onProgress) {
      const entries = (await listZipEntries(fileStore, archivePath)).filter(
        ({ name }) => !name.endsWith('/'),
      );
      for (const [index, entry] of entries.entries()) {
        if (entry.name.split(/[/\\]/).includes('..')) {
          throw new Error(`Entry ${entry.name} is outside outputDirectory (${outputDirectory})`);
        }
        await extractEntry(archivePath, entry, `${outputDirectory}/${entry.name}`);
        onProgress((index + 1) / entries.length);
      }
    },
    async getUncompressedSizeBytes(archivePath) {
      const entries = await listZipEntries(fileStore, archivePath);
      return entries.reduce((total, entry) => total + entry.sizeBytes, 0);
    },
  };
}
