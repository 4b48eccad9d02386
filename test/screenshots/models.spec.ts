import { expect, test } from './support/fixtures';

async function openModelSetup({ app, page }, controls = {}) {
  await app.open({ start: 'welcome', controls });
  await page.getByRole('button', { name: 'Set up models' }).click();
  await expect(page.getByText('43.2 GB free').or(page.getByText(/MB free$/))).toBeVisible();
}

const getDownloadButton = (page) => page.getByRole('button', { name: /^Download \d/ });

test('welcome', async ({ app, page, capture }) => {
  await app.open({ start: 'welcome' });
  await expect(page.getByText('Everything stays on this phone')).toBeVisible();
  await capture('welcome-default', { narrow: true });
});

test('absent, ready and delete', async ({ app, page, capture }) => {
  await openModelSetup({ app, page });
  await capture('models-absent', { narrow: true });

  await getDownloadButton(page).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await capture('models-ready', { narrow: true });

  await page.getByRole('button', { name: 'Delete Language' }).click();
  await expect(page.getByText('Delete Language?')).toBeVisible();
  await capture('models-delete');
});

test('downloading, offline and paused', async ({ app, page, capture }) => {
  await openModelSetup({ app, page });
  await app.evaluate(({ installModels }) => installModels(['speech']));
  await app.evaluate(({ adapters }) => adapters.modelSource.setBytesPerSecond(400_000));
  await getDownloadButton(page).click();
  await expect(page.getByText(/^[4-9]\d\d\sKB of/)).toBeVisible();
  await app.evaluate(({ adapters }) => adapters.modelSource.setBytesPerSecond(5000));
  await capture('models-downloading', { narrow: true });

  await app.setControls({ network: 'offline' });
  await expect(page.getByText('Needs internet.')).toBeVisible();
  await capture('models-offline');

  await page.getByRole('button', { name: 'Pause Language' }).click();
  await app.setControls({ network: 'wifi' });
  await expect(page.getByText('Paused')).toBeVisible();
  await capture('models-paused', { narrow: true });
});

test('stalled', async ({ app, page, capture }) => {
  await openModelSetup({ app, page }, { download: 'drop' });
  await getDownloadButton(page).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('models-stalled');
});

test('verifying', async ({ app, page, capture }) => {
  await openModelSetup({ app, page });
  await app.evaluate(({ adapters: { fileStore } }) => {
    const { computeSha256 } = fileStore;
    fileStore.computeSha256 = (path) =>
      path.includes('whisper') ? new Promise(() => {}) : computeSha256(path);
  });
  await getDownloadButton(page).click();
  await expect(page.getByText('Checking the file')).toBeVisible();
  await capture('models-verifying');
});

test('corrupt', async ({ app, page, capture }) => {
  await openModelSetup({ app, page }, { download: 'corrupt' });
  await page.getByRole('button', { name: 'Download Speech' }).click();
  await expect(page.getByRole('button', { name: 'Download again' })).toBeVisible();
  await capture('models-corrupt');
});

test('too little storage', async ({ app, page, capture }) => {
  await openModelSetup({ app, page }, { storage: 'low' });
  await getDownloadButton(page).click();
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await capture('models-storage');
});

test('mobile data', async ({ app, page, capture }) => {
  await openModelSetup({ app, page }, { network: 'cellular' });
  await page.getByRole('button', { name: 'Download Language' }).click();
  await expect(page.getByText('Download with mobile data?')).toBeVisible();
  await capture('models-mobile-data');

  await page.getByRole('button', { name: 'Wait for Wi-Fi' }).click();
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await capture('models-waiting-for-wifi');
});
