import type { Scenario } from '../Scenario';

/** A snapshot holds the store account, the ledger and the expiry, so a lost or doubled grant changes it. */
export const purchase: Scenario = {
  name: 'purchase',
  steps: [
    { name: 'buy a month', run: ({ services }) => services.billing.purchasePass('month') },
    { name: 'add a year', run: ({ services }) => services.billing.purchasePass('year') },
    { name: 'restore purchases', run: ({ services }) => services.billing.restorePurchases() },
  ],
};
