export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Shares the `FileStore` file at `path` under `fileName`, which must be a valid file name. */
  shareFile(file: { path: string; fileName: string; mimeType: string }): Promise<void>;
}
