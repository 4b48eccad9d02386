import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import Database from 'libsql';

import type { OpenSqlConnection, SqlRow, SqlValue } from '../../src/ports/SqlConnection';

type NativeValue = string | number | null | ArrayBuffer;

/** Numbers stay as they are: libsql binds them as REAL, as expo-sqlite does. */
function toNativeValue(value: SqlValue) {
  return value instanceof Uint8Array ? Buffer.from(value.buffer, value.byteOffset, value.byteLength) : value;
}

function toRow(nativeRow: Record<string, NativeValue>): SqlRow {
  const row: SqlRow = {};
  for (const [column, value] of Object.entries(nativeRow)) {
    row[column] = typeof value === 'object' && value !== null ? new Uint8Array(value) : value;
  }
  return row;
}

export function createLibsqlOpener(resolvePath: (path: string) => string): OpenSqlConnection {
  function prepareDestination(path: string): string {
    mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return async (path) => {
    const database = new Database(prepareDestination(path));
    return {
      async query(sql, parameters) {
        const rows = database.prepare(sql).all(parameters.map(toNativeValue));
        return (rows as Record<string, NativeValue>[]).map(toRow);
      },
      async execute(sql, parameters) {
        return { changeCount: database.prepare(sql).run(parameters.map(toNativeValue)).changes };
      },
      async exportTo(destinationPath) {
        database.prepare('VACUUM INTO ?').run([prepareDestination(destinationPath)]);
      },
      close: async () => void database.close(),
    };
  };
}
