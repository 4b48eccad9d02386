import type { LanguagePair } from './languages';

export type TranslationMode = 'text' | 'voice';

export interface TranslationRequest extends LanguagePair {
  mode: TranslationMode;
  input: string;
}

export interface Translation extends TranslationRequest {
  id: string;
  output: string;
  createdAt: number;
}

export type TranslationFailureCode =
  | 'quota_exceeded'
  | 'model_missing'
  | 'insufficient_storage'
  | 'translation_stopped'
  | 'translation_rejected'
  | 'translation_failed';

/** A translation as the screen shows it. `output` grows while it runs, and is partial after a stop. */
export interface TranslationAttempt extends TranslationRequest {
  id: string;
  output: string;
  status: 'translating' | 'done' | TranslationFailureCode;
}
