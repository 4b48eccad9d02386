import type { Clock } from '../../src/ports/Clock';
import type { KeyValueStore } from '../../src/ports/KeyValueStore';
import {
  StoreUnreachableError,
  type PassDuration,
  type PurchaseGateway,
  type StoreTransaction,
} from '../../src/ports/PurchaseGateway';
import { createListeners } from './listeners';

/** `hang` never answers until the behaviour changes, which shows the loading states. */
export type StoreBehaviour = 'grant' | 'defer' | 'cancel' | 'refuse' | 'hang' | 'unreachable';

const HISTORY_KEY = 'fakeStore.transactions';
const EXPIRED_PASS_AGE_MS = 40 * 24 * 3_600_000;

/** A store account whose history is kept in `keyValueStore`. */
export function createFakePurchaseGateway({
  clock,
  keyValueStore,
}: {
  clock: Clock;
  keyValueStore: KeyValueStore;
}) {
  let behaviour: StoreBehaviour = 'grant';
  let omitsRefunds = false;
  const deferredDurations: PassDuration[] = [];
  const finishedIds = new Set<string>();
  const releasedIds = new Set<string>();
  const transactionListeners = createListeners<[StoreTransaction]>();
  const behaviourListeners = createListeners();

  const readHistory = () => JSON.parse(keyValueStore.get(HISTORY_KEY) ?? '[]') as StoreTransaction[];
  const writeHistory = (history: StoreTransaction[]) =>
    keyValueStore.set(HISTORY_KEY, JSON.stringify(history));

  function addTransaction(grant: StoreTransaction['grant'], fields: Partial<StoreTransaction> = {}) {
    const history = readHistory();
    const transaction = {
      id: `transaction-${history.length + 1}`,
      productId: `pro.${grant}`,
      grant,
      purchasedAt: clock.now(),
      isRefunded: false,
      isFamilyShared: false,
      ...fields,
    };
    writeHistory([...history, transaction]);
    return transaction;
  }

  async function respond<Value>(getResponse: () => Value): Promise<Value> {
    while (behaviour === 'hang') await new Promise<void>((resolve) => behaviourListeners.subscribe(resolve));
    if (behaviour === 'unreachable') throw new StoreUnreachableError('The fake store is unreachable');
    return getResponse();
  }

  const gateway: PurchaseGateway = {
    listOffers: () =>
      respond(() => [
        { duration: 'month', displayPrice: '$3.99' },
        { duration: 'year', displayPrice: '$24.99' },
      ]),
    purchasePass: (duration) =>
      respond(() => {
        if (behaviour === 'grant') return { status: 'purchased', transaction: addTransaction(duration) };
        if (behaviour !== 'defer') return { status: behaviour === 'cancel' ? 'cancelled' : 'refused' };
        deferredDurations.push(duration);
        return { status: 'pending' };
      }),
    listTransactions: () =>
      respond(() => {
        const isListed = ({ id, isRefunded }: StoreTransaction) =>
          !omitsRefunds || !(isRefunded || releasedIds.has(id));
        return { transactions: readHistory().filter(isListed), omitsRefunds };
      }),
    restorePurchases: () => respond(() => {}),
    finishTransaction: (id) => respond(() => void finishedIds.add(id)),
    releaseExpiredPasses: (ids) => respond(() => ids.forEach((id) => releasedIds.add(id))),
    subscribe: transactionListeners.subscribe,
  };

  return {
    ...gateway,
    finishedIds,
    releasedIds,
    setBehaviour(nextBehaviour: StoreBehaviour): void {
      behaviour = nextBehaviour;
      behaviourListeners.notify();
    },
    /** Lists neither refunded nor released transactions, as Google Play does. */
    omitRefunds: () => void (omitsRefunds = true),
    approvePendingPurchases(): void {
      deferredDurations
        .splice(0)
        .forEach((duration) => transactionListeners.notify(addTransaction(duration)));
    },
    // The app learns of the following changes when it next becomes active or restores.
    grantPermanent: ({ isFamilyShared = false } = {}) => void addTransaction('permanent', { isFamilyShared }),
    grantExpiredPass: () => void addTransaction('month', { purchasedAt: clock.now() - EXPIRED_PASS_AGE_MS }),
    refundPurchases: () =>
      writeHistory(readHistory().map((transaction) => ({ ...transaction, isRefunded: true }))),
  };
}
