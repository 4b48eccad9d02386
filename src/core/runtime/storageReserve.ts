import type { FileStore } from '../../ports/FileStore';

const STORAGE_RESERVE_BYTES = 500_000_000;

/** Returns how many bytes can be written before free space falls below the reserve. Can be negative. */
export async function getAvailableBytes(fileStore: FileStore): Promise<number> {
  const { freeBytes } = await fileStore.getStorageInfo();
  return freeBytes - STORAGE_RESERVE_BYTES;
}

/** `peakBytes` is the most that the operation holds on disk at once, working copies included. */
export async function hasStorageFor(fileStore: FileStore, peakBytes: number): Promise<boolean> {
  return peakBytes <= (await getAvailableBytes(fileStore));
}

/** Recognizes the out-of-space errors of SQLite, POSIX and Foundation, which carry no common code. */
export function isStorageFullError(error: unknown): boolean {
  return /disk is full|ENOSPC|no space left|isn.t enough space|out of space/i.test(String(error));
}
