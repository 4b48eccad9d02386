import { expect, test } from './support/fixtures';

const listRecordings = (app) =>
  app.evaluate(async ({ services }) => (await services.recordings.listRecordings()).recordings);

async function startRecording({ app, page }) {
  await app.open();
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
}

test('a stopped recording opens in the workspace', async ({ app, page }) => {
  await startRecording({ app, page });

  await page.getByRole('button', { name: 'Stop' }).click();

  await expect(page.getByRole('button', { name: 'Transcribe', exact: true })).toBeVisible();
});

test('a recording continues on another tab', async ({ app, page }) => {
  await startRecording({ app, page });

  await page.getByRole('button', { name: 'Minimize' }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: /^Recording 0:0[5-9]/ }).click();

  await expect(page.getByRole('timer')).toHaveText(/0:(0[5-9]|1\d)/);
});

test('a recording is recovered after a kill', async ({ app, page }) => {
  await startRecording({ app, page });

  await app.relaunch();
  await page.getByRole('tab', { name: 'Recordings' }).click();

  await expect(page.getByText('Recording recovered')).toBeVisible();
  await app.waitUntilIdle();
  expect((await listRecordings(app))[0].durationMs).toBeGreaterThanOrEqual(1000);
});

test('a discarded recording is not listed', async ({ app, page }) => {
  await startRecording({ app, page });

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard recording' }).click();

  await expect(page.getByText('Record your first lecture or meeting')).toBeVisible();
});

test('an imported file is listed', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await app.presetSampleFile('lecture');

  await page.getByRole('button', { name: 'Import audio' }).click();

  await expect(page.getByRole('button', { name: /Not transcribed/ })).toBeVisible({ timeout: 20_000 });
});

test('a search result opens the workspace at the match', async ({ app, page }) => {
  await app.open({ start: 'samples' });
  await page.getByRole('tab', { name: 'Recordings' }).click();

  await page.getByPlaceholder('Search what was said').fill('hippocampus');
  await page.getByRole('button', { name: /hippocampus/i }).click();

  await expect(
    page
      .getByText(/hippocampus/i)
      .filter({ visible: true })
      .first(),
  ).toBeInViewport();
  await expect(page.getByPlaceholder('Search what was said')).toBeHidden();
});
