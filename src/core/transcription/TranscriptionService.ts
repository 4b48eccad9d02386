import type { Atom } from 'jotai/vanilla';

import type { TranscriptionFailureCode } from '../database/tables/transcription';
import type { Outcome } from '../runtime/outcome';

/** Whisper keeps about 220 prompt tokens, which 200 characters of most scripts fit. */
export const MAX_VOCABULARY_LENGTH = 200;

export interface TranscriptionOptions {
  /** `auto` (the default), `mixed`, or a `code` of `SPEECH_LANGUAGES` in core/speech/speechLanguages. */
  language: string;
  /** Names and terms, separated by commas or line breaks. At most `MAX_VOCABULARY_LENGTH` characters. */
  vocabulary: string;
}

export interface TranscriptionJob extends TranscriptionOptions {
  /** The revision being written. It differs from `transcriptRevision` only when transcribing again. */
  revision: number;
  /** The audio before this time is transcribed. */
  resumeOffsetMs: number;
  /** Set while `transcriptStatus` is `failed`. */
  failureCode: TranscriptionFailureCode | null;
}

export interface TranscriptionProgress {
  recordingId: string;
  /** From 0 to 1. */
  fraction: number;
  /** Null until enough windows have finished to measure the speed. */
  remainingMs: number | null;
}

export interface TranscriptionService {
  /** The running job, or null. */
  progressAtom: Atom<TranscriptionProgress | null>;
  /**
   * Queues a transcription. A failed job resumes after its last window if `options` are omitted or unchanged,
   * and starts again otherwise. `too_long` also becomes the status, unless the recording has a transcript.
   */
  enqueue(
    recordingId: string,
    options?: Partial<TranscriptionOptions>,
  ): Promise<Outcome<undefined, 'too_long' | 'model_missing' | 'vocabulary_too_long'>>;
  /** Returns a queued or running job to the status before `enqueue`. Discards a failed job and its paragraphs. */
  cancel(recordingId: string): Promise<void>;
  /** Returns null unless the status is `queued`, `running` or `failed`. Changes with the topic `transcript`. */
  getJob(recordingId: string): Promise<TranscriptionJob | null>;
  start(): Promise<void>;
}
