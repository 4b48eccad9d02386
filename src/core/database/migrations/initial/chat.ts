export const chatSchema = [
  // scopeId has no foreign key: it must outlive its category or source, so that the scope cannot widen.
  `CREATE TABLE chatThreads (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    scopeKind TEXT NOT NULL,
    scopeId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE INDEX chatThreadsByUpdate ON chatThreads (updatedAt, id)`,
  `CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY,
    threadId TEXT NOT NULL REFERENCES chatThreads (id) ON DELETE CASCADE,
    turnIndex INTEGER NOT NULL,
    role TEXT NOT NULL,
    status TEXT,
    text TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (threadId, role, turnIndex)
  )`,
  `CREATE TABLE citations (
    messageId TEXT NOT NULL REFERENCES chatMessages (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    sourceId TEXT REFERENCES sources (id) ON DELETE SET NULL,
    startOffset INTEGER NOT NULL,
    pageNumber INTEGER,
    startMs INTEGER,
    excerpt TEXT NOT NULL,
    PRIMARY KEY (messageId, number)
  )`,
  `CREATE INDEX citationsBySource ON citations (sourceId)`,
  `CREATE TRIGGER eraseCitationExcerpts BEFORE DELETE ON sources BEGIN
    UPDATE citations SET excerpt = '' WHERE sourceId = old.id;
  END`,
];
