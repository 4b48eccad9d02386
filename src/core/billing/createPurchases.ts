import {
  StoreUnreachableError,
  type PassDuration,
  type PassOffer,
  type StoreTransaction,
} from '../../ports/PurchaseGateway';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Failure, type Outcome } from '../runtime/outcome';
import { applyExpiry, foldTransactions, listEndedPassIds } from './entitlement';
import { flagTransactions, listUnreleasedIds, readTransactions, saveTransactions } from './ledger';

type StoreOutcome<Value, Code extends string = never> = Promise<Outcome<Value, Code | 'store_unreachable'>>;

export function createPurchases({ adapters, deviceDb }: CoreContext, onLedgerChange: () => Promise<void>) {
  const { clock, errorReporter, purchaseGateway } = adapters;

  /** The user can only try again later, whatever the cause. A cause other than the connection is also reported. */
  async function callStore<Value>(request: () => Promise<Value>): StoreOutcome<Value> {
    try {
      return succeed(await request());
    } catch (error) {
      if (!(error instanceof StoreUnreachableError)) errorReporter.report(error, 'call the store');
      return fail('store_unreachable');
    }
  }

  /** Stores `transactions` before it finishes them. An unfinished one is delivered again at the next launch. */
  async function deliverTransactions(transactions: readonly StoreTransaction[]): Promise<void> {
    await saveTransactions(deviceDb, transactions);
    await onLedgerChange();
    for (const { id } of transactions) await callStore(() => purchaseGateway.finishTransaction(id));
  }

  async function synchronizeLedger(): Promise<{ ok: true } | Failure<'store_unreachable'>> {
    // Read first, so that a purchase that completes during the listing is not taken for a refund.
    const expectedIds = await listUnreleasedIds(deviceDb);
    const listing = await callStore(() => purchaseGateway.listTransactions());
    if (!listing.ok) return listing;
    const { transactions, omitsRefunds } = listing.value;
    if (omitsRefunds) {
      const missingIds = expectedIds.filter(
        (id) => !transactions.some((transaction) => transaction.id === id),
      );
      await flagTransactions(deviceDb, missingIds, 'isRefunded');
    }
    await deliverTransactions(transactions);

    const endedPassIds = listEndedPassIds(await readTransactions(deviceDb), clock.now());
    await flagTransactions(deviceDb, endedPassIds, 'isReleased');
    return callStore(() => purchaseGateway.releaseExpiredPasses(endedPassIds));
  }

  async function purchasePass(
    duration: PassDuration,
  ): StoreOutcome<'purchased' | 'pending' | 'cancelled', 'purchase_refused'> {
    const synchronization = await synchronizeLedger();
    if (!synchronization.ok) return synchronization;
    const purchase = await callStore(() => purchaseGateway.purchasePass(duration));
    if (!purchase.ok) return purchase;
    const result = purchase.value;
    if (result.status === 'refused') return fail('purchase_refused');
    if (result.status === 'purchased') await deliverTransactions([result.transaction]);
    return succeed(result.status);
  }

  async function restorePurchases(): StoreOutcome<undefined, 'nothing_to_restore'> {
    const restoration = await callStore(() => purchaseGateway.restorePurchases());
    if (!restoration.ok) return restoration;
    const synchronization = await synchronizeLedger();
    if (!synchronization.ok) return synchronization;
    const { tier } = applyExpiry(foldTransactions(await readTransactions(deviceDb)), clock.now());
    return tier === 'free' ? fail('nothing_to_restore') : succeed();
  }

  function listOffers(): StoreOutcome<PassOffer[]> {
    return callStore(() => purchaseGateway.listOffers());
  }

  return { deliverTransactions, synchronizeLedger, purchasePass, restorePurchases, listOffers };
}
