import type { FileStore } from '../../ports/FileStore';
import { LIBRARY_DIRECTORY, RECORDINGS_DIRECTORY, SOURCES_DIRECTORY } from '../runtime/storagePaths';
import { createYielder } from '../runtime/yielder';

export async function measureLibrary(fileStore: FileStore) {
  const yieldToEventLoop = createYielder();
  const sizes = { recordingBytes: 0, documentBytes: 0, databaseBytes: 0 };
  for (const path of await fileStore.listFiles(LIBRARY_DIRECTORY)) {
    const sizeBytes = (await fileStore.getSizeBytes(path)) ?? 0;
    if (path.startsWith(RECORDINGS_DIRECTORY)) sizes.recordingBytes += sizeBytes;
    else if (path.startsWith(SOURCES_DIRECTORY)) sizes.documentBytes += sizeBytes;
    else sizes.databaseBytes += sizeBytes;
    await yieldToEventLoop();
  }
  return sizes;
}
