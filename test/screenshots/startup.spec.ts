import { expect, test } from './support/fixtures';

async function relaunchWithDatabaseVersion({ app, page }, version) {
  await app.open();
  await app.evaluate(async ({ context }, sql) => {
    await context.db.executeQuery({ sql, parameters: [], query: { kind: 'RawNode' } });
  }, `PRAGMA user_version = ${version}`);
  await page.reload();
}

test('a database that fails to open', async ({ app, page, capture, problems }) => {
  // The first migration runs again and fails on the existing tables.
  await relaunchWithDatabaseVersion({ app, page }, 0);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('startup-error');
  problems.splice(0);
});

test('a database from a newer version', async ({ app, page, capture, problems }) => {
  await relaunchWithDatabaseVersion({ app, page }, 999);
  await expect(page.getByRole('heading', { name: /Update/ })).toBeVisible();
  await capture('startup-newer-database');
  problems.splice(0);
});
