export type HighlightOrigin = 'model' | 'user';

export interface HighlightTables {
  highlights: {
    id: string;
    recordingId: string;
    /** Null after a new transcription that produced no paragraph. */
    paragraphId: string | null;
    quote: string;
    /** The quote's offset in the paragraph when it was taken. It selects among repeated occurrences. */
    quoteOffset: number;
    startMs: number;
    endMs: number;
    origin: HighlightOrigin;
  };
}
