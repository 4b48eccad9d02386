import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import type { SqlConnection, SqlValue } from '../../ports/SqlConnection';

function returnsRows({ query }: CompiledQuery): boolean {
  const isWrite = ['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode'].includes(query.kind);
  return !isWrite || ('returning' in query && query.returning !== undefined);
}

function createDatabaseConnection(connection: SqlConnection): DatabaseConnection {
  return {
    async executeQuery<Row>(compiledQuery: CompiledQuery) {
      const parameters = compiledQuery.parameters as SqlValue[];
      if (returnsRows(compiledQuery)) {
        return { rows: (await connection.query(compiledQuery.sql, parameters)) as Row[] };
      }
      const { changeCount } = await connection.execute(compiledQuery.sql, parameters);
      return { rows: [], numAffectedRows: BigInt(changeCount) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streamed queries');
    },
  };
}

async function rollBack(connection: SqlConnection): Promise<void> {
  try {
    await connection.execute('ROLLBACK', []);
  } catch (error) {
    // SQLite rolls back by itself on a full disk. Kysely then rethrows the error that caused the rollback.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

function createDriver(connection: SqlConnection): Driver {
  const databaseConnection = createDatabaseConnection(connection);
  return {
    init: async () => {},
    acquireConnection: async () => databaseConnection,
    releaseConnection: async () => {},
    beginTransaction: async () => void (await connection.execute('BEGIN IMMEDIATE', [])),
    commitTransaction: async () => void (await connection.execute('COMMIT', [])),
    rollbackTransaction: () => rollBack(connection),
    destroy: () => connection.close(),
  };
}

/** Kysely serializes all use of the single connection, so a transaction never absorbs unrelated queries. */
export function createSqliteDialect(connection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
