export const PCM_SAMPLE_RATE_HZ = 16_000;

export interface DecodeOptions {
  startMs: number;
  signal: AbortSignal;
  /** Receives 16 kHz mono samples, about one second at a time. Decoding waits for the returned promise. */
  onChunk(samples: Int16Array): Promise<void> | void;
}

export class AudioDecodeError extends Error {
  constructor(
    readonly code: 'unsupported' | 'no_audio_track',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface AudioDecoder {
  /**
   * Decodes the first audio track of the `FileStore` file at `path`. Resolves at the end of the track, or
   * early once `signal` is aborted. Rejects with `AudioDecodeError`, or with the error of `onChunk`.
   */
  decode(path: string, options: DecodeOptions): Promise<void>;
}
