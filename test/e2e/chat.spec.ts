import { getComposer, openNewChat, selectScope, submitQuestion } from './support/chat';
import { expect, test } from './support/fixtures';

const BUDGET_QUESTION = 'What is the participant budget?';

test.beforeEach(async ({ app, page }) => {
  await app.open({ start: 'samples' });
  await openNewChat(page);
});

test('a citation of a recording plays it from the cited sentence', async ({ page }) => {
  await submitQuestion(page, 'What do sleep spindles do?');

  await page.getByRole('button', { name: /^Source \d: Lecture 7.*, 0:4\d$/ }).click();

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:4\d/);
});

test('a citation of a PDF opens its page', async ({ page }) => {
  await submitQuestion(page, 'How much relearning did sessions separated by sleep need?');

  await page.getByRole('button', { name: 'Source 1: Spacing effects in learning, p. 3' }).click();

  await expect(page.getByText(/^3 of \d+$/)).toBeVisible();
});

test('an inline citation of a note opens the note', async ({ page }) => {
  await submitQuestion(page, BUDGET_QUESTION);
  await expect(page.getByRole('button', { name: 'Copy answer' })).toBeVisible();

  await page.getByRole('button', { name: 'Citation 1' }).click();

  await expect(page.getByText(/We agreed on two groups/)).toBeVisible();
});

test('a source that outlived its recording opens as text', async ({ app, page }) => {
  await submitQuestion(page, 'What do sleep spindles do?');
  await app.evaluate(async ({ services, context }) => {
    const { id } = await context.db
      .selectFrom('recordings')
      .select('id')
      .where('addedSourceId', 'is not', null)
      .executeTakeFirstOrThrow();
    await services.recordings.deleteRecording(id, { deleteSource: false });
  });
  await app.waitUntilIdle();

  await page.getByRole('button', { name: /^Source \d: Lecture 7/ }).click();

  await expect(page.getByRole('button', { name: 'Ask about this' })).toBeVisible();
});

test('choosing another scope starts a new chat and keeps the typed text', async ({ page }) => {
  await submitQuestion(page, BUDGET_QUESTION);
  await expect(page.getByRole('button', { name: 'Copy answer' })).toBeVisible();
  await getComposer(page).fill('What is working memory?');

  await selectScope(page, 'Psychology');

  await expect(page.getByRole('heading', { name: 'New chat' })).toBeVisible();
  await expect(getComposer(page)).toHaveValue('What is working memory?');
});

test('an answer that a relaunch interrupted can be retried', async ({ app, page }) => {
  await app.evaluate(({ adapters }) => void adapters.languageModel.holdCompletions(2));
  await submitQuestion(page, BUDGET_QUESTION);
  await expect(page.getByText('Writing…')).toBeVisible();
  await app.relaunch();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: /^What is the participant budget/ }).click();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('9 of 10 left today')).toBeVisible();
});

test('an answer saved as a note opens from the toast', async ({ page }) => {
  await submitQuestion(page, BUDGET_QUESTION);
  await page.getByRole('button', { name: 'Save as note' }).click();

  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page.getByText('[1] Supervision with Dr Okafor')).toBeVisible();
});

test('a chat can be renamed', async ({ page }) => {
  await submitQuestion(page, BUDGET_QUESTION);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();

  await page.getByRole('textbox', { name: 'Title' }).fill('Money');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Money' })).toBeVisible();
});

test('deleting a chat returns to the list without it', async ({ page }) => {
  await submitQuestion(page, BUDGET_QUESTION);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await page.getByRole('button', { name: 'Delete chat' }).click();

  await expect(page.getByRole('button', { name: 'Ask a question' })).toBeVisible();
});
