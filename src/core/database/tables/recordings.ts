import type { Generated } from 'kysely';

export type RecordingOrigin = 'recorded' | 'imported_audio' | 'imported_video' | 'shared';

export type TranscriptStatus = 'none' | 'queued' | 'running' | 'done' | 'failed' | 'too_long';

/** `preparing`: playable, but the seekable file or the decoded duration is still to come. */
export type AudioStatus = 'capturing' | 'preparing' | 'ready';

/** The time range of the paragraph's text from `offset` (UTF-16 code units) to the next segment. */
export interface ParagraphSegment {
  offset: number;
  startMs: number;
  endMs: number;
}

export interface RecordingTables {
  recordings: {
    id: string;
    title: string;
    filePath: string;
    durationMs: number;
    origin: RecordingOrigin;
    audioStatus: AudioStatus;
    transcriptStatus: Generated<TranscriptStatus>;
    /** The revision of `paragraphs` that is the transcript. */
    transcriptRevision: Generated<number>;
    language: string | null;
    /** With `vocabulary`, the options of the latest transcription, which the next one starts from. */
    requestedLanguage: Generated<string>;
    vocabulary: Generated<string>;
    addedSourceId: string | null;
    playbackPositionMs: Generated<number>;
    /** Identifies the delivery that created the recording, so that a repeated delivery is not imported again. */
    importKey: string | null;
    /** 1 while the user has not acknowledged that the recording was recovered after a kill. */
    isRecovered: Generated<0 | 1>;
    createdAt: number;
  };
  paragraphs: {
    id: string;
    recordingId: string;
    revision: number;
    index: number;
    startMs: number;
    endMs: number;
    text: string;
    /** JSON `ParagraphSegment[]`, sorted by offset. */
    segments: string;
    edited: Generated<0 | 1>;
    isUnclear: Generated<0 | 1>;
  };
  recordingWaveforms: {
    recordingId: string;
    /** Evenly spaced amplitudes from 0 to 255. */
    peaks: Uint8Array;
  };
  bookmarks: {
    id: string;
    recordingId: string;
    positionMs: number;
  };
  /** Files that no recording refers to, or not yet. Start-up deletes them. */
  unreferencedAudioFiles: {
    path: string;
  };
  /** The content table of the `recordingSearchIndex` FTS5 index. */
  recordingSearchEntries: {
    id: Generated<number>;
    recordingId: string;
    /** Null for the entry of the title. */
    paragraphId: string | null;
    terms: string;
  };
}
