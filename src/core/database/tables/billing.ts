import type { Generated } from 'kysely';

import type { StoreTransaction } from '../../../ports/PurchaseGateway';

export interface BillingTables {
  storeTransactions: {
    id: string;
    productId: string;
    grant: StoreTransaction['grant'];
    purchasedAt: number;
    isRefunded: 0 | 1;
    isFamilyShared: 0 | 1;
    /** The pass ended and was returned to the store, which can stop listing it. */
    isReleased: Generated<0 | 1>;
  };
  usageCounters: {
    dayKey: string;
    chatQuestions: Generated<number>;
    translations: Generated<number>;
  };
}
