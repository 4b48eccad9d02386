import { act, screen } from '@testing-library/react-native';

import { seedTranscribedRecording } from '../support/recordings';
import { renderApp } from '../support/renderApp';
import { createExternalFile } from '../support/temporaryFiles';

test('a denied microphone offers the settings button', async () => {
  const { adapters, openTab, pressButton } = await renderApp({ hasModels: false });
  adapters.audioRecorder.setPermission('denied');
  await openTab('Recordings');

  await pressButton('Record');
  await pressButton('Open settings');

  expect(adapters.urlOpener.openedUrls).toEqual(['app-settings:']);
});

test('a free user is told when the recording passes 10 minutes', async () => {
  const { adapters, openTab, pressButton, waitUntilIdle } = await renderApp({ hasModels: false });
  await openTab('Recordings');
  await pressButton('Record');
  await screen.findByText('0:00');

  await act(() => adapters.clock.advance(601_000));
  await waitUntilIdle();

  expect(screen.getByText('Past 10 minutes')).toBeOnTheScreen();
});

test('an unsupported file says that it cannot be opened', async () => {
  const { adapters, openTab, pressButton } = await renderApp({ hasModels: false });
  adapters.filePicker.setNextSelection([await createExternalFile('Interview.wma', 'not audio')]);
  await openTab('Recordings');

  await pressButton('Import audio');

  expect(await screen.findByText("Can't open this file.")).toBeOnTheScreen();
});

test('the list shows a new title after a rename', async () => {
  const { openTab, pressButton, user } = await renderApp({
    hasModels: false,
    arrange: (app) => seedTranscribedRecording(app, { title: 'Lecture', paragraphs: ['Welcome.'] }),
  });
  await openTab('Recordings');
  await user.longPress(await screen.findByRole('button', { name: /Lecture/ }));
  await pressButton('Rename');

  await user.type(await screen.findByLabelText('Title'), ' 7');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Lecture 7/ })).toBeOnTheScreen();
});
