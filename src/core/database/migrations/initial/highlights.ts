export const highlightsSchema = [
  `CREATE TABLE highlights (
    id TEXT PRIMARY KEY,
    recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    paragraphId TEXT REFERENCES paragraphs (id) ON DELETE SET NULL,
    quote TEXT NOT NULL,
    quoteOffset INTEGER NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    origin TEXT NOT NULL
  )`,
  `CREATE INDEX highlightsByRecording ON highlights (recordingId, startMs)`,
  `CREATE INDEX highlightsByParagraph ON highlights (paragraphId)`,
];
