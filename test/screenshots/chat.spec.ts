import { getComposer, openNewChat, selectScope, submitQuestion } from '../e2e/support/chat';
import { expect, test } from './support/fixtures';

const QUESTION =
  'How much did the group that slept remember, and how much relearning did sessions separated by sleep need?';

test('without sources or models', async ({ app, page, capture }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByRole('button', { name: 'Ask a question' })).toBeVisible();
  await capture('chat-empty');
  await page.getByRole('button', { name: 'New chat' }).click();
  await expect(page.getByText('No sources here yet')).toBeVisible();
  await capture('conversation-no-models', { narrow: true });
});

test('the thread list and its sheets', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await app.evaluate(async ({ services: { chat, knowledge } }) => {
    const categories = await knowledge.listCategories();
    const { sources } = await knowledge.listSources();
    await chat.askQuestion({ text: 'How many chunks does working memory hold?' });
    await chat.askQuestion({
      text: 'What is the participant budget?',
      scope: { kind: 'category', categoryId: categories.find(({ name }) => name === 'Meetings')!.id },
    });
    await chat.askQuestion({
      text: 'Summarize this source',
      scope: { kind: 'source', sourceId: sources[0]!.id },
    });
    await chat.askQuestion({ text: 'Does sleeping after studying really help me remember?' });
  });
  await page.getByRole('tab', { name: 'Chat' }).click();
  await capture('chat-threads', { narrow: true });
  await page.getByRole('button', { name: /^Options for What is/ }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await capture('chat-rename');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^Options for What is/ }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await capture('chat-delete');
});

test('loading and a failed query', async ({ app, page, capture, problems }) => {
  await app.open({ start: 'models' });
  await app.evaluate(({ services }) => void (services.chat.listThreads = () => new Promise(() => {})));
  await page.getByRole('tab', { name: 'Chat' }).click();
  await capture('chat-loading');
  await app.evaluate(({ services, context }) => {
    services.chat.listThreads = () => Promise.reject(new Error('Injected query failure'));
    context.changes.emit({ topic: 'threads' });
  });
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await capture('chat-error');
  problems.splice(0);
});

test('a new thread', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await openNewChat(page);
  await capture('conversation-new', { narrow: true });
  await page.getByRole('button', { name: /^Ask about:/ }).click();
  await capture('conversation-scope-picker');
  await page.getByRole('searchbox', { name: 'Search sources' }).fill('spacing');
  await capture('conversation-scope-search');
  await page.getByRole('radio', { name: 'Spacing effects in learning' }).click();
  await page.getByRole('button', { name: 'Summarize this source' }).click();
  await expect(page.getByRole('button', { name: 'Copy answer' })).toBeVisible();
  await capture('conversation-summary');
  await app.setControls({ network: 'offline' });
  await getComposer(page).fill('Spacing effect meta-analysis');
  await page.getByRole('checkbox', { name: 'Search web' }).click();
  await expect(page.getByText('Needs internet.')).toBeVisible();
  await capture('conversation-web-offline');
});

test('an answer in progress', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await openNewChat(page);
  await app.setControls({ lifecycle: 'background' });
  await app.evaluate(({ adapters }) => void adapters.languageModel.holdCompletions(0));
  await submitQuestion(page, QUESTION);
  await expect(page.getByText('Searching your sources…')).toBeVisible();
  await capture('conversation-searching');
  await app.setControls({ lifecycle: 'active' });
  await expect(page.getByText(/^Reading \d/)).toBeVisible();
  await capture('conversation-reading');
  await page.getByRole('button', { name: 'Stop' }).click();
  await app.evaluate(({ adapters }) => void adapters.languageModel.holdCompletions(16));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Writing…')).toBeVisible();
  await capture('conversation-streaming');
  await page.getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByText('You stopped this answer.')).toBeVisible();
  await capture('conversation-stopped');
});

test('answers', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await openNewChat(page);
  await submitQuestion(page, QUESTION);
  await expect(page.getByRole('button', { name: 'Copy answer' })).toBeVisible();
  await capture('conversation-answered', { narrow: true });
  await app.evaluate(({ adapters }) =>
    adapters.languageModel.enqueueCompletion(
      '## Two habits\n\nBoth are **well supported**:\n\n1. Space your practice over *several days* [1].\n2. Sleep between sessions [1].\n\n> Massed practice only feels effective.',
    ),
  );
  await submitQuestion(page, 'How should I space my practice?');
  await expect(page.getByText('Two habits')).toBeVisible();
  await capture('conversation-markdown');
  await app.evaluate(async ({ services: { knowledge } }) => {
    await knowledge.deleteSources((await knowledge.listSources()).sources.map(({ id }) => id));
  });
  await capture('conversation-source-deleted');
});

test('no answer', async ({ app, page, capture, problems }) => {
  await app.open({ start: 'samples' });
  await openNewChat(page);
  await submitQuestion(page, 'Where do emperor penguins breed?');
  await expect(page.getByText('Your knowledge base holds nothing on this topic.')).toBeVisible();
  await capture('conversation-nothing-found');
  await app.evaluate(({ adapters }) => adapters.languageModel.failNextCompletion());
  await page.getByRole('button', { name: 'Answer anyway' }).click();
  await expect(page.getByText(/Couldn't finish this answer/)).toBeVisible();
  await capture('conversation-failed');
  problems.splice(0);
});

test('the last free question, then a deleted scope', async ({ app, page, capture }) => {
  await app.open({ start: 'samples' });
  await app.evaluate(async ({ services: { billing } }) => {
    for (let index = 0; index < 9; index++) await (await billing.reserveQuota('chatQuestions'))?.commit();
  });
  await openNewChat(page);
  await selectScope(page, 'Meetings');
  await submitQuestion(page, 'What is the participant budget?');
  await expect(page.getByText('0 of 10 left today')).toBeVisible();
  await capture('conversation-last-question');
  await app.evaluate(async ({ services: { knowledge } }) => {
    await knowledge.deleteCategory(
      (await knowledge.listCategories()).find(({ name }) => name === 'Meetings')!.id,
    );
  });
  await capture('conversation-scope-deleted');
});
