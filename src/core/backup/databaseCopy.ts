import type { Adapters } from '../../ports/Adapters';
import type { ContentDatabase, ContentTables } from '../database/ContentDatabase';
import { CONTENT_MIGRATIONS } from '../database/migrations/migrations';
import { openDatabase } from '../database/openDatabase';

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
