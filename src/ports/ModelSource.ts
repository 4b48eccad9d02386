export interface RangeRequest {
  /** The `url` of a manifest entry. */
  url: string;
  offsetBytes: number;
  lengthBytes: number;
  /** Receives the bytes of the range in order. They are valid even if the request rejects later. */
  onData: (bytes: Uint8Array) => void;
  signal: AbortSignal;
}

export interface ModelSource {
  /** Returns the bundled manifest, unvalidated. */
  getManifest(): unknown;
  /** Resolves after `onData` has received exactly `lengthBytes` bytes, or rejects. */
  fetchRange(request: RangeRequest): Promise<void>;
}
