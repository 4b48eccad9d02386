import { createPdfBytes, PROTECTED_PDF } from '../support/pdfFiles';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';

async function chooseFiles(page, files) {
  await pressButton(page, 'Add');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (await fileChooser).setFiles(files);
}

async function startNote(page, body) {
  await pressButton(page, 'Add');
  await pressButton(page, 'Write a note');
  await page.getByRole('textbox', { name: 'Text' }).fill(body);
}

test('an edit of a saved note shows in its detail', async ({ app, page }) => {
  await app.open();
  await startNote(page, 'Budget\nIt is 900 euros.');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Budget/ }).click();

  await pressButton(page, 'Edit text');
  await page.getByRole('textbox', { name: 'Text' }).fill('It is 960 euros.');
  await pressButton(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'Text' })).toBeHidden();
  await expect(page.getByText('It is 960 euros.')).toBeVisible();
});

test('unsaved text survives a kill', async ({ app, page }) => {
  await app.open();
  await startNote(page, 'A thought worth keeping');
  await expect
    .poll(() => app.evaluate(({ services }) => services.knowledge.getDraft({ newKind: 'note' })))
    .not.toBeNull();

  await app.relaunch();
  await pressButton(page, 'Add');
  await pressButton(page, 'Write a note');

  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('A thought worth keeping');
});

test('a search result opens a PDF at the page of the match', async ({ app, page }) => {
  await app.open();
  const bytes = await createPdfBytes(
    Array(9).fill('Background reading.').with(6, 'The hippocampus replays the day.'),
  );
  await chooseFiles(page, { name: 'Paper.pdf', mimeType: 'application/pdf', buffer: Buffer.from(bytes) });

  await page.getByRole('searchbox').fill('hippocampus');
  await page.getByRole('button', { name: /Page 7/ }).click();

  await expect(page.getByText('7 of 9')).toBeVisible();
});

test('a search result opens a long text at the passage', async ({ app, page }) => {
  await app.open();
  const paragraphs = Array(2000).fill(
    'An ordinary paragraph about nothing in particular, long enough to wrap.',
  );
  const body = paragraphs.with(1500, 'The hippocampus replays the day.').join('\n\n');
  await app.evaluate(
    ({ services }, text) => services.knowledge.importText({ text, title: 'Long read' }),
    body,
  );

  await page.getByRole('searchbox').fill('hippocampus');
  await page.getByRole('button', { name: /Long read/ }).click();

  await expect(page.getByText('The hippocampus replays the day.', { exact: true }).last()).toBeInViewport();
});

test('a protected PDF is added once its password is entered', async ({ app, page }) => {
  await app.open();
  await chooseFiles(page, PROTECTED_PDF.filePath);

  await pressButton(page, 'Enter password');
  await page.getByLabel('Password', { exact: true }).fill(PROTECTED_PDF.password);
  await pressButton(page, 'Unlock');

  await expect(page.getByText('Added 1 of 1')).toBeVisible();
});

test('selected sources move to a new category', async ({ app, page }) => {
  await app.open();
  await app.evaluate(({ services }) =>
    Promise.all(['One', 'Two'].map((body) => services.knowledge.createNote({ title: '', body }))),
  );

  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /One/ }).click();
  await page.getByRole('checkbox', { name: /Two/ }).click();
  await pressButton(page, 'Move');
  await pressButton(page, 'New category');
  await page.getByLabel('Name').fill('Client A');
  await pressButton(page, 'Create');

  await expect(page.getByRole('button', { name: 'Client A, 2 sources' })).toBeVisible();
});

test('deleting the last source returns to the empty state', async ({ app, page }) => {
  await app.open();
  await app.evaluate(({ services }) => services.knowledge.createNote({ title: 'Budget', body: '960 euros' }));
  await page.getByRole('button', { name: /^Budget/ }).click();

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete source');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Add your first source.')).toBeVisible();
});
