import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

// Node 20 has no node:sqlite, and libsql's SQLite 3.45 fails integrity_check after an FTS5 secure delete.
import { DatabaseSync } from '@photostructure/sqlite';

import type { OpenSqlConnection, SqlRow } from '../../src/ports/SqlConnection';

/** Under Jest, the driver's rows and blobs belong to another realm and would fail equality checks. */
function copyRow(nativeRow: SqlRow): SqlRow {
  const row: SqlRow = {};
  for (const [column, value] of Object.entries(nativeRow)) {
    row[column] = typeof value === 'object' && value !== null ? new Uint8Array(value) : value;
  }
  return row;
}

export function createNodeSqlOpener(resolvePath: (path: string) => string): OpenSqlConnection {
  function prepareDestination(path: string): string {
    mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return async (path) => {
    // Foreign keys start off, as in expo-sqlite.
    const database = new DatabaseSync(prepareDestination(path), { enableForeignKeyConstraints: false });
    return {
      query: async (sql, parameters) => (database.prepare(sql).all(...parameters) as SqlRow[]).map(copyRow),
      execute: async (sql, parameters) => ({
        changeCount: Number(database.prepare(sql).run(...parameters).changes),
      }),
      exportTo: async (destinationPath) =>
        void database.prepare('VACUUM INTO ?').run(prepareDestination(destinationPath)),
      close: async () => database.close(),
    };
  };
}
