import { screen } from '@testing-library/react-native';

import { createWavFile, importRecording } from '../support/recordings';
import { renderApp } from '../support/renderApp';
import { openLecture } from '../support/workspace';

async function pressTranscribeWithoutModels() {
  const file = await createWavFile({ name: 'Lecture 7.wav' });
  const app = await renderApp({
    hasModels: false,
    arrange: (testServices) => importRecording(testServices, file),
  });
  await openLecture(app);
  await app.pressButton('Transcribe');
  return app;
}

test('check 2: with no models downloaded, Transcribe opens Model setup', async () => {
  await pressTranscribeWithoutModels();

  expect(await screen.findByRole('heading', { name: 'Set up models' })).toBeOnTheScreen();
});

test('Model setup returns to the recording once Speech is ready', async () => {
  const { pressButton } = await pressTranscribeWithoutModels();

  await pressButton('Download 191 KB');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Transcribe' })).toBeOnTheScreen();
});
