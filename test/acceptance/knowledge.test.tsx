import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { seedNote } from '../support/sources';
import { createExternalFile } from '../support/temporaryFiles';

async function openNoteWithLink() {
  const app = await renderApp({
    arrange: (session) => seedNote(session, { title: 'Reading', body: 'See https://example.org/paper.' }),
  });
  await app.pressButton(/^Reading/);
  return { ...app, link: await screen.findByRole('link') };
}

test('a wrongly encoded file names the cause', async () => {
  const { adapters, pressButton } = await renderApp();
  adapters.filePicker.setNextSelection([
    await createExternalFile('Old.txt', Buffer.from('Café noir', 'latin1')),
  ]);

  await pressButton('Add a source');
  await pressButton('Choose files');

  expect(await screen.findByText(/save it as UTF-8/)).toBeOnTheScreen();
});

test('leaving the editor with typed text asks, and saving lists the note', async () => {
  const { user, pressButton, pressSheetButton } = await renderApp();
  await pressButton('Add a source');
  await pressButton('Write a note');
  await user.paste(await screen.findByLabelText('Text'), 'Ideas for chapter three');

  await pressButton('Back');
  await pressSheetButton('Save your changes?', 'Save');

  expect(await screen.findByRole('button', { name: /^Ideas for chapter three/ })).toBeOnTheScreen();
});

test('a link opens in the browser', async () => {
  const { adapters, user, link } = await openNoteWithLink();

  await user.press(link);

  expect(adapters.urlOpener.openedUrls).toEqual(['https://example.org/paper']);
});

test('a link says that it needs internet while offline', async () => {
  const { adapters, user, link } = await openNoteWithLink();
  await act(() => adapters.networkMonitor.setStatus('offline'));

  await user.press(link);

  expect(await screen.findByText('Needs internet.')).toBeOnTheScreen();
});
