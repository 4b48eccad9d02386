/** A file outside the `FileStore`, from a picker or another app. */
export interface ExternalFile {
  uri: string;
  /** The display name, with its extension. It is user text and never becomes part of a path. */
  name: string;
  mimeType: string | null;
  sizeBytes: number;
}

export interface StorageInfo {
  freeBytes: number;
  totalBytes: number;
}

/** The app's private files. Paths are relative, ASCII and `/`-separated. Writes create parent directories. */
export interface FileStore {
  /** Returns null if no file exists at `path`. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Returns the paths of all files under `directory`, recursively; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns fewer than `lengthBytes` at the end of the file. Blocks the JavaScript thread on a phone. */
  readBytes(path: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
  /** Creates the file if absent and never truncates it. Blocks the JavaScript thread on a phone. */
  writeBytes(path: string, offsetBytes: number, bytes: Uint8Array): Promise<void>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames a file or a directory. `destinationPath` must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
  /** Returns lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  copyExternalFile(file: ExternalFile, destinationPath: string): Promise<void>;
  /** Deletes `file` if it is a temporary copy made for this app. The user's own file is never touched. */
  releaseExternalFile(file: ExternalFile): Promise<void>;
  /** Deletes every such copy, and the copies that were shared with other apps. No import may be running. */
  deleteCachedCopies(): Promise<void>;
  /** Returns a URI that an image view can load. It is valid until the app exits, so never store it. */
  getUri(path: string): Promise<string>;
  getStorageInfo(): Promise<StorageInfo>;
}
