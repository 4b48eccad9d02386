import type { LoadedLanguageModel } from '../../ports/LanguageModel';
import type { LoadedSpeechRecognizer } from '../../ports/SpeechRecognizer';
import type { LoadedVoiceActivityDetector } from '../../ports/VoiceActivityDetector';

export interface JobOptions {
  /** In descending order of precedence. A running job is never preempted, so keep jobs short. */
  priority: 'interactive' | 'transcription' | 'background';
  signal: AbortSignal;
}

/** `signal` is aborted with `JobOptions.signal`, and when the app stops being active. */
type Job<Engine, Result> = (engine: Engine, signal: AbortSignal) => Promise<Result>;

export type RunJob<Engine> = <Result>(options: JobOptions, job: Job<Engine, Result>) => Promise<Result>;

export interface LanguageEngine extends Omit<LoadedLanguageModel, 'unload'> {
  contextTokenCount: number;
}

/** Returns unit vectors of the catalog's dimension count. Text over the token limit is embedded in parts. */
export interface EmbeddingEngine {
  embedQuery(text: string): Promise<Float32Array>;
  embedDocument(text: string): Promise<Float32Array>;
}

export class ModelMissingError extends Error {}

/** The app stopped being active during the job. Its result is discarded, and the job can be submitted again. */
export class InferenceInterruptedError extends Error {}

/**
 * Owns the engines and runs one job at a time. Jobs wait while the app is not active, and must not submit
 * nested jobs. A job rejects with `AbortError`, `ModelMissingError`, `InferenceInterruptedError` or its own error.
 */
export interface InferenceScheduler {
  withLanguageModel: RunJob<LanguageEngine>;
  /** The language model with its image projector. */
  withVisionModel: RunJob<LanguageEngine>;
  withEmbedder: RunJob<EmbeddingEngine>;
  withSpeechRecognizer: RunJob<Omit<LoadedSpeechRecognizer, 'unload'>>;
  withVoiceActivityDetector: RunJob<Omit<LoadedVoiceActivityDetector, 'unload'>>;
}
