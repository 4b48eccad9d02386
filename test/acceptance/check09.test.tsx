import { act, screen } from '@testing-library/react-native';

import { createWavFile } from '../support/recordings';
import { renderApp } from '../support/renderApp';

test('check 9: audio shared from another app opens in the recording workspace', async () => {
  const { adapters } = await renderApp();
  const file = await createWavFile({ name: 'Voice message.wav' });

  await act(() => adapters.shareReceiver.share([{ kind: 'file', file }]));

  expect(await screen.findByRole('button', { name: 'Transcribe' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Voice message' })).toBeOnTheScreen();
});
