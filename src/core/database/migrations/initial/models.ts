export const modelsSchema = [
  `CREATE TABLE modelAssets (
    id TEXT PRIMARY KEY,
    sha256 TEXT NOT NULL,
    status TEXT NOT NULL,
    allowsCellular INTEGER NOT NULL
  )`,
];
