import { act, screen } from '@testing-library/react-native';

import { BUDGET_NOTE, BUDGET_QUESTION, createCategory, listPrompts } from '../support/chat';
import { findComposer, openNewChat, submitQuestion } from '../support/chatScreen';
import type { TestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { importSourceFile, seedNote } from '../support/sources';
import { createExternalFile } from '../support/temporaryFiles';

const createContractFile = () => createExternalFile('Contract.txt', Buffer.from('Payment is due in June.'));

/** Acme holds a note and an imported file. Borealis holds a note. */
async function seedClients(testServices: TestServices): Promise<void> {
  const acmeId = await createCategory(testServices, 'Acme');
  const borealisId = await createCategory(testServices, 'Borealis');
  await seedNote(testServices, {
    title: 'Plan',
    body: 'The budget is 90,000 dollars.',
    categoryId: acmeId,
  });
  await seedNote(testServices, { ...BUDGET_NOTE, categoryId: borealisId });
  await importSourceFile(testServices, await createContractFile(), acmeId);
}

async function renderBorealisChat() {
  const app = await renderApp({ arrange: seedClients });
  await openNewChat(app);
  await app.pressButton('Only Borealis');
  return app;
}

test("a category does not list another category's imports", async () => {
  const app = await renderApp({ arrange: seedClients });

  await app.pressButton('Borealis, 1 source');

  await screen.findByRole('button', { name: 'Ask about these' });
  expect(screen.queryByText('Contract.txt')).not.toBeOnTheScreen();
});

test('a duplicate names the category that holds the file', async () => {
  const app = await renderApp({ arrange: seedClients });
  const file = await createContractFile();

  await act(() => app.adapters.shareReceiver.share([{ kind: 'file', file }]));

  expect(await screen.findByText('Already in Acme')).toBeOnTheScreen();
});

test('a shared file moves to a category without the files of earlier imports', async () => {
  const app = await renderApp({ arrange: seedClients });
  const file = await createExternalFile('Offer.txt', Buffer.from('Delivery takes two weeks.'));
  await act(() => app.adapters.shareReceiver.share([{ kind: 'file', file }]));
  await screen.findByText('Added to General');

  await app.pressButton('Move the added source');
  await app.user.press(await screen.findByRole('radio', { name: 'Borealis' }));

  expect(await screen.findByRole('button', { name: 'Borealis, 2 sources' })).toBeOnTheScreen();
});

test('moving the added sources leaves out one that is already filed', async () => {
  await renderApp({
    async arrange(testServices) {
      const { sourceId } = await importSourceFile(testServices, await createContractFile());
      await importSourceFile(
        testServices,
        await createExternalFile('Offer.txt', 'Delivery takes two weeks.'),
      );
      await testServices.services.knowledge.moveSources(
        [sourceId],
        await createCategory(testServices, 'Acme'),
      );
    },
  });

  await screen.findByText('Added 2 of 2');

  expect(screen.getByRole('button', { name: 'Move the added source' })).toBeOnTheScreen();
});

test('the add sheet forgets the category of the previous source', async () => {
  const app = await renderApp({ arrange: seedClients });
  await app.pressButton('Add');
  await app.pressButton('Add to General');
  await app.user.press(await screen.findByRole('radio', { name: 'Acme' }));
  await app.pressButton('Write a note');
  await app.pressButton('Back');

  await app.pressButton('Add');

  expect(await screen.findByRole('button', { name: 'Add to General' })).toBeOnTheScreen();
});

test('a new chat can be limited to a category with one tap', async () => {
  const app = await renderBorealisChat();

  await submitQuestion(app, BUDGET_QUESTION);

  await screen.findByRole('button', { name: 'Copy answer' });
  expect(listPrompts(app)).toEqual([expect.not.stringContaining('90,000')]);
});

test('a saved answer names its category', async () => {
  const app = await renderBorealisChat();
  await submitQuestion(app, BUDGET_QUESTION);

  await app.pressButton('Save as note');

  expect(await screen.findByText('Saved as a note in Borealis')).toBeOnTheScreen();
});

test.each([
  { category: 'Acme', expectedText: '' },
  { category: 'Borealis', expectedText: BUDGET_QUESTION },
])(
  'after unsent text about Borealis, a chat about $category starts with "$expectedText"',
  async ({ category, expectedText }) => {
    const app = await renderBorealisChat();
    await app.user.paste(await findComposer(), BUDGET_QUESTION);
    await app.pressButton('Back');

    await app.pressButton('New chat');
    await app.pressButton(`Only ${category}`);

    expect(await findComposer()).toHaveDisplayValue(expectedText);
  },
);

test('"Select all" in search results selects only the matches', async () => {
  const app = await renderApp({ arrange: seedClients });
  await app.user.paste(await screen.findByLabelText('Search sources'), 'budget');
  await screen.findByText('2 results');
  await app.pressButton('Select');

  await app.pressButton('Select all');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

test('"Select all" in a category selects only its sources', async () => {
  const app = await renderApp({ arrange: seedClients });
  await app.pressButton('Acme, 2 sources');
  await app.pressButton('Select');

  await app.pressButton('Select all');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});
