import type { ExternalFile } from './FileStore';

export type FileKind = 'audio' | 'video' | 'text' | 'pdf' | 'image' | 'backup';

/** Each method resolves with no files when the user cancels. */
export interface FilePicker {
  pickFiles(kinds: readonly FileKind[], options: { allowsMultiple: boolean }): Promise<ExternalFile[]>;
  pickFromPhotoLibrary(kind: 'image' | 'video'): Promise<ExternalFile[]>;
  takePhoto(): Promise<ExternalFile[] | 'permission_denied'>;
}
