import { StoreUnreachableError } from '../../ports/PurchaseGateway';
import { createExpoIapGateway } from './expoIapGateway';

const PRODUCTS = {
  passProductIds: { month: ['month.1', 'month.2'], year: ['year.1'] },
  lifetimeProductIds: ['lifetime'],
};

const createPurchase = (fields) => ({
  id: 'order-1',
  productId: 'month.1',
  purchaseState: 'purchased',
  transactionDate: 1_000,
  ...fields,
});

function createLibrary(overrides) {
  const listeners = { purchase: new Set(), error: new Set() };
  const addListener = (set) => (listener) => {
    set.add(listener);
    return { remove: () => set.delete(listener) };
  };
  return {
    emit: (kind, event) => listeners[kind].forEach((listener) => listener(event)),
    initConnection: async () => true,
    fetchProducts: async ({ skus }) => skus.map((id) => ({ id, type: 'in-app', displayPrice: `€ ${id}` })),
    getAvailablePurchases: async () => [],
    getAllTransactionsIOS: async () => [],
    getPendingTransactionsIOS: async () => [],
    finishTransaction: jest.fn(),
    requestPurchase: async ({ request }) => createPurchase({ id: 'order-2', productId: request.apple.sku }),
    purchaseUpdatedListener: addListener(listeners.purchase),
    purchaseErrorListener: addListener(listeners.error),
    ...overrides,
  };
}

function createGateway(store, overrides = {}, products = PRODUCTS) {
  const iap = createLibrary(overrides);
  return { iap, gateway: createExpoIapGateway(iap, store, products) };
}

const rejectWithCode = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

test('lists the prices that the store formats', async () => {
  const { gateway } = createGateway('apple');

  expect(await gateway.listOffers()).toEqual([
    { duration: 'month', displayPrice: '€ month.1' },
    { duration: 'year', displayPrice: '€ year.1' },
  ]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['purchase-error', 'refused'],
])('maps the purchase error %s to %s', async (code, status) => {
  const { gateway } = createGateway('apple', { requestPurchase: rejectWithCode(code) });

  expect(await gateway.purchasePass('month')).toEqual({ status });
});

test('rejects as unreachable when the purchase fails with a network error', async () => {
  const { gateway } = createGateway('apple', { requestPurchase: rejectWithCode('network-error') });

  await expect(gateway.purchasePass('month')).rejects.toThrow(StoreUnreachableError);
});

describe('App Store', () => {
  test('lists the passes when the app transaction is unavailable', async () => {
    const { gateway } = createGateway(
      'apple',
      {
        getAllTransactionsIOS: async () => [createPurchase()],
        getAppTransactionIOS: rejectWithCode('network-error'),
      },
      { ...PRODUCTS, lastPaidBuildNumber: '40' },
    );

    expect((await gateway.listTransactions()).transactions).toMatchObject([{ id: 'order-1' }]);
  });

  test('lists earlier passes that only the history holds', async () => {
    const latest = createPurchase({ id: 'order-2' });
    const { gateway } = createGateway('apple', {
      getAvailablePurchases: async () => [latest],
      getAllTransactionsIOS: async () => [createPurchase(), latest],
    });

    const { transactions } = await gateway.listTransactions();

    expect(transactions.map(({ id }) => id).sort()).toEqual(['order-1', 'order-2']);
  });

  test.each([
    [{ revocationDateIOS: 2_000 }, { isRefunded: true }],
    [
      { productId: 'lifetime', ownershipTypeIOS: 'family_shared' },
      { grant: 'permanent', isFamilyShared: true },
    ],
  ])('maps the purchase fields %j', async (fields, expected) => {
    const { gateway } = createGateway('apple', {
      getAllTransactionsIOS: async () => [createPurchase(fields)],
    });

    expect((await gateway.listTransactions()).transactions).toMatchObject([expected]);
  });

  test.each([
    ['Production', '9', 1],
    ['Production', '12.0', 1],
    ['Production', '12.1', 0],
    ['Sandbox', '1.0', 0],
  ])(
    'grants in %s with original build %s %i permanent transactions',
    async (environment, originalAppVersion, count) => {
      const getAppTransactionIOS = async () => ({ environment, originalAppVersion, originalPurchaseDate: 1 });
      const { gateway } = createGateway(
        'apple',
        { getAppTransactionIOS },
        { ...PRODUCTS, lastPaidBuildNumber: '12' },
      );

      expect((await gateway.listTransactions()).transactions).toHaveLength(count);
    },
  );

  test('does not finish a transaction that is already finished', async () => {
    const { gateway, iap } = createGateway('apple', {
      getAllTransactionsIOS: async () => [createPurchase()],
    });
    await gateway.listTransactions();

    await gateway.finishTransaction('order-1');

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('Google Play', () => {
  test('takes the result from the error listener when the request resolves empty', async () => {
    const { gateway, iap } = createGateway('google');
    iap.requestPurchase = async () => {
      setTimeout(() => iap.emit('error', { code: 'user-cancelled' }));
      return [];
    };

    expect(await gateway.purchasePass('month')).toEqual({ status: 'cancelled' });
  });

  test('buys the next product id while the first is owned', async () => {
    const { gateway } = createGateway('google', { getAvailablePurchases: async () => [createPurchase()] });

    expect(await gateway.purchasePass('month')).toMatchObject({ transaction: { productId: 'month.2' } });
  });

  test('does not list a pending purchase', async () => {
    const getAvailablePurchases = async () => [createPurchase({ purchaseState: 'pending' })];
    const { gateway } = createGateway('google', { getAvailablePurchases });

    expect((await gateway.listTransactions()).transactions).toEqual([]);
  });

  test('acknowledges a running pass without consuming it', async () => {
    const purchase = createPurchase({ isAcknowledgedAndroid: false });
    const { gateway, iap } = createGateway('google', { getAvailablePurchases: async () => [purchase] });
    await gateway.listTransactions();

    await gateway.finishTransaction('order-1');

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });

  test('consumes only the passes that have ended', async () => {
    const [ended, running] = [createPurchase(), createPurchase({ id: 'order-2', productId: 'month.2' })];
    const { gateway, iap } = createGateway('google', { getAvailablePurchases: async () => [ended, running] });

    await gateway.releaseExpiredPasses(['order-1']);

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: ended, isConsumable: true }]]);
  });
});
