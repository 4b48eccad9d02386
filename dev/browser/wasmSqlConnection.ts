import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { OpenSqlConnection, SqlConnection, SqlRow, SqlValue } from '../../src/ports/SqlConnection';
import type { OpfsFileStore } from './opfsFileStore';
import { loadSqlite } from './publicModules';

/** Above this size, writing the file at every commit makes a bulk import take many minutes. */
const MAX_WRITE_THROUGH_BYTES = 2_000_000;
const DEFERRED_SAVE_DELAY_MS = 1000;

function loadDatabaseImage({ capi, wasm }: Sqlite3Static, database: Database, image: Uint8Array): void {
  // Header bytes 18 and 19 select WAL mode, which an in-memory database cannot open.
  image.fill(1, 18, 20);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const pointer = wasm.allocFromTypedArray(image);
  database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, image.length, image.length, flags));
}

async function openConnection(
  sqlite: Sqlite3Static,
  fileStore: OpfsFileStore,
  path: string,
): Promise<SqlConnection> {
  const database = new sqlite.oo1.DB(':memory:');
  if (await fileStore.getSizeBytes(path)) {
    loadDatabaseImage(sqlite, database, new Uint8Array(await fileStore.readFile(path)));
  }

  let hasUnsavedCommit = false;
  function markUnsavedCommit(): number {
    hasUnsavedCommit = true;
    return sqlite.capi.SQLITE_OK;
  }
  sqlite.capi.sqlite3_commit_hook(database, markUnsavedCommit, 0);

  const exportTo = (destinationPath: string) =>
    fileStore.replaceFile(destinationPath, sqlite.capi.sqlite3_js_db_export(database));

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isSaveDue = false;

  function saveDatabase(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    isSaveDue = false;
    return exportTo(path);
  }

  /** An export inside a transaction would hold uncommitted rows, so the save then waits for its end. */
  async function saveIfDue(): Promise<void> {
    if (isSaveDue && sqlite.capi.sqlite3_get_autocommit(database)) await saveDatabase();
  }

  function scheduleSave(): void {
    if (getSizeBytes() <= MAX_WRITE_THROUGH_BYTES) isSaveDue = true;
    saveTimer ??= setTimeout(() => {
      isSaveDue = true;
      void saveIfDue();
    }, DEFERRED_SAVE_DELAY_MS);
  }

  const getSizeBytes = () =>
    Number(database.selectValue('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size'));

  async function runStatement(sql: string, parameters: readonly SqlValue[]) {
    const rows = database.selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined);
    const changeCount = database.changes();
    if (hasUnsavedCommit) {
      hasUnsavedCommit = false;
      scheduleSave();
    }
    await saveIfDue();
    // The library's rows have no prototype.
    return { rows: rows.map((row) => ({ ...row }) as SqlRow), changeCount };
  }

  return {
    query: async (sql, parameters) => (await runStatement(sql, parameters)).rows,
    execute: runStatement,
    exportTo,
    async close() {
      if (saveTimer !== undefined) await saveDatabase();
      database.close();
    },
  };
}

/**
 * Keeps each database in memory and writes its whole file: before a commit resolves, or for a large database a
 * second later. SQLite's own OPFS back ends need cross-origin isolation or hide their files from the `FileStore`.
 */
export function createWasmSqlOpener(fileStore: OpfsFileStore): OpenSqlConnection {
  const sqlite = loadSqlite();
  return async (path) => openConnection(await sqlite, fileStore, path);
}
