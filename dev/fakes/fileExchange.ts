import type { FilePicker } from '../../src/ports/FilePicker';
import type { ExternalFile, FileStore } from '../../src/ports/FileStore';
import type { SharedItem, ShareReceiver } from '../../src/ports/ShareReceiver';
import type { ShareSheet } from '../../src/ports/ShareSheet';
import { createListeners } from './listeners';

export function createFakeFilePicker() {
  let nextSelection: ExternalFile[] = [];
  const savedPaths: string[] = [];
  const takeSelection = async () => nextSelection.splice(0);
  const picker: FilePicker = {
    pickFiles: takeSelection,
    pickFromPhotoLibrary: takeSelection,
    pickSaveDirectory: async () => ({ saveFile: async (path) => void savedPaths.push(path) }),
    takePhoto: takeSelection,
  };
  return {
    ...picker,
    savedPaths,
    setNextSelection: (files: ExternalFile[]) => void (nextSelection = [...files]),
  };
}

export function createFakeShareReceiver() {
  const pendingBatches: SharedItem[][] = [];
  const listeners = createListeners();
  const receiver: ShareReceiver = {
    async getPendingBatch() {
      const [items] = pendingBatches;
      return items ? { items, acknowledge: async () => void pendingBatches.shift() } : null;
    },
    subscribe: listeners.subscribe,
  };
  return {
    ...receiver,
    share(items: SharedItem[]): void {
      pendingBatches.push(items);
      listeners.notify();
    },
  };
}

export function createFakeShareSheet(fileStore: FileStore) {
  const sharedTexts: string[] = [];
  const sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[] = [];
  const shareSheet: ShareSheet = {
    shareText: async (text) => void sharedTexts.push(text),
    async shareFile({ path, fileName, mimeType }) {
      const bytes = await fileStore.readBytes(path, 0, (await fileStore.getSizeBytes(path)) ?? 0);
      sharedFiles.push({ fileName, mimeType, bytes });
    },
  };
  return { ...shareSheet, sharedTexts, sharedFiles };
}
