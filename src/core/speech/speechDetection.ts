import type { SpeechDetectionOptions } from '../../ports/VoiceActivityDetector';

/** More sensitive than Silero's defaults, which drop the quiet ends of words. */
export const SPEECH_DETECTION_OPTIONS: SpeechDetectionOptions = {
  threshold: 0.3,
  minSpeechMs: 100,
  minSilenceMs: 300,
  paddingMs: 200,
};
