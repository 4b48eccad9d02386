export const translationSchema = [
  `CREATE TABLE translations (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL,
    "from" TEXT NOT NULL,
    "to" TEXT NOT NULL,
    input TEXT NOT NULL,
    output TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
];
