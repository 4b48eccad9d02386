import { readFileSync } from 'node:fs';

import { pressButton } from '../e2e/support/buttons';
import { createPdfBytes, PROTECTED_PDF } from '../support/pdfFiles';
import { expect, test } from './support/fixtures';

const ARTICLE = `# Why spacing works

Practice that is spread over days is remembered longer than the same practice in one sitting. Each return to the material forces retrieval, and retrieval strengthens memory.

## What to do

Review after one day, then after a week. The full schedule is at https://example.org/spacing.`;

async function openSource(page, title) {
  await page.getByRole('button', { name: title }).last().click();
  await expect(page.getByRole('button', { name: 'More options' })).toBeVisible();
}

async function importFile(app, name, bytes) {
  const [importId] = await app.evaluate(
    ({ services, describeFile }, file) =>
      services.knowledge.importFiles([describeFile(new File([new Uint8Array(file.bytes)], file.name))]),
    { name, bytes: [...bytes] },
  );
  await app.waitUntilIdle();
  return importId;
}

test('a text', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await importFile(app, 'Spacing and retrieval.md', Buffer.from(ARTICLE));
  await openSource(page, /^Spacing and retrieval General/);
  await capture('source-text', { narrow: true });
  await app.setControls({ network: 'offline' });
  await page.getByRole('link').click();
  await expect(page.getByText('Needs internet.')).toBeVisible();
  await capture('source-link-offline');
  await pressButton(page, 'More options');
  await capture('source-menu');
  await pressButton(page, 'Edit topics');
  await expect(page.getByLabel('Add a topic')).toBeVisible();
  await capture('source-topics');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete source');
  await expect(page.getByText('Delete “Spacing and retrieval”?')).toBeVisible();
  await capture('source-delete');
});

test('indexing, a link and a deleted source', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await app.evaluate(async ({ services }, text) => {
    await services.knowledge.importText({ text: 'https://example.org/articles/how-sleep-shapes-memory' });
    services.search.indexSource = async () => {};
    await services.knowledge.importText({ text, title: 'Study advice' });
  }, ARTICLE);
  await capture('knowledge-indexing');
  await openSource(page, /Study advice/);
  await capture('source-indexing');
  await pressButton(page, 'Back');
  await openSource(page, /example.org/);
  await capture('source-shared-link');
  await app.evaluate(async ({ services: { knowledge } }) =>
    knowledge.deleteSources((await knowledge.listSources()).sources.map(({ id }) => id)),
  );
  await expect(page.getByText('This source was deleted')).toBeVisible();
  await capture('source-deleted');
});

test('the note editor', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await pressButton(page, 'Add');
  await pressButton(page, 'Paste text or a link');
  await expect(page.getByRole('button', { name: 'Paste', exact: true })).toBeVisible();
  await capture('source-paste-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add');
  await pressButton(page, 'Write a note');
  await page.getByRole('textbox', { name: 'Title' }).fill('Ideas for chapter three');
  await page
    .getByRole('textbox', { name: 'Text' })
    .fill('Open with the pilot results.\n\nExplain why the gap is twelve hours for both groups.');
  await capture('source-note-editor');
  await pressButton(page, 'Back');
  await capture('source-note-unsaved');
});

test('the sample PDF, image and recording', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await openSource(page, /Lecture 7/);
  await capture('source-recording');
  await pressButton(page, 'Back');
  await openSource(page, /Spacing effects/);
  await expect(page.locator('canvas').first()).toBeVisible();
  await capture('source-pdf', { narrow: true });
  await page.getByRole('tab', { name: 'Text' }).click();
  await capture('source-pdf-text');
  await page.getByRole('tab', { name: 'Related' }).click();
  await capture('source-pdf-related');
  await pressButton(page, 'Back');
  await openSource(page, /Whiteboard/);
  await capture('source-image-no-model');
  await app.evaluate(async ({ adapters, installModels }) => {
    adapters.languageModel.enqueueCompletion(
      'Study design\nEvening group: learn, sleep, relearn\nMorning group: learn, wake, relearn',
    );
    await installModels(['imageText']);
  });
  await expect(page.getByText(/read from the image/)).toBeVisible();
  await capture('source-image');
  await pressButton(page, 'Enlarge image');
  await capture('source-image-enlarged');
});

test('opened at a passage', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await page.getByRole('searchbox').fill('relearning');
  await openSource(page, /Spacing effects/);
  await expect(page.getByText('Show in text')).toBeVisible();
  await capture('source-pdf-citation');
  await page.getByText('Show in text').click();
  await capture('source-pdf-citation-text');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('chunking');
  await openSource(page, /Working memory, revision/);
  await capture('source-text-citation');
});

test('scanned and protected PDFs', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await importFile(app, 'Scanned handout.pdf', await createPdfBytes([null, null]));
  await importFile(
    app,
    'Lab manual.pdf',
    await createPdfBytes(['Lab manual', null, null, 'Procedure', null]),
  );
  const importId = await importFile(app, 'Ethics approval.pdf', readFileSync(PROTECTED_PDF.filePath));
  await app.evaluate(
    ({ services }, [id, password]) => services.knowledge.retryImport(id, password),
    [importId, PROTECTED_PDF.password],
  );
  await app.waitUntilIdle();
  await app.evaluate(({ services }) => services.knowledge.clearFinishedImports());
  await app.relaunch();
  await openSource(page, /Scanned handout/);
  await capture('source-no-readable-text');
  await pressButton(page, 'Back');
  await openSource(page, /^Lab manual/);
  await capture('source-pages-without-text');
  await pressButton(page, 'Back');
  await openSource(page, /^Ethics approval/);
  await capture('source-pdf-locked');
  await pressButton(page, 'Enter password');
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await pressButton(page, 'Unlock');
  await expect(page.getByText("That password didn't work.")).toBeVisible();
  await capture('source-pdf-password');
});
