import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';

test('a backup brings the library back after "Erase everything"', async ({ app, page }) => {
  await app.open({ start: 'samples' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Backup and restore/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  const backupPath = await (await download).path();
  await expect(page.getByText(/^Saved as/)).toBeVisible();

  await pressButton(page, /^Back$/);
  await pressButton(page, 'Erase everything');
  await page.getByRole('dialog').getByRole('button', { name: 'Erase everything' }).click();
  await expect(page.getByText('Add your first source.')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, /^Backup and restore/);
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  await (await chooser).setFiles(backupPath);
  await pressButton(page, 'Replace with this backup');

  await expect(page.getByRole('button', { name: /Lecture 7: Memory and sleep/ })).toBeVisible();
});

test('a year pass shows its expiry date', async ({ app, page }) => {
  await app.open();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Pro/);

  await pressButton(page, 'Buy year pass');

  await expect(page.getByText(/You have no limits until .*\d{4}/)).toBeVisible();
});
