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
    addedSourceId: string | null;
    playbackPositionMs: Generated<number>;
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
}
