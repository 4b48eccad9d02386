export interface ModelSource {
  /** Returns the bundled manifest, unvalidated. */
  getManifest(): unknown;
  /** Resolves with exactly `lengthBytes` bytes of the file at `url`, or rejects. */
  fetchRange(request: {
    url: string;
    offsetBytes: number;
    lengthBytes: number;
    signal: AbortSignal;
  }): Promise<Uint8Array>;
}
