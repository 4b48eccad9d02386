import { startOfDay } from 'date-fns/startOfDay';
import { addDays } from 'date-fns/addDays';

import type { CoreContext } from '../runtime/CoreContext';
import { createSettingAtom } from '../runtime/settingAtom';
import { createPurchases } from './createPurchases';
import { createQuotas } from './createQuotas';
import { applyExpiry, entitlementSchema, foldTransactions, FREE_ENTITLEMENT } from './entitlement';
import { readTransactions } from './ledger';
import { exceedsTranscriptionLimit } from './limits';

export type BillingService = ReturnType<typeof createBillingService>;

export function createBillingService(context: CoreContext) {
  const { adapters, deviceDb, store, tasks } = context;
  const { appLifecycle, clock, keyValueStore, purchaseGateway } = adapters;
  const entitlementAtom = createSettingAtom(
    keyValueStore,
    'entitlement',
    entitlementSchema,
    FREE_ENTITLEMENT,
  );
  let ledgerEntitlement = FREE_ENTITLEMENT;
  let cancelRefreshTimer = () => {};

  // Decisions read the clock, so they never depend on a timer having fired.
  const getEntitlement = () => applyExpiry(ledgerEntitlement, clock.now());
  const quotas = createQuotas(context, () => getEntitlement().tier);
  const purchases = createPurchases(context, refreshState);

  /** Schedules the next refresh for local midnight, or for the expiry if that is sooner. */
  function scheduleRefresh(): void {
    const { tier, expiresAt } = getEntitlement();
    const midnight = addDays(startOfDay(clock.now()), 1).getTime();
    const refreshAt = tier === 'pro_timed' && expiresAt !== null ? Math.min(expiresAt, midnight) : midnight;
    cancelRefreshTimer();
    if (tasks.shutdownSignal.aborted) return;
    cancelRefreshTimer = clock.setTimer(
      () => tasks.run('refresh billing', refreshState),
      refreshAt - clock.now(),
    );
  }

  async function refreshState(): Promise<void> {
    ledgerEntitlement = foldTransactions(await readTransactions(deviceDb));
    store.set(entitlementAtom, getEntitlement());
    await quotas.refreshUsage();
    scheduleRefresh();
  }

  async function start(): Promise<void> {
    await refreshState();
    tasks.onShutdown(() => cancelRefreshTimer());
    tasks.onShutdown(
      purchaseGateway.subscribe((transaction) =>
        tasks.run('deliver transaction', () => purchases.deliverTransactions([transaction])),
      ),
    );
    // Timers do not run in the background, where the user can also change the clock.
    tasks.onShutdown(
      appLifecycle.subscribe((state) => {
        if (state !== 'active') return;
        tasks.run('refresh billing', refreshState);
        // Google Play refunds a payment that completed in the background unless it is acknowledged in 3 days.
        tasks.run('synchronize purchases', purchases.synchronizeLedger);
      }),
    );
    tasks.run('synchronize purchases', purchases.synchronizeLedger);
  }

  return {
    start,
    entitlementAtom,
    getEntitlement,
    canTranscribe: (durationMs: number) => !exceedsTranscriptionLimit(getEntitlement().tier, durationMs),
    usageAtom: quotas.usageAtom,
    getDailyUsage: quotas.getDailyUsage,
    reserveQuota: quotas.reserveQuota,
    listOffers: purchases.listOffers,
    purchasePass: purchases.purchasePass,
    restorePurchases: purchases.restorePurchases,
  };
}
