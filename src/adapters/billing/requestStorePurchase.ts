import type * as ExpoIap from 'expo-iap';

import { getErrorCode, isConnectionError } from './storeErrors';

export type IapLibrary = Pick<
  typeof ExpoIap,
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAllTransactionsIOS'
  | 'getAppTransactionIOS'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'initConnection'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

type UnpaidStatus = 'pending' | 'cancelled' | 'refused';

const STATUS_BY_ERROR_CODE: Record<string, UnpaidStatus> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

/**
 * Shows the store's payment sheet. iOS settles `requestPurchase` with the result, whereas Android can resolve it
 * with nothing and report through the listeners, so the first of the two decides.
 */
export async function requestStorePurchase(
  iap: IapLibrary,
  product: { id: string; type: 'in-app' | 'subs' },
): Promise<ExpoIap.Purchase | UnpaidStatus> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<ExpoIap.Purchase>((resolve, reject) => {
      const acceptPurchase = (purchase: ExpoIap.Purchase | null) => {
        if (purchase?.productId === product.id) resolve(purchase);
      };
      subscriptions.push(iap.purchaseUpdatedListener(acceptPurchase), iap.purchaseErrorListener(reject));
      iap
        .requestPurchase({
          type: product.type,
          request: { apple: { sku: product.id }, google: { skus: [product.id] } },
        })
        .then((result) => [result].flat().forEach(acceptPurchase), reject);
    });
  } catch (error) {
    if (isConnectionError(error)) throw error;
    return STATUS_BY_ERROR_CODE[getErrorCode(error)] ?? 'refused';
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
