import { createTestServices } from '../../../test/support/createTestServices';
import { consumeQuota } from '../../../test/support/quota';

const DAY_MS = 24 * 3_600_000;

async function createBilling() {
  const testServices = await createTestServices({ hasModels: false });
  await testServices.waitUntilIdle();
  const { services, adapters, context } = testServices;
  const getShownTier = () => context.store.get(services.billing.entitlementAtom).tier;
  return { ...testServices, billing: services.billing, gateway: adapters.purchaseGateway, getShownTier };
}

async function getTierAfterRelaunch({ relaunch }) {
  const { services, waitUntilIdle } = await relaunch();
  await waitUntilIdle();
  return services.billing.getEntitlement().tier;
}

describe('quotas', () => {
  test.each([
    ['chatQuestions', 10],
    ['translations', 5],
  ])('refuses %s after %i uses', async (kind, limit) => {
    const { billing } = await createBilling();
    await consumeQuota(billing, kind, limit);

    expect(await billing.reserveQuota(kind)).toBeNull();
  });

  test('grants the last use to only one of two concurrent requests', async () => {
    const { billing } = await createBilling();
    await consumeQuota(billing, 'translations', 4);

    const reservations = await Promise.all([
      billing.reserveQuota('translations'),
      billing.reserveQuota('translations'),
    ]);

    expect(reservations.filter(Boolean)).toHaveLength(1);
  });

  test('grants a released use again', async () => {
    const { billing } = await createBilling();
    await consumeQuota(billing, 'translations', 4);

    (await billing.reserveQuota('translations')).release();

    expect(await billing.reserveQuota('translations')).not.toBeNull();
  });

  test('shows new counters after local midnight', async () => {
    const { billing, adapters, context, waitUntilIdle } = await createBilling();
    await consumeQuota(billing, 'chatQuestions', 10);

    adapters.clock.advance(DAY_MS);
    await waitUntilIdle();

    expect(context.store.get(billing.usageAtom)).toMatchObject({ dayKey: '2027-01-12', chatQuestions: 0 });
  });

  test.each([
    [600_000, true],
    [600_001, false],
  ])('for a free user, %i ms can be transcribed: %s', async (durationMs, expected) => {
    const { billing } = await createBilling();

    expect(billing.canTranscribe(durationMs)).toBe(expected);
  });
});

describe('purchases', () => {
  test('finishes the transaction of a purchase', async () => {
    const { billing, gateway } = await createBilling();

    await billing.purchasePass('month');

    expect([...gateway.finishedIds]).toEqual(['transaction-1']);
  });

  test('ends Pro while the app is open', async () => {
    const { billing, adapters, waitUntilIdle, getShownTier } = await createBilling();
    await billing.purchasePass('month');

    adapters.clock.advance(32 * DAY_MS);
    await waitUntilIdle();

    expect(getShownTier()).toBe('free');
  });

  test.each([
    ['refuse', { ok: false, code: 'purchase_refused' }],
    ['unreachable', { ok: false, code: 'store_unreachable' }],
    ['defer', { ok: true, value: 'pending' }],
    ['cancel', { ok: true, value: 'cancelled' }],
  ])('grants nothing when the store behaviour is %s', async (behaviour, expected) => {
    const { billing, gateway, getShownTier } = await createBilling();
    gateway.setBehaviour(behaviour);

    expect(await billing.purchasePass('year')).toEqual(expected);
    expect(getShownTier()).toBe('free');
  });

  test('grants a pending purchase when it is approved', async () => {
    const { billing, gateway, waitUntilIdle, getShownTier } = await createBilling();
    gateway.setBehaviour('defer');
    await billing.purchasePass('year');

    gateway.approvePendingPurchases();
    await waitUntilIdle();

    expect(getShownTier()).toBe('pro_timed');
  });

  test('gives the same expiry when restoring later', async () => {
    const { billing, adapters } = await createBilling();
    await billing.purchasePass('year');
    const { expiresAt } = billing.getEntitlement();
    adapters.clock.advance(40 * DAY_MS);

    await billing.restorePurchases();

    expect(billing.getEntitlement().expiresAt).toBe(expiresAt);
  });

  test('says that an empty account has nothing to restore', async () => {
    const { billing } = await createBilling();

    expect(await billing.restorePurchases()).toEqual({ ok: false, code: 'nothing_to_restore' });
  });

  test('keeps Pro when the store is unreachable at launch', async () => {
    const testBilling = await createBilling();
    await testBilling.billing.purchasePass('month');
    testBilling.gateway.setBehaviour('unreachable');

    expect(await getTierAfterRelaunch(testBilling)).toBe('pro_timed');
  });

  test('finishes a purchase that completed in the background when the app becomes active', async () => {
    const { adapters, gateway, waitUntilIdle } = await createBilling();
    adapters.appLifecycle.setState('background');
    gateway.grantPermanent();

    adapters.appLifecycle.setState('active');
    await waitUntilIdle();

    expect(gateway.finishedIds.size).toBe(1);
  });

  test('drops a pass that the store marks as refunded', async () => {
    const testBilling = await createBilling();
    await testBilling.billing.purchasePass('month');
    testBilling.gateway.refundPurchases();

    expect(await getTierAfterRelaunch(testBilling)).toBe('free');
  });

  test('drops a refunded pass that the store stops listing', async () => {
    const testBilling = await createBilling();
    await testBilling.billing.purchasePass('month');
    testBilling.gateway.omitRefunds();
    testBilling.gateway.refundPurchases();

    expect(await getTierAfterRelaunch(testBilling)).toBe('free');
  });

  test('keeps a pass that was released while the clock was wrong', async () => {
    const testBilling = await createBilling();
    const { billing, gateway, adapters } = testBilling;
    const correctTime = adapters.clock.now();
    gateway.omitRefunds();
    await billing.purchasePass('month');
    adapters.clock.setTime(correctTime + 400 * DAY_MS);
    await billing.restorePurchases();
    adapters.clock.setTime(correctTime);

    expect(await getTierAfterRelaunch(testBilling)).toBe('pro_timed');
  });
});

test('reports a store error that is not a connection failure', async () => {
  const { adapters, services } = await createTestServices({ hasModels: false });
  const error = new Error('The store has none of the products');
  jest.spyOn(adapters.purchaseGateway, 'listOffers').mockRejectedValueOnce(error);

  await services.billing.listOffers();

  expect(adapters.errorReporter.takeErrors()).toEqual([error]);
});
