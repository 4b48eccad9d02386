export const knowledgeSchema = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL
  )`,
  `INSERT INTO categories (id, name, sortOrder) VALUES ('general', 'General', 0)`,
  `CREATE TABLE sources (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    categoryId TEXT NOT NULL REFERENCES categories (id),
    filePath TEXT,
    recordingId TEXT REFERENCES recordings (id) ON DELETE SET NULL,
    contentHash TEXT,
    indexStatus TEXT NOT NULL DEFAULT 'pending',
    embedderId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE INDEX sourcesByCategory ON sources (categoryId, updatedAt)`,
  `CREATE INDEX sourcesByRecording ON sources (recordingId)`,
  `CREATE TABLE sourceBodies (
    sourceId TEXT PRIMARY KEY REFERENCES sources (id) ON DELETE CASCADE,
    anchors TEXT NOT NULL,
    body TEXT NOT NULL
  )`,
];
