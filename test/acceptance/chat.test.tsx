import { act, screen } from '@testing-library/react-native';

import { askQuestion, BUDGET_NOTE, BUDGET_QUESTION } from '../support/chat';
import { consumeQuota } from '../support/quota';
import { findComposer, openNewChat, submitQuestion } from '../support/chatScreen';
import { renderApp } from '../support/renderApp';
import { seedNote } from '../support/sources';

async function renderNewChat(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    arrange: (testServices) => seedNote(testServices, BUDGET_NOTE),
    ...options,
  });
  await openNewChat(app);
  return app;
}

test('keeps the question in the composer after the Paywall', async () => {
  const app = await renderNewChat({
    arrange: (testServices) => consumeQuota(testServices.services.billing, 'chatQuestions', 10),
  });
  await submitQuestion(app, BUDGET_QUESTION);

  await app.pressButton('Close');

  expect(await findComposer()).toHaveDisplayValue(BUDGET_QUESTION);
});

test('keeps the question in the composer after Model setup', async () => {
  const app = await renderNewChat({ hasModels: false });
  await submitQuestion(app, BUDGET_QUESTION);
  await screen.findByRole('heading', { name: 'Set up models' });

  await app.pressButton('Back');

  expect(await findComposer()).toHaveDisplayValue(BUDGET_QUESTION);
});

test('keeps unsent text when the user leaves and returns', async () => {
  const app = await renderNewChat();
  await app.user.paste(await findComposer(), BUDGET_QUESTION);
  await app.pressButton('Back');

  await app.pressButton('New chat');

  expect(await findComposer()).toHaveDisplayValue(BUDGET_QUESTION);
});

test('hands a web search to the browser and turns the toggle off', async () => {
  const app = await renderNewChat();
  await app.user.paste(await findComposer(), 'sleep & memory');
  await app.user.press(screen.getByRole('checkbox', { name: 'Search web' }));

  await app.pressButton('Search in browser');

  expect(app.adapters.urlOpener.openedUrls).toEqual(['https://duckduckgo.com/?q=sleep%20%26%20memory']);
  expect(screen.getByRole('checkbox', { name: 'Search web' })).not.toBeChecked();
});

test('copies an answer with its references', async () => {
  const app = await renderNewChat();
  await submitQuestion(app, BUDGET_QUESTION);

  await app.pressButton('Copy answer');

  expect(await app.adapters.clipboard.getText()).toBe('The budget is 40,000 euros [1].\n\n[1] Budget');
});

test("shows a model's HTML, images and links as plain text", async () => {
  const app = await renderNewChat();
  app.adapters.languageModel.enqueueCompletion(
    '<b>See</b> ![a chart](https://example.com/a.png) on [this site](https://example.com).',
  );

  await submitQuestion(app, BUDGET_QUESTION);

  await screen.findByRole('button', { name: 'Copy answer' });
  expect(screen.getByText('<b>See</b> a chart on this site.')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('renders nothing but the streaming answer again when words arrive', async () => {
  const app = await renderNewChat();
  app.adapters.languageModel.holdCompletions(4);
  await submitQuestion(app, BUDGET_QUESTION);
  await screen.findByText('The');
  await screen.findByRole('button', { name: 'More options' });
  // A render gives an element a new props object.
  const composerProps = (await findComposer()).props;
  const questionProps = screen.getAllByText(BUDGET_QUESTION).map(({ props }) => props);

  await act(() => app.adapters.clock.advance(80));

  expect(screen.getByText('The budget is 40,000')).toBeOnTheScreen();
  expect((await findComposer()).props).toBe(composerProps);
  expect(screen.getAllByText(BUDGET_QUESTION).at(-1)?.props).toBe(questionProps.at(-1));
});

test('shows a citation of a deleted source as deleted', async () => {
  const app = await renderApp({
    async arrange(testServices) {
      const sourceId = await seedNote(testServices, BUDGET_NOTE);
      await askQuestion(testServices, BUDGET_QUESTION);
      await testServices.services.knowledge.deleteSources([sourceId]);
    },
  });
  await app.openTab('Chat');

  await app.pressButton(/^How large is the budget/);

  expect(await screen.findByRole('button', { name: 'Source 1: Deleted source' })).toBeOnTheScreen();
});
