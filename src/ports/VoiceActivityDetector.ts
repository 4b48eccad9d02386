export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface SpeechDetectionOptions {
  threshold: number;
  minSpeechMs: number;
  minSilenceMs: number;
  paddingMs: number;
}

export interface LoadedVoiceActivityDetector {
  /** `samples` is 16 kHz mono PCM. Times are relative to its start. */
  detectSpeech(samples: Int16Array, options: SpeechDetectionOptions): Promise<TimeRange[]>;
  unload(): Promise<void>;
}

export interface VoiceActivityDetector {
  load(modelPath: string): Promise<LoadedVoiceActivityDetector>;
}
