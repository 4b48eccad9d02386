import type { BillingService } from '../../src/core/billing/createBillingService';
import type { QuotaKind } from '../../src/core/billing/limits';

/** Counts `count` uses of a quota for today. */
export async function consumeQuota(billing: BillingService, kind: QuotaKind, count: number): Promise<void> {
  for (let index = 0; index < count; index++) await (await billing.reserveQuota(kind))?.commit();
}
