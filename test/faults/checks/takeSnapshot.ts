import { createHash } from 'node:crypto';

import { sql, type Kysely } from 'kysely';

import type { NodeAdapters } from '../../../dev/node/createNodeAdapters';
import type { Session } from '../../../src/core/openSession';
import type { SqlRow } from '../../../src/ports/SqlConnection';
import { listDataFiles } from './findStorageViolations';

/** One sorted line per row, file and store transaction. Two runs with the same result have the same snapshot. */
export type Snapshot = string[];

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
/** Row numbers, times and counters that depend on how often a job was started. */
const VARYING_COLUMNS = ['id', 'chunkId', 'createdAt', 'updatedAt', 'attemptCount', 'bodyVersion'];
const MAX_VALUE_LENGTH = 60;

function abbreviateValue(value: SqlRow[string]) {
  if (value === null || typeof value === 'number') return value;
  const content = typeof value === 'string' ? value.replace(UUID, 'ID') : value;
  if (typeof content === 'string' && content.length <= MAX_VALUE_LENGTH) return content;
  return `sha256:${createHash('sha256').update(content).digest('hex').slice(0, 12)}`;
}

function describeRow(table: string, row: SqlRow): string {
  const values = Object.entries(row)
    .filter(([column]) => !VARYING_COLUMNS.includes(column))
    .map(([column, value]) => `${column}=${abbreviateValue(value)}`);
  return `${table}: ${values.join(', ')}`;
}

/** A failed import is a notice for the user and no content. */
function isFailedImport(table: string, row: SqlRow): boolean {
  return table === 'sourceImports' && row.status === 'failed';
}

async function describeRows<Tables>(db: Kysely<Tables>): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%'
  `.execute(db);
  const lines: string[] = [];
  for (const { name } of tables) {
    const { rows } = await sql<SqlRow>`SELECT * FROM ${sql.table(name)}`.execute(db);
    lines.push(...rows.filter((row) => !isFailedImport(name, row)).map((row) => describeRow(name, row)));
  }
  return lines;
}

async function describeFile({ fileStore }: NodeAdapters, path: string): Promise<string> {
  // An M4A file holds the time at which it was written.
  const content = await (path.endsWith('.m4a')
    ? fileStore.getSizeBytes(path)
    : fileStore.computeSha256(path));
  return `file: ${path.replace(UUID, 'ID')} ${content}`;
}

async function describeStoreAccount({ purchaseGateway }: NodeAdapters): Promise<string[]> {
  const { transactions } = await purchaseGateway.listTransactions();
  return transactions.map(({ id }) => `store: ${id}, isFinished=${purchaseGateway.finishedIds.has(id)}`);
}

export async function takeSnapshot(app: Session & { adapters: NodeAdapters }): Promise<Snapshot> {
  const { adapters, context, services } = app;
  const filePaths = await listDataFiles(adapters.fileStore);
  return [
    ...(await describeRows(context.db)),
    ...(await describeRows(context.deviceDb)),
    ...(await Promise.all(filePaths.map((path) => describeFile(adapters, path)))),
    ...(await describeStoreAccount(adapters)),
    `entitlement: ${JSON.stringify(context.store.get(services.billing.entitlementAtom))}`,
  ].sort();
}
