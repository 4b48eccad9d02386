export const recordingsSchema = [
  `CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    filePath TEXT NOT NULL,
    durationMs INTEGER NOT NULL,
    origin TEXT NOT NULL,
    audioStatus TEXT NOT NULL,
    transcriptStatus TEXT NOT NULL DEFAULT 'none',
    transcriptRevision INTEGER NOT NULL DEFAULT 0,
    language TEXT,
    addedSourceId TEXT REFERENCES sources (id) ON DELETE SET NULL,
    playbackPositionMs INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE INDEX recordingsByCreation ON recordings (createdAt)`,
  `CREATE INDEX recordingsBySource ON recordings (addedSourceId)`,
  `CREATE TABLE paragraphs (
    id TEXT PRIMARY KEY,
    recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    revision INTEGER NOT NULL,
    "index" INTEGER NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    text TEXT NOT NULL,
    segments TEXT NOT NULL,
    edited INTEGER NOT NULL DEFAULT 0,
    isUnclear INTEGER NOT NULL DEFAULT 0,
    UNIQUE (recordingId, revision, "index")
  )`,
];
