import type * as ExpoIap from 'expo-iap';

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

const STATUS_BY_ERROR_CODE: Record<string, UnpaidStatus | 'unreachable'> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'connection-closed': 'unreachable',
  'init-connection': 'unreachable',
  'network-error': 'unreachable',
  'not-prepared': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-error': 'unreachable',
  'service-timeout': 'unreachable',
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
    const status = STATUS_BY_ERROR_CODE[(error as { code?: string }).code ?? ''] ?? 'refused';
    if (status === 'unreachable') throw error;
    return status;
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
