export const transcriptsSchema = [
  `CREATE TABLE paragraphDrafts (
    paragraphId TEXT PRIMARY KEY REFERENCES paragraphs (id) ON DELETE CASCADE,
    recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    text TEXT NOT NULL
  )`,
  `CREATE INDEX paragraphDraftsByRecording ON paragraphDrafts (recordingId)`,
];
