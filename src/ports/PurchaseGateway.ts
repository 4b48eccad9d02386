import type { Unsubscribe } from './Unsubscribe';

export type PassDuration = 'month' | 'year';

export interface PassOffer {
  duration: PassDuration;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export interface StoreTransaction {
  id: string;
  productId: string;
  /** `permanent` is a lifetime product or the purchase of the app when it was paid. */
  grant: PassDuration | 'permanent';
  purchasedAt: number;
  isRefunded: boolean;
  isFamilyShared: boolean;
}

export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' | 'cancelled' | 'refused' };

export interface TransactionListing {
  transactions: StoreTransaction[];
  /** True if the store drops a refunded transaction from the list instead of marking it. */
  omitsRefunds: boolean;
}

/** The store cannot be reached, as on an offline phone. */
export class StoreUnreachableError extends Error {}

/** A method that needs the store rejects with `StoreUnreachableError` when it cannot connect. */
export interface PurchaseGateway {
  listOffers(): Promise<PassOffer[]>;
  purchasePass(duration: PassDuration): Promise<PurchaseResult>;
  /** Returns the paid transactions that the store holds. Never prompts the user. */
  listTransactions(): Promise<TransactionListing>;
  /** Synchronizes with the store account. Can prompt the user to sign in. */
  restorePurchases(): Promise<void>;
  /** Confirms delivery. Call after the transaction is stored. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Makes the products of passes whose stacked period has ended purchasable again. */
  releaseExpiredPasses(transactionIds: readonly string[]): Promise<void>;
  /** Reports transactions that complete outside `purchasePass`, such as an approved pending purchase. */
  subscribe(listener: (transaction: StoreTransaction) => void): Unsubscribe;
}
