export interface LoadedEmbedder {
  /** Rejects with `RangeError` if `text` has more than `maxTokenCount` tokens. */
  embed(text: string): Promise<Float32Array>;
  countTokens(text: string): Promise<number>;
  unload(): Promise<void>;
}

export interface Embedder {
  load(options: { modelPath: string; maxTokenCount: number }): Promise<LoadedEmbedder>;
}
