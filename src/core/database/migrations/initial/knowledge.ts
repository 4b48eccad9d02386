const categorySchema = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    hasDefaultName INTEGER NOT NULL DEFAULT 0,
    sourceCount INTEGER NOT NULL DEFAULT 0
  )`,
  `INSERT INTO categories (id, name, sortOrder, hasDefaultName) VALUES ('general', 'General', 0, 1)`,
];

const sourceSchema = [
  `CREATE TABLE sources (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    categoryId TEXT NOT NULL DEFAULT 'general' REFERENCES categories (id) ON DELETE SET DEFAULT,
    filePath TEXT,
    recordingId TEXT REFERENCES recordings (id) ON DELETE SET NULL,
    contentHash TEXT,
    pageCount INTEGER,
    isPasswordProtected INTEGER NOT NULL DEFAULT 0,
    textStatus TEXT NOT NULL DEFAULT 'exact',
    bodyVersion INTEGER NOT NULL DEFAULT 0,
    hasEditedTopics INTEGER NOT NULL DEFAULT 0,
    indexStatus TEXT NOT NULL DEFAULT 'pending',
    embedderId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE INDEX sourcesByUpdate ON sources (updatedAt)`,
  `CREATE INDEX sourcesByCategory ON sources (categoryId, updatedAt)`,
  `CREATE INDEX sourcesByRecording ON sources (recordingId)`,
  `CREATE INDEX sourcesByContentHash ON sources (contentHash)`,
  `CREATE INDEX sourcesByTextStatus ON sources (textStatus, createdAt)`,
  `CREATE TRIGGER countInsertedSource AFTER INSERT ON sources BEGIN
    UPDATE categories SET sourceCount = sourceCount + 1 WHERE id = new.categoryId;
  END`,
  `CREATE TRIGGER countMovedSource AFTER UPDATE OF categoryId ON sources BEGIN
    UPDATE categories SET sourceCount = sourceCount - 1 WHERE id = old.categoryId;
    UPDATE categories SET sourceCount = sourceCount + 1 WHERE id = new.categoryId;
  END`,
  `CREATE TRIGGER countDeletedSource AFTER DELETE ON sources BEGIN
    UPDATE categories SET sourceCount = sourceCount - 1 WHERE id = old.categoryId;
  END`,
  `CREATE TABLE sourceBodies (
    sourceId TEXT PRIMARY KEY REFERENCES sources (id) ON DELETE CASCADE,
    anchors TEXT NOT NULL,
    body TEXT NOT NULL
  )`,
  `CREATE TABLE sourceDrafts (
    draftKey TEXT PRIMARY KEY,
    sourceId TEXT REFERENCES sources (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  )`,
  `CREATE INDEX sourceDraftsBySource ON sourceDrafts (sourceId)`,
];

const topicSchema = [
  `CREATE TABLE topics (
    topicKey TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    sourceCount INTEGER NOT NULL
  )`,
  `CREATE INDEX topicsBySourceCount ON topics (sourceCount)`,
  `CREATE TABLE sourceTopics (
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    topicKey TEXT NOT NULL,
    label TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (sourceId, topicKey)
  )`,
  `CREATE INDEX sourceTopicsByTopic ON sourceTopics (topicKey, updatedAt)`,
  `CREATE TRIGGER copySourceUpdateTime AFTER UPDATE OF updatedAt ON sources BEGIN
    UPDATE sourceTopics SET updatedAt = new.updatedAt WHERE sourceId = new.id;
  END`,
  `CREATE TRIGGER countInsertedTopic AFTER INSERT ON sourceTopics BEGIN
    INSERT INTO topics (topicKey, label, sourceCount) VALUES (new.topicKey, new.label, 1)
      ON CONFLICT (topicKey) DO UPDATE SET sourceCount = sourceCount + 1;
  END`,
  `CREATE TRIGGER countDeletedTopic AFTER DELETE ON sourceTopics BEGIN
    UPDATE topics SET sourceCount = sourceCount - 1 WHERE topicKey = old.topicKey;
    DELETE FROM topics WHERE topicKey = old.topicKey AND sourceCount = 0;
  END`,
];

const importSchema = [
  `CREATE TABLE sourceImports (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    kind TEXT NOT NULL,
    categoryId TEXT NOT NULL DEFAULT 'general' REFERENCES categories (id) ON DELETE SET DEFAULT,
    status TEXT NOT NULL,
    failureCode TEXT,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    sourceId TEXT REFERENCES sources (id) ON DELETE CASCADE
  )`,
  `CREATE INDEX sourceImportsByStatus ON sourceImports (status)`,
  `CREATE INDEX sourceImportsByCategory ON sourceImports (categoryId)`,
  `CREATE INDEX sourceImportsBySource ON sourceImports (sourceId)`,
  `CREATE TABLE discardedSourceFiles (filePath TEXT PRIMARY KEY)`,
  `CREATE TRIGGER discardDeletedSourceFile AFTER DELETE ON sources WHEN old.filePath IS NOT NULL BEGIN
    INSERT OR IGNORE INTO discardedSourceFiles (filePath) VALUES (old.filePath);
  END`,
];

export const knowledgeSchema = [...categorySchema, ...sourceSchema, ...topicSchema, ...importSchema];
