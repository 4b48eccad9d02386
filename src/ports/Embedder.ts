export interface LoadedEmbedder {
  /** Rejects with `RangeError` if `text` has more than `maxTokenCount` tokens. */
  embed(text: string): Promise<Float32Array>;
  countTokens(text: string): Promise<number>;
  unload(): Promise<void>;
}

export interface EmbedderOptions {
  modelPath: string;
  maxTokenCount: number;
  pooling: 'last' | 'mean' | 'cls';
  /** The control token that the model expects after every input, or an empty string. */
  endToken: string;
}

export interface Embedder {
  load(options: EmbedderOptions): Promise<LoadedEmbedder>;
}
