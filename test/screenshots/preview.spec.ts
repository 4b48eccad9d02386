import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 }, deviceScaleFactor: 1 });

test('the control panel beside the phone', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Load sample library' })).toBeVisible({ timeout: 90_000 });
  await capture('preview-panel');
});
