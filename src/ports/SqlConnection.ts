export type SqlValue = string | number | null | Uint8Array;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement that returns rows. Blobs are returned as `Uint8Array`. */
  query(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Runs one statement that returns no rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<{ changeCount: number }>;
  /** Writes a consistent copy of the database to the `FileStore` path `path`, which must not exist. */
  exportTo(path: string): Promise<void>;
  close(): Promise<void>;
}

/** Opens the database at the `FileStore` path `path`, creating the file and its directory if absent. */
export type OpenSqlConnection = (path: string) => Promise<SqlConnection>;
