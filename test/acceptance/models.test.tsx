import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

async function openModelSetup({ hasModels = false } = {}) {
  const app = await renderApp({ hasModels, isFirstLaunch: true });
  await app.pressButton('Set up models');
  await screen.findByText('43.2 GB free');
  return app;
}

test('asks before it downloads with mobile data', async () => {
  const { adapters, pressButton } = await openModelSetup();
  await act(async () => adapters.networkMonitor.setStatus('cellular'));

  await pressButton('Download Speech');

  expect(await screen.findByText('Download with mobile data?')).toBeOnTheScreen();
  expect(adapters.modelSource.requests).toEqual([]);
});

test('offers a new download after a wrong checksum', async () => {
  const { adapters, pressButton, waitUntilIdle } = await openModelSetup();
  adapters.modelSource.setFault('corrupt');
  await pressButton('Download Speech');
  await screen.findByText('The file arrived damaged and was removed.');
  await waitUntilIdle();
  adapters.modelSource.setFault('none');

  await pressButton('Download again');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('says how much storage to free', async () => {
  const { adapters, pressButton } = await openModelSetup();
  adapters.fileStore.setFreeBytes(400_000_000);

  await pressButton('Download Speech');

  expect(await screen.findByText('Free up 100 MB on this phone, then try again.')).toBeOnTheScreen();
});

test('deletes a set after a confirmation', async () => {
  const { pressButton } = await openModelSetup({ hasModels: true });

  await pressButton('Delete Speech');
  await pressButton('Delete and free 191 KB');

  expect(await screen.findByRole('button', { name: 'Download Speech' })).toBeOnTheScreen();
});
