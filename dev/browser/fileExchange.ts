import type { FileKind, FilePicker } from '../../src/ports/FilePicker';
import type { ExternalFile, FileStore } from '../../src/ports/FileStore';
import type { ShareSheet } from '../../src/ports/ShareSheet';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  audio: 'audio/*',
  video: 'video/*',
  text: 'text/*,.md',
  pdf: '.pdf',
  image: 'image/*',
  backup: '.zip',
};

export function describeBrowserFile(file: File): ExternalFile {
  const mimeType = file.type || null;
  return { uri: URL.createObjectURL(file), name: file.name, mimeType, sizeBytes: file.size };
}

function showFileInput(kinds: readonly FileKind[], multiple: boolean): Promise<ExternalFile[]> {
  const accept = kinds.map((kind) => ACCEPTED_TYPES[kind]).join(',');
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? [], describeBrowserFile));
    input.click();
  });
}

/** Opens the browser's file dialog, unless a selection is preset. */
export function createFileInputPicker(fileStore: FileStore) {
  let nextSelection: ExternalFile[] | 'permission_denied' | null = null;

  async function pickFiles(kinds: readonly FileKind[], allowsMultiple: boolean) {
    const selection = nextSelection;
    nextSelection = null;
    return Array.isArray(selection) ? selection : showFileInput(kinds, allowsMultiple);
  }

  const picker: FilePicker = {
    pickFiles: (kinds, { allowsMultiple }) => pickFiles(kinds, allowsMultiple),
    pickFromPhotoLibrary: (kind) => pickFiles([kind], true),
    pickSaveDirectory: async () => ({
      saveFile: async (path) =>
        downloadFile(await fileStore.getUri(path), path.slice(path.lastIndexOf('/') + 1)),
    }),
    takePhoto: async () =>
      nextSelection === 'permission_denied' ? nextSelection : pickFiles(['image'], false),
  };
  return {
    ...picker,
    setNextSelection: (selection: ExternalFile[] | 'permission_denied') => void (nextSelection = selection),
  };
}

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export function createDownloadShareSheet(fileStore: FileStore): ShareSheet {
  return {
    shareText: async (text) => downloadFile(URL.createObjectURL(new Blob([text])), 'Shared text.txt'),
    shareFile: async ({ path, fileName }) => downloadFile(await fileStore.getUri(path), fileName),
  };
}
