import { sql } from 'kysely';

import type { StoreTransaction } from '../../ports/PurchaseGateway';
import type { DeviceDatabase } from '../database/DeviceDatabase';

/** Inserts or updates `transactions`. One that the store no longer lists stays in the ledger. */
export async function saveTransactions(
  db: DeviceDatabase,
  transactions: readonly StoreTransaction[],
): Promise<void> {
  if (transactions.length === 0) return;
  const rows = transactions.map((transaction) => ({
    ...transaction,
    isRefunded: transaction.isRefunded ? (1 as const) : (0 as const),
    isFamilyShared: transaction.isFamilyShared ? (1 as const) : (0 as const),
  }));
  await db
    .insertInto('storeTransactions')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ isRefunded: sql`excluded.isRefunded` }))
    .execute();
}

export async function readTransactions(db: DeviceDatabase): Promise<StoreTransaction[]> {
  const rows = await db
    .selectFrom('storeTransactions')
    .select(['id', 'productId', 'grant', 'purchasedAt', 'isRefunded', 'isFamilyShared'])
    .execute();
  return rows.map((row) => ({
    ...row,
    isRefunded: row.isRefunded === 1,
    isFamilyShared: row.isFamilyShared === 1,
  }));
}

export async function listUnreleasedIds(db: DeviceDatabase): Promise<string[]> {
  const rows = await db.selectFrom('storeTransactions').select('id').where('isReleased', '=', 0).execute();
  return rows.map(({ id }) => id);
}

export async function flagTransactions(
  db: DeviceDatabase,
  ids: readonly string[],
  flag: 'isRefunded' | 'isReleased',
): Promise<void> {
  await db.updateTable('storeTransactions').set(flag, 1).where('id', 'in', ids).execute();
}
