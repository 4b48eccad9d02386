import type { FileStore } from '../../src/ports/FileStore';
import { deleteEntry, findFile, getFile, listFiles, moveEntry, writeFile } from './opfs';

const TOTAL_BYTES = 128_000_000_000;

export type OpfsFileStore = ReturnType<typeof createOpfsFileStore>;

/** Serializes operations, because a write invalidates every pending read of the same file. */
async function runExclusively<Value>(operation: () => Promise<Value>): Promise<Value> {
  return await navigator.locks.request('fileStore', operation);
}

export function createOpfsFileStore(getFreeBytes: () => number) {
  const readFile = (path: string) => runExclusively(async () => (await getFile(path)).arrayBuffer());

  function runWrite(operation: () => Promise<void>): Promise<void> {
    if (getFreeBytes() === 0) return Promise.reject(new Error('ENOSPC: no space left on device'));
    return runExclusively(operation);
  }

  const fileStore: FileStore = {
    getSizeBytes: (path) => runExclusively(async () => (await findFile(path))?.size ?? null),
    listFiles: (directory) => runExclusively(() => listFiles(directory)),
    readBytes: (path, offsetBytes, lengthBytes) =>
      runExclusively(async () => {
        const range = (await getFile(path)).slice(offsetBytes, offsetBytes + lengthBytes);
        return new Uint8Array(await range.arrayBuffer());
      }),
    writeBytes: (path, offsetBytes, bytes) => runWrite(() => writeFile(path, bytes, offsetBytes)),
    copy: (source, destination) => runWrite(async () => writeFile(destination, await getFile(source))),
    move: (source, destination) =>
      runExclusively(async () => {
        if ((await findFile(destination)) || (await listFiles(destination)).length > 0) {
          throw new Error(`destinationPath (${destination}) exists`);
        }
        await moveEntry(source, destination);
      }),
    delete: (path) => runExclusively(() => deleteEntry(path)),
    async computeSha256(path) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await readFile(path)));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    async copyExternalFile(file, destination) {
      const blob = await (await fetch(file.uri)).blob();
      await runWrite(() => writeFile(destination, blob));
    },
    releaseExternalFile: async (file) => URL.revokeObjectURL(file.uri),
    deleteCachedCopies: async () => {},
    getUri: async (path) => URL.createObjectURL(new Blob([await readFile(path)])),
    getStorageInfo: async () => ({ freeBytes: getFreeBytes(), totalBytes: TOTAL_BYTES }),
  };

  return {
    ...fileStore,
    readFile,
    replaceFile: (path: string, data: Blob | Uint8Array) => runExclusively(() => writeFile(path, data)),
  };
}
