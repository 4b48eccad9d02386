import { readFileSync } from 'node:fs';

import { pressButton } from '../e2e/support/buttons';
import { createPdfBytes, PROTECTED_PDF } from '../support/pdfFiles';
import { expect, test } from './support/fixtures';

async function chooseFiles(page, files: Record<string, string | Uint8Array>) {
  await pressButton(page, 'Add');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  const payloads = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: '',
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(payloads);
}

test('an empty library', async ({ app, page, capture }) => {
  await app.open();
  await expect(page.getByText('Add your first source.')).toBeVisible();
  await capture('knowledge-empty-no-models', { narrow: true });
  await pressButton(page, 'Add a source');
  await capture('knowledge-add-sheet', { narrow: true });
  await pressButton(page, 'Add to General');
  await expect(page.getByRole('radio', { name: 'General' })).toBeVisible();
  await capture('knowledge-category-picker');
});

test('a load error', async ({ app, page, capture, problems }) => {
  await app.open({ start: 'models' });
  await app.evaluate(({ services, context }) => {
    services.knowledge.listSources = () => Promise.reject(new Error('Injected read failure'));
    context.changes.emit({ topic: 'sources' });
  });
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await capture('knowledge-error');
  problems.splice(0);
});

test('a library that is loading', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await page.getByRole('searchbox').fill('sleep');
  await app.evaluate(({ services }) => void (services.knowledge.listSources = () => new Promise(() => {})));
  await page.getByRole('searchbox').clear();
  await capture('knowledge-loading');
});

test('importing', async ({ app, page, capture }) => {
  await app.open();
  await app.evaluate(({ adapters: { pdfTextExtractor } }) => {
    const open = pdfTextExtractor.open;
    pdfTextExtractor.open = async (path, password) => {
      const pdf = await open(path, password);
      const extractPageText = (pageNumber) =>
        pageNumber === 7 ? new Promise(() => {}) : pdf.extractPageText(pageNumber);
      return { ...pdf, extractPageText };
    };
  });
  await chooseFiles(page, {
    'Reading list.md': '# Reading list\n\nStart with the spacing studies.',
    'Old lab notes.txt': new Uint8Array([0x63, 0x61, 0x66, 0xe9, 0x20]),
    'Textbook.pdf': await createPdfBytes(Array(18).fill('Chapter text')),
    'Reading list copy.md': '# Reading list\n\nStart with the spacing studies.',
    'Ethics approval.pdf': readFileSync(PROTECTED_PDF.filePath),
  });
  await expect(page.getByText('Reading page 7 of 18')).toBeVisible();
  await capture('knowledge-import-progress', { narrow: true });
  await app.relaunch();
  await expect(page.getByText('This PDF needs a password.')).toBeVisible();
  await capture('knowledge-import-results-duplicate');
  await pressButton(page, 'Enter password');
  await page.getByLabel('Password', { exact: true }).fill(PROTECTED_PDF.password);
  await capture('knowledge-import-password');
});

test('browsing the samples', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await expect(page.getByText('Recent')).toBeVisible();
  await capture('knowledge-populated', { narrow: true });
  await page.getByRole('searchbox').fill('sleep');
  await expect(page.getByText(/\d results/)).toBeVisible();
  await capture('knowledge-search-results');
  await page.getByRole('searchbox').fill('photosynthesis');
  await expect(page.getByText('No results')).toBeVisible();
  await capture('knowledge-search-no-results');
  await pressButton(page, 'Clear search');
  await page.getByRole('button', { name: /^Topic Memory/ }).click();
  await capture('knowledge-topic');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Thesis,/ }).click();
  await capture('knowledge-category');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture('knowledge-multi-select');
});

test('editing categories', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await pressButton(page, 'Edit categories');
  await capture('knowledge-category-editing', { narrow: true });
  await pressButton(page, 'New category');
  await page.getByLabel('Name').fill('THESIS');
  await pressButton(page, 'Create');
  await expect(page.getByText('A category with this name already exists.')).toBeVisible();
  await capture('knowledge-category-name-taken');
  await page.getByLabel('Name').fill('Teaching');
  await pressButton(page, 'Create');
  await pressButton(page, 'Options for Thesis');
  await pressButton(page, 'Delete category');
  await expect(page.getByText('Delete “Thesis”?')).toBeVisible();
  await capture('knowledge-category-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Teaching,/ }).click();
  await capture('knowledge-category-empty');
});

test('embedding that waits for the battery', async ({ app, page, capture }) => {
  await app.open({ start: 'models', controls: { battery: 'low' } });
  await app.evaluate(({ services }) =>
    services.knowledge.createNote({ title: 'Budget', body: 'The budget is 960 euros.' }),
  );
  await expect(page.getByText('Paused until the battery is charged.')).toBeVisible();
  await capture('knowledge-embedding-paused');
});

test('embedding that crashed repeatedly', async ({ app, page, capture, problems }) => {
  await app.open({ start: 'models' });
  await app.evaluate(({ adapters, services }) => {
    adapters.keyValueStore.set('crashCount.embedding', '3');
    return services.knowledge.createNote({ title: 'Budget', body: 'The budget is 960 euros.' });
  });
  await expect(page.getByText(/^The app closed several times/)).toBeVisible();
  await capture('knowledge-embedding-failed', { narrow: true });
  problems.splice(0);
});
