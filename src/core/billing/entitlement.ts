import { utc } from '@date-fns/utc';
import { type } from 'arktype';
import { addMonths } from 'date-fns/addMonths';

import type { PassDuration, StoreTransaction } from '../../ports/PurchaseGateway';

export const entitlementSchema = type({
  tier: "'free' | 'pro_timed' | 'pro_permanent'",
  /** The end of the last pass. With the tier `free`, it is the time at which Pro ended. */
  expiresAt: 'number | null',
  productId: 'string | null',
  familyShared: 'boolean',
});

export type Entitlement = typeof entitlementSchema.infer;
export type Tier = Entitlement['tier'];

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  productId: null,
  familyShared: false,
};

const MONTH_COUNTS: Record<PassDuration, number> = { month: 1, year: 12 };

/** Adds a pass to the later of `purchasedAt` and `expiresAt`. UTC makes the result equal in every time zone. */
export function extendExpiry(expiresAt: number | null, duration: PassDuration, purchasedAt: number): number {
  const startTime = Math.max(purchasedAt, expiresAt ?? purchasedAt);
  return addMonths(startTime, MONTH_COUNTS[duration], { in: utc }).getTime();
}

/** Returns the unique transactions that are not refunded, in purchase order. */
function listValidTransactions(transactions: readonly StoreTransaction[]): StoreTransaction[] {
  const refundedIds = new Set(transactions.filter(({ isRefunded }) => isRefunded).map(({ id }) => id));
  const transactionsById = new Map(transactions.map((transaction) => [transaction.id, transaction]));
  return [...transactionsById.values()]
    .filter(({ id }) => !refundedIds.has(id))
    .sort((a, b) => a.purchasedAt - b.purchasedAt || (a.id < b.id ? -1 : 1));
}

/** Folds the transactions into the entitlement that they grant, before expiry is applied. */
export function foldTransactions(transactions: readonly StoreTransaction[]): Entitlement {
  let entitlement = FREE_ENTITLEMENT;
  for (const { grant, productId, purchasedAt, isFamilyShared } of listValidTransactions(transactions)) {
    const isPermanent = entitlement.tier === 'pro_permanent';
    if (grant === 'permanent' && (!isPermanent || entitlement.familyShared)) {
      entitlement = { tier: 'pro_permanent', expiresAt: null, productId, familyShared: isFamilyShared };
    } else if (grant !== 'permanent' && !isPermanent) {
      const expiresAt = extendExpiry(entitlement.expiresAt, grant, purchasedAt);
      entitlement = { tier: 'pro_timed', expiresAt, productId, familyShared: false };
    }
  }
  return entitlement;
}

export function applyExpiry(entitlement: Entitlement, now: number): Entitlement {
  const hasExpired = entitlement.expiresAt !== null && now >= entitlement.expiresAt;
  return hasExpired ? { ...entitlement, tier: 'free' } : entitlement;
}

/** Returns the passes of every stacked period that has ended. They no longer affect the expiry. */
export function listEndedPassIds(transactions: readonly StoreTransaction[], now: number): string[] {
  const endedIds: string[] = [];
  const periodIds: string[] = [];
  let expiresAt = 0;
  for (const { id, grant, purchasedAt } of listValidTransactions(transactions)) {
    if (grant === 'permanent') continue;
    if (purchasedAt >= expiresAt) endedIds.push(...periodIds.splice(0));
    periodIds.push(id);
    expiresAt = extendExpiry(expiresAt, grant, purchasedAt);
  }
  return now >= expiresAt ? [...endedIds, ...periodIds] : endedIds;
}
