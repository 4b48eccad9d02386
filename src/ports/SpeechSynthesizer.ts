export interface Voice {
  id: string;
  /** A BCP 47 tag. */
  language: string;
}

export interface SpeechSynthesizer {
  /** Returns only voices that synthesize on the device. */
  listOfflineVoices(): Promise<Voice[]>;
  /** Resolves when speech ends or is stopped. */
  speak(text: string, voice: Voice): Promise<void>;
  stop(): Promise<void>;
}
