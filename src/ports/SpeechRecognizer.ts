export interface RecognizedSegment {
  startMs: number;
  endMs: number;
  text: string;
}

export interface RecognitionRequest {
  /** At most 30 s of 16 kHz mono PCM. Segment times are relative to its start and within its duration. */
  samples: Int16Array;
  /** A Whisper language code, or null to detect the language. */
  language: string | null;
  prompt: string;
  temperature: number;
  signal: AbortSignal;
}

export interface Recognition {
  language: string;
  segments: RecognizedSegment[];
}

export interface LoadedSpeechRecognizer {
  /** Rejects once the engine has stopped if `signal` is aborted. Calls must not overlap. */
  transcribe(request: RecognitionRequest): Promise<Recognition>;
  unload(): Promise<void>;
}

export interface SpeechRecognizer {
  load(modelPath: string): Promise<LoadedSpeechRecognizer>;
}
