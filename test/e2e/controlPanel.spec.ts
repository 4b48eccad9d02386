import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

const getPhone = (page) => page.frameLocator('iframe[title="Phone"]');
const getWelcomeScreen = (page) => getPhone(page).getByRole('heading').first();

async function loadSampleLibrary(page) {
  await page.goto('/');
  await expect(getWelcomeScreen(page)).toBeVisible();
  await page.getByRole('button', { name: 'Load sample library' }).click();
  await expect(getPhone(page).getByRole('tab', { name: 'Knowledge' })).toBeVisible({ timeout: 90_000 });
}

test('the sample library survives a reload', async ({ page }) => {
  await loadSampleLibrary(page);

  await page.reload();

  await expect(getPhone(page).getByText('Lecture 7: Memory and sleep')).toBeVisible();
});

test('Reset deletes the library', async ({ page }) => {
  await loadSampleLibrary(page);
  page.once('dialog', (dialog) => dialog.accept());

  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.getByRole('button', { name: 'Reset' }).click(),
  ]);

  const phoneFrame = page.mainFrame().childFrames()[0];
  await phoneFrame.waitForFunction(() => window.preview?.hasSession());
  expect(await phoneFrame.evaluate(() => window.preview.services.knowledge.listSources())).toMatchObject({
    sources: [],
  });
});

test('a control survives a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Offline' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Offline', pressed: true })).toBeVisible();
});

test('the shared lecture reaches the app', async ({ page }) => {
  await loadSampleLibrary(page);

  await page.getByRole('button', { name: 'Sample lecture' }).click();

  await expect(getPhone(page).getByRole('button', { name: /^Transcribe/ })).toBeVisible();
});
