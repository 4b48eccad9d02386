const indexJobsSchema = [
  `CREATE TABLE indexJobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    sourceId TEXT NOT NULL UNIQUE REFERENCES sources (id) ON DELETE CASCADE
  )`,
  `CREATE TRIGGER queueInsertedSource AFTER INSERT ON sources WHEN new.indexStatus = 'pending' BEGIN
    INSERT INTO indexJobs (sourceId) VALUES (new.id);
  END`,
  `CREATE TRIGGER queueChangedSource AFTER UPDATE OF indexStatus ON sources WHEN new.indexStatus = 'pending' BEGIN
    DELETE FROM indexJobs WHERE sourceId = new.id;
    INSERT INTO indexJobs (sourceId) VALUES (new.id);
  END`,
];

const chunksSchema = [
  `CREATE TABLE chunks (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    startOffset INTEGER NOT NULL,
    endOffset INTEGER NOT NULL,
    pageNumber INTEGER,
    startMs INTEGER,
    timeAnchors TEXT NOT NULL,
    text TEXT NOT NULL
  )`,
  `CREATE INDEX chunksBySource ON chunks (sourceId, startOffset)`,
  // Maps a keyword match to its source without reading the page that holds the text.
  `CREATE INDEX chunkSources ON chunks (id, sourceId)`,
  `CREATE VIRTUAL TABLE chunkIndex USING fts5 (terms, tokenize = 'ascii', prefix = '1')`,
  // Erasing a book's terms takes too long for the transaction that deletes it, so they are queued.
  `CREATE TABLE deletedChunks (chunkId INTEGER PRIMARY KEY)`,
  `CREATE TRIGGER queueDeletedChunk AFTER DELETE ON chunks BEGIN
    INSERT INTO deletedChunks (chunkId) VALUES (old.id);
  END`,
];

const titlesSchema = [
  `CREATE TABLE sourceTitles (
    id INTEGER PRIMARY KEY,
    sourceId TEXT NOT NULL UNIQUE REFERENCES sources (id) ON DELETE CASCADE,
    terms TEXT NOT NULL
  )`,
  `CREATE VIRTUAL TABLE titleIndex USING fts5 (
    terms, content = 'sourceTitles', content_rowid = 'id', tokenize = 'ascii'
  )`,
  // Without secure-delete, FTS5 keeps the terms of a deleted row until a later merge.
  `INSERT INTO titleIndex (titleIndex, rank) VALUES ('secure-delete', 1)`,
  `CREATE TRIGGER indexInsertedTitle AFTER INSERT ON sourceTitles BEGIN
    INSERT INTO titleIndex (rowid, terms) VALUES (new.id, new.terms);
  END`,
  `CREATE TRIGGER removeDeletedTitle AFTER DELETE ON sourceTitles BEGIN
    INSERT INTO titleIndex (titleIndex, rowid, terms) VALUES ('delete', old.id, old.terms);
  END`,
];

const embeddingsSchema = [
  `CREATE TABLE chunkEmbeddings (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    chunkId INTEGER NOT NULL UNIQUE REFERENCES chunks (id) ON DELETE CASCADE,
    embedderId TEXT NOT NULL,
    signBits BLOB NOT NULL
  )`,
  `CREATE TABLE chunkVectors (
    chunkId INTEGER PRIMARY KEY REFERENCES chunkEmbeddings (chunkId) ON DELETE CASCADE,
    vector BLOB NOT NULL
  )`,
  `CREATE INDEX sourcesByIndexStatus ON sources (indexStatus, updatedAt)`,
  `CREATE INDEX sourcesByEmbedder ON sources (embedderId)`,
];

export const searchSchema = [...indexJobsSchema, ...chunksSchema, ...titlesSchema, ...embeddingsSchema];
