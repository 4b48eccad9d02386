export const transcriptionSchema = [
  `CREATE TABLE transcriptionJobs (
    recordingId TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    revision INTEGER NOT NULL,
    language TEXT NOT NULL,
    vocabulary TEXT NOT NULL,
    resumeOffsetMs INTEGER NOT NULL DEFAULT 0,
    detectedLanguages TEXT NOT NULL DEFAULT '[]',
    isLengthUnlimited INTEGER NOT NULL,
    previousStatus TEXT NOT NULL,
    failureCode TEXT,
    queuedAt INTEGER NOT NULL
  )`,
];
