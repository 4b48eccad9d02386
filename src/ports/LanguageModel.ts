export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
  /** The `FileStore` path of a JPEG. Needs a model loaded with `projectorPath`. */
  imagePath?: string;
}

export interface CompletionRequest {
  messages: PromptMessage[];
  maxTokenCount: number;
  temperature: number;
  /** Constrains the output to JSON that satisfies this JSON Schema. */
  jsonSchema?: object;
  /** Receives each new piece of the output. */
  onText?: (delta: string) => void;
  signal: AbortSignal;
}

export interface Completion {
  text: string;
  finishReason: 'stop' | 'max_tokens' | 'context_full' | 'aborted';
}

export interface LoadedLanguageModel {
  /** Calls must not overlap. */
  complete(request: CompletionRequest): Promise<Completion>;
  countTokens(text: string): Promise<number>;
  unload(): Promise<void>;
}

export interface LanguageModel {
  load(options: {
    modelPath: string;
    contextTokenCount: number;
    projectorPath?: string;
  }): Promise<LoadedLanguageModel>;
}
