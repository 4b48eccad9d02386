import { act, fireEvent, screen } from '@testing-library/react-native';

import { createWavFile } from '../support/recordings';
import { renderApp } from '../support/renderApp';
import { renderWorkspace } from '../support/workspace';

async function shareAudio({ adapters }) {
  const file = await createWavFile({ name: 'Voice message.wav' });
  await act(() => adapters.shareReceiver.share([{ kind: 'file', file }]));
  await screen.findByRole('heading', { name: 'Voice message' });
}

async function reopenRecordingFromSource() {
  const app = await renderWorkspace();
  await app.pressButton('Add to knowledge base');
  await app.user.press(await screen.findByRole('radio', { name: 'General' }));
  await app.pressButton('In knowledge base');
  await app.pressButton('Open recording');
  return app;
}

async function editFirstParagraph({ pressButton }, text) {
  await pressButton('Edit transcript');
  await fireEvent.changeText(screen.getByLabelText('Paragraph at 0:00'), text);
}

async function saveFirstParagraph(app, text) {
  await editFirstParagraph(app, text);
  await app.pressButton('Save');
  await screen.findByRole('button', { name: 'Update knowledge base' });
}

test('shared audio leaves no question open about an editor that it covers', async () => {
  const app = await renderApp();
  await app.pressButton('Add a source');
  await app.pressButton('Write a note');
  await app.user.paste(await screen.findByLabelText('Text'), 'Ideas for chapter three');

  await shareAudio(app);

  expect(screen.queryByText('Save your changes?', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a transcript keeps its unsaved edits under shared audio', async () => {
  const app = await renderWorkspace();
  await editFirstParagraph(app, 'Changed.');
  await shareAudio(app);

  await app.pressButton('Back');

  expect(await screen.findByLabelText('Paragraph at 0:00')).toHaveDisplayValue('Changed.');
});

test('a recording that is opened again from its source keeps the order of the stack', async () => {
  const { pressButton } = await reopenRecordingFromSource();

  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Transcript' })).toBeOnTheScreen();
});

test('a workspace shows the text that a later workspace of its recording saved', async () => {
  const app = await renderWorkspace();
  await app.pressButton('Add to knowledge base');
  await app.user.press(await screen.findByRole('radio', { name: 'General' }));
  await saveFirstParagraph(app, 'First version.');
  await app.pressButton('Update knowledge base');
  await app.pressButton('In knowledge base');
  await app.pressButton('Open recording');
  await saveFirstParagraph(app, 'Second version.');

  await app.pressButton('Back');
  await app.pressButton('Back');

  expect(await screen.findByText('Second version.')).toBeOnTheScreen();
});

test('audio shared before the first launch opens after the welcome', async () => {
  const { adapters, pressButton, waitUntilIdle } = await renderApp({ isFirstLaunch: true });
  adapters.shareReceiver.share([{ kind: 'file', file: await createWavFile({ name: 'Voice message.wav' }) }]);
  await waitUntilIdle();

  await pressButton('Later');

  expect(await screen.findByRole('heading', { name: 'Voice message' })).toBeOnTheScreen();
});
