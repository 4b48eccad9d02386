import { pressButton } from '../e2e/support/buttons';
import { expect, test } from './support/fixtures';

test('settings and its sheets', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await pressButton(page, 'Settings');
  await capture('settings-main', { narrow: true });

  for (const [name, state] of [
    [/^Language/, 'language'],
    [/^Appearance/, 'appearance'],
    ['Erase everything', 'erase'],
  ]) {
    await pressButton(page, name);
    await capture(`settings-${state}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('settings with Pro, and scrolled', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await app.evaluate(({ adapters }) => adapters.purchaseGateway.grantPermanent());
  await app.evaluate(({ services }) => services.billing.restorePurchases());
  await pressButton(page, 'Settings');
  await capture('settings-pro');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 900);
  await capture('settings-scrolled');
});

test('the backup reminder', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await app.evaluate(({ services }) => void (services.backup.isReminderDue = async () => true));
  await page.getByRole('searchbox').fill('sleep');
  await page.getByRole('searchbox').clear();
  await expect(page.getByRole('button', { name: 'Back up now' })).toBeVisible();
  await capture('knowledge-backup-reminder');
});

test('the pages of settings', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await pressButton(page, 'Settings');
  for (const name of ['Storage', 'Privacy', 'Licences']) {
    await pressButton(page, new RegExp(`^${name}`));
    await capture(`settings-${name.toLowerCase()}`);
    await pressButton(page, /^Back$/);
  }
});

test('backup and restore', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Backup and restore/);
  await capture('settings-backup', { narrow: true });

  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  await expect(page.getByText(/^Saved as/)).toBeVisible();
  await capture('settings-backup-saved');

  const restore = async (file) => {
    const chooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Restore from a backup');
    await (await chooser).setFiles(file);
  };
  await restore({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from('truncated') });
  await expect(page.getByText(/damaged or incomplete/)).toBeVisible();
  await capture('settings-backup-invalid');

  await restore(await (await download).path());
  await expect(page.getByText('Replace your library?')).toBeVisible();
  await capture('settings-restore-confirm');
  await pressButton(page, 'Cancel');

  for (const operation of ['backup', 'restore']) {
    await app.evaluate(
      ({ context, services }, progress) => context.store.set(services.backup.progressAtom, progress),
      { operation, fraction: 0.42 },
    );
    await capture(`settings-${operation}-progress`);
  }
});

test('the lock', async ({ app, page, capture }) => {
  await app.open();
  await pressButton(page, 'Settings');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await app.setControls({ lifecycle: 'background' });
  await expect(page.getByText('Your library is locked')).toBeVisible();
  await capture('settings-locked');
});
