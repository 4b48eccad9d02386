import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWorkspace } from '../support/workspace';

async function typeEdit() {
  const app = await renderWorkspace();
  await app.pressButton('Edit transcript');
  await fireEvent.changeText(screen.getByLabelText('Paragraph at 0:00'), 'Changed.');
  return app;
}

test('closing the editor with unsaved changes asks first', async () => {
  const { pressButton } = await typeEdit();

  await pressButton('Stop editing');

  expect(await screen.findByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
});

test('a refused save keeps the typed text', async () => {
  const { pressButton } = await typeEdit();
  const longText = 'a'.repeat(5_001);
  await fireEvent.changeText(screen.getByLabelText('Paragraph at 0:00'), longText);

  await pressButton('Save');
  await screen.findByText(/longer than 5,000 characters/);

  expect(screen.getByLabelText('Paragraph at 0:00')).toHaveDisplayValue(longText);
});

test('a screen reader adjusts the position by ten seconds', async () => {
  const { adapters, waitUntilIdle } = await renderWorkspace();

  await fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await waitUntilIdle();

  expect(adapters.audioPlayer.getState().positionMs).toBe(10_000);
});

test('transcribing again starts from the options of the cancelled attempt', async () => {
  const { adapters, services, recordingId, pressButton } = await renderWorkspace();
  const releaseRecognizer = adapters.speechRecognizer.holdRecognitions(0);
  await act(async () => {
    await services.transcription.enqueue(recordingId, { language: 'mixed', vocabulary: 'Lindqvist' });
    const cancellation = services.transcription.cancel(recordingId);
    releaseRecognizer();
    await cancellation;
  });

  await pressButton('More options');
  await pressButton('Transcribe again');

  expect(await screen.findByRole('button', { name: /Mixed languages/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Lindqvist/ })).toBeOnTheScreen();
});

test('leaving the workspace pauses playback', async () => {
  const { adapters, pressButton, waitUntilIdle } = await renderWorkspace();
  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });

  await pressButton('Back');
  await waitUntilIdle();

  expect(adapters.audioPlayer.getState().isPlaying).toBe(false);
});
