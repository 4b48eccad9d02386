import { act, screen } from '@testing-library/react-native';

import { renderWorkspace } from '../support/workspace';

test('check 5: the highlighted paragraph moves with playback', async () => {
  const { adapters, pressButton } = await renderWorkspace();
  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });

  await act(() => adapters.clock.advance(6_000));

  expect(
    await screen.findByRole('button', { name: /^Current paragraph.*The group that slept/ }),
  ).toBeOnTheScreen();
});

test('check 5: tapping a paragraph seeks to its start', async () => {
  const { adapters, pressButton, waitUntilIdle } = await renderWorkspace();

  await pressButton(/^0:10\. During slow-wave sleep/);
  await waitUntilIdle();

  expect(adapters.audioPlayer.getState().positionMs).toBe(10_000);
});
