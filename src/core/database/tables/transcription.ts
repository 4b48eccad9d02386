import type { Generated } from 'kysely';

import type { TranscriptStatus } from './recordings';

export type TranscriptionFailureCode =
  | 'model_missing'
  | 'insufficient_storage'
  | 'audio_unreadable'
  | 'crashed_repeatedly'
  | 'transcription_failed';

export interface TranscriptionTables {
  /** A row exists while the recording's `transcriptStatus` is `queued`, `running` or `failed`. */
  transcriptionJobs: {
    recordingId: string;
    /** The revision of `paragraphs` that the job writes. */
    revision: number;
    /** `auto`, `mixed` or the code of a transcription language. */
    language: string;
    vocabulary: string;
    /** The audio before this time is transcribed. */
    resumeOffsetMs: Generated<number>;
    /** JSON `string[]`: the languages of the first windows that held text. */
    detectedLanguages: Generated<string>;
    /** Whether the tier had no length limit when the job was queued. */
    isLengthUnlimited: 0 | 1;
    /** The status that cancelling returns to. */
    previousStatus: TranscriptStatus;
    failureCode: TranscriptionFailureCode | null;
    queuedAt: number;
  };
}
