export interface TranscriptTables {
  /** Text that was typed in the editor and not saved yet. */
  paragraphDrafts: {
    paragraphId: string;
    recordingId: string;
    text: string;
  };
}
