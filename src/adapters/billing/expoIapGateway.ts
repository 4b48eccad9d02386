import type { Purchase } from 'expo-iap';

import {
  StoreUnreachableError,
  type PassDuration,
  type PurchaseGateway,
  type PurchaseResult,
  type StoreTransaction,
} from '../../ports/PurchaseGateway';
import { requestStorePurchase, type IapLibrary } from './requestStorePurchase';
import { isConnectionError } from './storeErrors';
import { PASS_DURATIONS, toPaidAppTransaction, toTransaction, type StoreProducts } from './storeProducts';

export function createExpoIapGateway(
  iap: IapLibrary,
  store: 'apple' | 'google',
  products: StoreProducts,
): PurchaseGateway {
  const unfinishedPurchases = new Map<string, Purchase>();

  /** The library keeps an open connection, and Google Play can drop it at any time. */
  async function withConnection<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      if (!(await iap.initConnection()))
        throw new StoreUnreachableError(`initConnection returned false for store ${store}`);
      return await request();
    } catch (error) {
      throw isConnectionError(error) ? new StoreUnreachableError(String(error), { cause: error }) : error;
    }
  }

  function trackUnfinished(purchase: Purchase): void {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (!isAcknowledged) unfinishedPurchases.set(purchase.id, purchase);
  }

  function toTransactions(purchases: Purchase[]): StoreTransaction[] {
    return purchases.flatMap((purchase) => toTransaction(products, purchase) ?? []);
  }

  async function fetchPassProducts(duration: PassDuration) {
    const productIds = products.passProductIds[duration];
    // The App Store lists non-renewing subscriptions apart from one-time products.
    const storeProducts =
      (await iap.fetchProducts({ skus: productIds, type: store === 'apple' ? 'all' : 'in-app' })) ?? [];
    const [first, ...others] = productIds.flatMap(
      (id) => storeProducts.find((product) => product.id === id) ?? [],
    );
    if (!first) throw new Error(`Store ${store} has none of the products ${productIds.join(', ')}`);
    return [first, ...others] as const;
  }

  async function listAppleTransactions(): Promise<StoreTransaction[]> {
    const unfinished = await iap.getPendingTransactionsIOS();
    unfinished.forEach(trackUnfinished);
    // The entitlements hold only the latest pass of each product, and only the history holds refunds.
    const purchases = [
      ...unfinished,
      ...(await iap.getAvailablePurchases()),
      ...(await iap.getAllTransactionsIOS()),
    ];
    const transactions = toTransactions([
      ...new Map(purchases.map((purchase) => [purchase.id, purchase])).values(),
    ]);
    if (products.lastPaidBuildNumber === undefined) return transactions;
    // This request needs the network and a signed-in account. The ledger keeps a grant that it gave before.
    const app = await iap.getAppTransactionIOS().catch(() => null);
    const paidApp = toPaidAppTransaction(products.lastPaidBuildNumber, app);
    return paidApp ? [...transactions, paidApp] : transactions;
  }

  async function listGoogleTransactions(): Promise<StoreTransaction[]> {
    const purchases = await iap.getAvailablePurchases();
    purchases.forEach(trackUnfinished);
    return toTransactions(purchases);
  }

  async function purchasePass(duration: PassDuration): Promise<PurchaseResult> {
    const ownedPurchases = store === 'google' ? await iap.getAvailablePurchases() : [];
    // A second request would charge twice once both payments complete.
    if (ownedPurchases.some(({ purchaseState }) => purchaseState === 'pending')) return { status: 'pending' };
    const product = (await fetchPassProducts(duration)).find(({ id }) =>
      ownedPurchases.every(({ productId }) => productId !== id),
    );
    if (!product) return { status: 'refused' };

    const result = await requestStorePurchase(iap, product);
    if (typeof result === 'string') return { status: result };
    trackUnfinished(result);
    const transaction = toTransaction(products, result);
    return transaction ? { status: 'purchased', transaction } : { status: 'pending' };
  }

  return {
    listOffers: () =>
      withConnection(() =>
        Promise.all(
          PASS_DURATIONS.map(async (duration) => {
            const [{ displayPrice }] = await fetchPassProducts(duration);
            return { duration, displayPrice };
          }),
        ),
      ),
    purchasePass: (duration) => withConnection(() => purchasePass(duration)),
    async listTransactions() {
      const transactions = await withConnection(
        store === 'apple' ? listAppleTransactions : listGoogleTransactions,
      );
      return { transactions, omitsRefunds: store === 'google' };
    },
    restorePurchases: () => withConnection(() => iap.restorePurchases()),
    async finishTransaction(transactionId) {
      const purchase = unfinishedPurchases.get(transactionId);
      if (!purchase) return;
      // Google Play cannot list a consumed purchase, so a pass is only acknowledged while it runs.
      await iap.finishTransaction({ purchase, isConsumable: false });
      unfinishedPurchases.delete(transactionId);
    },
    async releaseExpiredPasses(transactionIds) {
      if (store === 'apple' || transactionIds.length === 0) return;
      for (const purchase of await iap.getAvailablePurchases()) {
        if (transactionIds.includes(purchase.id))
          await iap.finishTransaction({ purchase, isConsumable: true });
      }
    },
    subscribe(listener) {
      const subscription = iap.purchaseUpdatedListener((purchase) => {
        trackUnfinished(purchase);
        toTransactions([purchase]).forEach(listener);
      });
      return () => subscription.remove();
    },
  };
}
