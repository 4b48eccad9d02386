import type { ExternalFile } from './FileStore';

export type FileKind = 'audio' | 'video' | 'text' | 'pdf' | 'image' | 'backup';

/** A directory outside the app that the user chose. */
export interface SaveDirectory {
  /** Copies the `FileStore` file at `path` into the directory, under its own name. */
  saveFile(path: string): Promise<void>;
}

/** Each method resolves with no files, or null, when the user cancels. */
export interface FilePicker {
  pickFiles(kinds: readonly FileKind[], options: { allowsMultiple: boolean }): Promise<ExternalFile[]>;
  pickFromPhotoLibrary(kind: 'image' | 'video'): Promise<ExternalFile[]>;
  pickSaveDirectory(): Promise<SaveDirectory | null>;
  takePhoto(): Promise<ExternalFile[] | 'permission_denied'>;
}
