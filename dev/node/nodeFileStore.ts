import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { ExternalFile, FileStore } from '../../src/ports/FileStore';

const TOTAL_BYTES = 128_000_000_000;

export async function describeExternalFile(filePath: string, mimeType?: string): Promise<ExternalFile> {
  const { size } = await fs.stat(filePath);
  const uri = pathToFileURL(filePath).href;
  return { uri, name: path.basename(filePath), mimeType: mimeType ?? null, sizeBytes: size };
}

/** Stores files under `rootDirectory`. Free space is a settable number. */
export function createNodeFileStore(rootDirectory: string) {
  let freeBytes = 43_200_000_000;
  const releasedUris: string[] = [];
  const resolvePath = (relativePath: string) => path.resolve(rootDirectory, relativePath);

  async function prepareDestination(relativePath: string): Promise<string> {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  }

  const fileStore: FileStore = {
    async getSizeBytes(relativePath) {
      if (!existsSync(resolvePath(relativePath))) return null;
      const stats = await fs.stat(resolvePath(relativePath));
      return stats.isFile() ? stats.size : null;
    },
    async listFiles(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      const entries = await fs.readdir(resolvePath(directory), { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
        .map((relativePath) => relativePath.replaceAll(path.sep, '/'));
    },
    async readBytes(relativePath, offsetBytes, lengthBytes) {
      const handle = await fs.open(resolvePath(relativePath));
      try {
        const bytes = new Uint8Array(lengthBytes);
        const { bytesRead } = await handle.read(bytes, 0, lengthBytes, offsetBytes);
        return bytes.slice(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    async writeBytes(relativePath, offsetBytes, bytes) {
      const handle = await fs.open(
        await prepareDestination(relativePath),
        constants.O_RDWR | constants.O_CREAT,
      );
      try {
        await handle.write(bytes, 0, bytes.length, offsetBytes);
      } finally {
        await handle.close();
      }
    },
    copy: async (source, destination) =>
      fs.copyFile(resolvePath(source), await prepareDestination(destination)),
    async move(source, destination) {
      if (existsSync(resolvePath(destination))) throw new Error(`destinationPath (${destination}) exists`);
      await fs.rename(resolvePath(source), await prepareDestination(destination));
    },
    delete: (relativePath) => fs.rm(resolvePath(relativePath), { recursive: true, force: true }),
    async computeSha256(relativePath) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(resolvePath(relativePath)), hash);
      return hash.digest('hex');
    },
    async copyExternalFile(file, destination) {
      await fs.copyFile(fileURLToPath(file.uri), await prepareDestination(destination));
    },
    releaseExternalFile: async (file) => void releasedUris.push(file.uri),
    deleteCachedCopies: async () => {},
    getUri: async (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    getStorageInfo: async () => ({ freeBytes, totalBytes: TOTAL_BYTES }),
  };

  return {
    ...fileStore,
    releasedUris,
    resolvePath,
    setFreeBytes: (bytes: number) => void (freeBytes = bytes),
  };
}
