import { Kysely, sql } from 'kysely';

import type { SqlConnection } from '../../ports/SqlConnection';
import { createSqliteDialect } from './sqliteDialect';

/** The SQL statements that take a database from one format version to the next. */
export type Migration = readonly string[];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version (${storedVersion}) is above the supported version (${supportedVersion})`);
  }
}

const CONNECTION_PRAGMAS = [
  'PRAGMA busy_timeout = 5000',
  'PRAGMA journal_mode = WAL',
  'PRAGMA foreign_keys = ON',
  // Overwrites deleted content instead of leaving it in free pages.
  'PRAGMA secure_delete = ON',
];

async function migrateDatabase<Tables>(db: Kysely<Tables>, migrations: readonly Migration[]): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  for (const pragma of CONNECTION_PRAGMAS) await sql.raw(pragma).execute(db);
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await db.transaction().execute(async (transaction) => {
      for (const statement of statements) await sql.raw(statement).execute(transaction);
      await sql.raw(`PRAGMA user_version = ${index + 1}`).execute(transaction);
    });
  }
}

/**
 * Takes ownership of `connection` and applies the migrations that it lacks. Rejects with `NewerDatabaseError`,
 * before any write, if a later app version wrote the database.
 */
export async function openDatabase<Tables>(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<Kysely<Tables>> {
  const db = new Kysely<Tables>({ dialect: createSqliteDialect(connection) });
  try {
    await migrateDatabase(db, migrations);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
