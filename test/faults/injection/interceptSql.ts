import type { NodeAdapters } from '../../../dev/node/createNodeAdapters';
import type { OpenSqlConnection, SqlConnection } from '../../../src/ports/SqlConnection';
import type { FaultInjector } from './createFaultInjector';
import { describeFileCreation } from './interceptFileStore';

const WRITE_STATEMENT =
  /^\s*((insert( or \w+)?|replace) into \S+|update \S+ set \S+|delete from \S+|create\b)/i;

/** Returns the start of a statement that writes, such as `insert into chunks`, and null for any other. */
function getWriteLabel(sql: string): string | null {
  return WRITE_STATEMENT.exec(sql)?.[1]?.replaceAll('"', '').toLowerCase() ?? null;
}

function interceptStatements(connection: SqlConnection, { intercept }: FaultInjector): SqlConnection {
  let transaction: { lastWriteLabel: string | null } | null = null;

  /** SQLite can roll the whole transaction back on SQLITE_FULL, which is the harder case for the caller. */
  async function rejectAsDiskFull(): Promise<never> {
    if (transaction) await connection.execute('ROLLBACK', []);
    transaction = null;
    throw new Error('database or disk is full');
  }

  function getLabel(sql: string): string | null {
    if (sql === 'COMMIT')
      return transaction?.lastWriteLabel ? `commit of ${transaction.lastWriteLabel}` : null;
    const label = getWriteLabel(sql);
    if (transaction && label) transaction.lastWriteLabel = label;
    return label;
  }

  async function runStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    const label = getLabel(sql);
    const result = await (label ? intercept({ label, kind: 'write', run, rejectAsDiskFull }) : run());
    if (sql.startsWith('BEGIN')) transaction = { lastWriteLabel: null };
    if (sql === 'COMMIT' || sql === 'ROLLBACK') transaction = null;
    return result;
  }

  return {
    ...connection,
    query: (sql, parameters) => runStatement(sql, () => connection.query(sql, parameters)),
    execute: (sql, parameters) => runStatement(sql, () => connection.execute(sql, parameters)),
  };
}

/** Routes every writing statement, its commit and every export through `injector`. */
export function interceptSql(
  { openSqlConnection, fileStore }: NodeAdapters,
  injector: FaultInjector,
): OpenSqlConnection {
  return async (databasePath) => {
    const connection = await openSqlConnection(databasePath);
    return {
      ...interceptStatements(connection, injector),
      exportTo: (path) =>
        injector.intercept(
          describeFileCreation('export database', fileStore.resolvePath(path), () =>
            connection.exportTo(path),
          ),
        ),
    };
  };
}
