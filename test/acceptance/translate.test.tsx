import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { consumeQuota } from '../support/quota';
import { renderApp } from '../support/renderApp';
import { findTextInput, submitText } from '../support/translateScreen';
import { ENGLISH_TO_SPANISH } from '../support/translation';

const ENGLISH_BUTTON = 'English: Hold to speak';

async function openVoiceMode(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.openTab('Translate');
  await app.openTab('Voice');
  return app;
}

async function activateSpeakButton() {
  const button = await screen.findByRole('button', { name: ENGLISH_BUTTON, disabled: false });
  await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

test('the sixth free translation opens the Paywall, and the text survives it', async () => {
  const app = await renderApp({
    arrange: ({ services }) => consumeQuota(services.billing, 'translations', 5),
  });

  await submitText(app, 'Good morning.');
  await screen.findByText(/today's 5 free translations/);
  await app.pressButton('Close');

  expect(await findTextInput()).toHaveDisplayValue('Good morning.');
});

test('a screen reader starts and finishes an utterance with two activations', async () => {
  const { adapters } = await openVoiceMode();
  adapters.speechRecognizer.enqueueText('Thank you.');

  await activateSpeakButton();
  await screen.findByText('Listening…');
  await act(async () => adapters.clock.advance(1000));
  await activateSpeakButton();

  expect(await screen.findByRole('button', { name: 'Read aloud', disabled: false })).toBeOnTheScreen();
  expect(screen.getByText('Gracias.')).toBeOnTheScreen();
});

test('leaving the tab releases the microphone', async () => {
  const { adapters, openTab } = await openVoiceMode();
  await activateSpeakButton();
  await screen.findByText('Listening…');

  await openTab('Chat');

  await waitFor(() => expect(adapters.audioRecorder.getSessionState()).toBe('stopped'));
});

test('a missing voice disables the microphone that needs it, with the reason', async () => {
  await openVoiceMode({
    arrange: async ({ adapters }) => adapters.speechSynthesizer.setVoiceLocales(['en-US']),
  });

  expect(await screen.findByText('No offline voice for Spanish')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ENGLISH_BUTTON })).toBeDisabled();
});

test('the history is cleared after a confirmation', async () => {
  const app = await renderApp({
    arrange: ({ services }) => services.translation.text.translate('Thank you.', ENGLISH_TO_SPANISH),
  });
  await app.openTab('Translate');
  await app.pressButton('History');

  await app.pressButton('Clear');
  await app.pressButton('Clear history');

  expect(await screen.findByText('No translations yet')).toBeOnTheScreen();
});
