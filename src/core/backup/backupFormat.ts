import { type } from 'arktype';

import type { Adapters } from '../../ports/Adapters';
import type { ContentDatabase, ContentTables } from '../database/ContentDatabase';
import { CONTENT_MIGRATIONS } from '../database/migrations/migrations';
import { openDatabase } from '../database/openDatabase';

// An archive holds manifest.json, library/ as it is on the phone, and text/, which a restore ignores.

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';

export const manifestSchema = type({
  formatVersion: 'number.integer',
  appVersion: 'string',
  createdAt: 'number',
  files: type({
    // The pattern keeps a backup from naming any file outside the library.
    path: /^library\/(content\.db|(recordings|sources)\/\w[\w.-]*)$/,
    sha256: 'string',
  }).array(),
});

export type BackupManifest = typeof manifestSchema.infer;

/** Opens a copy of the content database for the duration of `operation`. */
export async function withDatabaseCopy<Result>(
  { openSqlConnection }: Adapters,
  path: string,
  operation: (db: ContentDatabase) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase<ContentTables>(await openSqlConnection(path), CONTENT_MIGRATIONS);
  try {
    return await operation(db);
  } finally {
    await db.destroy();
  }
}

/** Returns the path of every audio file, PDF and image that `db` refers to. */
export async function listReferencedPaths(db: ContentDatabase): Promise<string[]> {
  const rows = await db
    .selectFrom('sources')
    .select('filePath')
    .union(db.selectFrom('recordings').select('filePath'))
    .execute();
  return rows.flatMap(({ filePath }) => filePath ?? []);
}
