import { openNewChat, submitQuestion } from '../e2e/support/chat';
import { openTranslate, submitText } from '../e2e/support/translate';
import { expect, test } from './support/fixtures';

async function openPaywall(page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Pro/ }).first().click();
}

function consumeQuota(app, kind) {
  return app.evaluate(async ({ services: { billing } }, quotaKind) => {
    let reservation;
    while ((reservation = await billing.reserveQuota(quotaKind))) await reservation.commit();
  }, kind);
}

test('no questions left', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await consumeQuota(app, 'chatQuestions');
  await openNewChat(page);
  await submitQuestion(page, 'What is the participant budget?');
  await expect(page.getByText('$24.99', { exact: true })).toBeVisible();
  await capture('paywall-reason-questions', { narrow: true });
});

test('no translations left', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await consumeQuota(app, 'translations');
  await openTranslate(page);
  await submitText(page, 'Good morning.');
  await expect(page.getByText('$24.99', { exact: true })).toBeVisible();
  await capture('paywall-reason-translations');
});

test('the offer and an active pass', async ({ app, page, capture }) => {
  await app.open({ controls: { store: 'hang' } });
  await openPaywall(page);
  await capture('paywall-prices-loading');

  await app.setControls({ store: 'grant' });
  await expect(page.getByText('$24.99', { exact: true })).toBeVisible();
  await capture('paywall-offer', { narrow: true });

  await app.setControls({ store: 'hang' });
  await page.getByRole('button', { name: 'Buy year pass' }).click();
  await capture('paywall-purchasing');

  await app.setControls({ store: 'grant' });
  await expect(page.getByRole('heading', { name: 'Pro is active' })).toBeVisible();
  await capture('paywall-active');
});

test('the store is unreachable', async ({ app, page, capture }) => {
  await app.open({ controls: { store: 'unreachable' } });
  await openPaywall(page);
  await expect(page.getByText("Can't reach the store.")).toBeVisible();
  await capture('paywall-store-unreachable');
});

for (const [store, name, text] of [
  ['defer', 'pending', 'Waiting for payment'],
  ['refuse', 'refused', 'did not complete the purchase'],
]) {
  test(`a ${name} purchase`, async ({ app, page, capture }) => {
    await app.open({ controls: { store } });
    await openPaywall(page);
    await page.getByRole('button', { name: 'Buy year pass' }).click();
    await expect(page.getByText(text)).toBeVisible();
    await capture(`paywall-${name}`);
  });
}

test('nothing to restore', async ({ app, page, capture }) => {
  await app.open();
  await openPaywall(page);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('no active purchase')).toBeVisible();
  await capture('paywall-nothing-to-restore');
});

for (const [name, addPurchase] of Object.entries({
  expired: ({ adapters }) => adapters.purchaseGateway.grantExpiredPass(),
  permanent: ({ adapters }) => adapters.purchaseGateway.grantPermanent(),
  'family-shared': ({ adapters }) => adapters.purchaseGateway.grantPermanent({ isFamilyShared: true }),
})) {
  test(`Pro is ${name}`, async ({ app, page, capture }) => {
    await app.open();
    await app.evaluate(addPurchase);
    await app.evaluate(({ services }) => services.billing.restorePurchases());
    await openPaywall(page);
    await capture(`paywall-${name}`);
  });
}
