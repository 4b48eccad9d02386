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
    requestedLanguage TEXT NOT NULL DEFAULT 'auto',
    vocabulary TEXT NOT NULL DEFAULT '',
    addedSourceId TEXT REFERENCES sources (id) ON DELETE SET NULL,
    playbackPositionMs INTEGER NOT NULL DEFAULT 0,
    importKey TEXT UNIQUE,
    isRecovered INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE INDEX recordingsByCreation ON recordings (createdAt, id)`,
  `CREATE INDEX unpreparedRecordings ON recordings (audioStatus, createdAt)`,
  `CREATE INDEX recoveredRecordings ON recordings (createdAt) WHERE isRecovered = 1`,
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
  `CREATE TABLE recordingWaveforms (
    recordingId TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    peaks BLOB NOT NULL
  )`,
  `CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    positionMs INTEGER NOT NULL
  )`,
  `CREATE INDEX bookmarksByRecording ON bookmarks (recordingId, positionMs)`,
  `CREATE TABLE unreferencedAudioFiles (path TEXT PRIMARY KEY)`,
  `CREATE TABLE recordingSearchEntries (
    id INTEGER PRIMARY KEY,
    recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    paragraphId TEXT UNIQUE REFERENCES paragraphs (id) ON DELETE CASCADE,
    terms TEXT NOT NULL
  )`,
  `CREATE INDEX recordingSearchEntriesByRecording ON recordingSearchEntries (recordingId, paragraphId)`,
  // These two resolve a match without reading the pages that hold the terms and the text.
  `CREATE INDEX recordingSearchEntryOwners ON recordingSearchEntries (id, recordingId, paragraphId)`,
  `CREATE INDEX paragraphPositions ON paragraphs (id, revision, startMs)`,
  `CREATE VIRTUAL TABLE recordingSearchIndex USING fts5 (
    terms, content = 'recordingSearchEntries', content_rowid = 'id', tokenize = 'ascii'
  )`,
  // Removes the terms of a deleted transcript from the index instead of marking them as deleted.
  `INSERT INTO recordingSearchIndex (recordingSearchIndex, rank) VALUES ('secure-delete', 1)`,
  `CREATE TRIGGER indexRecordingSearchEntry AFTER INSERT ON recordingSearchEntries BEGIN
    INSERT INTO recordingSearchIndex (rowid, terms) VALUES (new.id, new.terms);
  END`,
  `CREATE TRIGGER unindexRecordingSearchEntry AFTER DELETE ON recordingSearchEntries BEGIN
    INSERT INTO recordingSearchIndex (recordingSearchIndex, rowid, terms) VALUES ('delete', old.id, old.terms);
  END`,
];
