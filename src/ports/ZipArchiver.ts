type ProgressListener = (fraction: number) => void;

/** Streams between `FileStore` paths. */
export interface ZipArchiver {
  /** Entry names are relative to `sourceDirectory`. */
  zipDirectory(sourceDirectory: string, archivePath: string, onProgress: ProgressListener): Promise<void>;
  /** Rejects if the archive is damaged. */
  unzipArchive(archivePath: string, outputDirectory: string, onProgress: ProgressListener): Promise<void>;
  getUncompressedSizeBytes(archivePath: string): Promise<number>;
}
