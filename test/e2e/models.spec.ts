import { expect, test } from './support/fixtures';

test('a first launch downloads the models and continues to the tabs', async ({ app, page }) => {
  await app.open({ start: 'welcome' });

  await page.getByRole('button', { name: 'Set up models' }).click();
  await page.getByRole('button', { name: /^Download \d/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('tab', { name: 'Knowledge' })).toBeVisible();
  expect(await app.evaluate(({ services }) => services.models.isSetReady('language'))).toBe(true);
});

test('the welcome screen appears only once', async ({ app, page }) => {
  await app.open({ start: 'welcome' });
  await page.getByRole('button', { name: 'Later' }).click();

  await app.relaunch();

  await expect(page.getByRole('tab', { name: 'Knowledge' })).toBeVisible();
});

test('a download continues from its stored bytes after a relaunch', async ({ app, page }) => {
  await app.open({ start: 'welcome', controls: { download: 'drop' } });
  await page.getByRole('button', { name: 'Set up models' }).click();
  await page.getByRole('button', { name: 'Download Speech' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.setControls({ download: 'none' });

  await app.relaunch();
  await app.waitUntilIdle();

  expect(await app.evaluate(({ adapters }) => adapters.modelSource.requests)).toEqual([
    { url: 'ggml-small-q5_1.bin', offsetBytes: 80_000 },
  ]);
});
