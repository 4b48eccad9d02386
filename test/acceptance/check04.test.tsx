import { screen } from '@testing-library/react-native';

import { createWavFile } from '../support/recordings';
import { renderApp } from '../support/renderApp';

test('check 4: an 11-minute file of a free user becomes too_long, and Pro is offered', async () => {
  const file = await createWavFile({ name: 'Lecture 7.wav', durationMs: 11 * 60_000, sampleRateHz: 8_000 });
  const app = await renderApp();
  app.adapters.filePicker.setNextSelection([file]);
  await app.openTab('Recordings');
  await app.pressButton('Import audio');
  await app.pressButton(/^Lecture 7.*11:00/);

  await app.pressButton('Transcribe');

  expect(await screen.findByRole('button', { name: 'Get Pro' })).toBeOnTheScreen();
  expect(await app.context.db.selectFrom('recordings').select('transcriptStatus').execute()).toEqual([
    { transcriptStatus: 'too_long' },
  ]);
});
