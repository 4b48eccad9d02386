import {
  ENGLISH_BUTTON,
  holdSpeakButton,
  openTranslate,
  pressSpeakButton,
  SPANISH_BUTTON,
  speakUtterance,
  submitText,
} from '../e2e/support/translate';
import { expect, test } from './support/fixtures';

const QUESTION = 'Where can I pick up my library card?';

test('text mode', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await openTranslate(page);
  await capture('translate-text');
  await page.getByRole('button', { name: 'Translate to Spanish' }).click();
  await capture('translate-language-picker');
  await page.getByRole('radio', { name: 'Spanish' }).click();
  await submitText(page, `Good morning. ${QUESTION}`);
  await expect(page.getByRole('button', { name: 'Copy translation' })).toBeVisible();
  await capture('translate-result', { narrow: true });
  await app.evaluate(({ adapters }) => void adapters.languageModel.holdCompletions(4));
  await submitText(page, QUESTION);
  await expect(page.getByText('¿Dónde puedo recoger mi')).toBeVisible();
  await capture('translate-translating');
  await page.getByRole('button', { name: 'Stop' }).click();
  await capture('translate-stopped');
  await page.getByRole('textbox', { name: 'Text to translate' }).fill(`${QUESTION} `.repeat(140));
  await capture('translate-too-long');
});

test('a conversation', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await app.evaluate(({ adapters }, question) => {
    adapters.speechRecognizer.enqueueText(question);
    adapters.speechRecognizer.enqueueText('En el mostrador de la segunda planta.', 'es');
  }, QUESTION);
  await openTranslate(page, 'Voice');
  await capture('translate-voice-empty', { narrow: true });
  await speakUtterance(page, ENGLISH_BUTTON);
  await holdSpeakButton(page, SPANISH_BUTTON);
  await capture('translate-listening');
  await page.mouse.up();
  await expect(page.getByText('At the desk on the second floor.')).toBeVisible();
  await capture('translate-conversation', { narrow: true });
});

test('a voice turn that is rejected', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await app.evaluate(({ adapters }, question) => {
    adapters.speechRecognizer.enqueueText(question);
    adapters.languageModel.enqueueCompletion(question);
    adapters.languageModel.enqueueCompletion(question);
  }, QUESTION);
  await openTranslate(page, 'Voice');
  await speakUtterance(page, ENGLISH_BUTTON);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.evaluate(({ adapters }) => void adapters.speechRecognizer.holdRecognitions());
  await speakUtterance(page, SPANISH_BUTTON);
  await expect(page.getByText('Transcribing…')).toBeVisible();
  await capture('translate-voice-failed');
});

test('voice mode without input or a voice', async ({ app, page, capture }) => {
  await app.open({ start: 'models', controls: { microphone: 'muted' } });
  await openTranslate(page, 'Voice');
  await speakUtterance(page, ENGLISH_BUTTON);
  await expect(page.getByText(/^Nothing heard/)).toBeVisible();
  await capture('translate-nothing-heard');
  await app.setControls({ microphone: 'denied' });
  await pressSpeakButton(page, ENGLISH_BUTTON);
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await capture('translate-microphone-denied');
  await page.getByRole('button', { name: 'Open settings' }).click();
  await app.setControls({ voices: 'none', lifecycle: 'background' });
  await app.setControls({ lifecycle: 'active' });
  await expect(page.getByText(/^No offline voices/)).toBeVisible();
  await capture('translate-voice-missing', { narrow: true });
});

test('voice mode during a recording', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await app.evaluate(({ services }) => services.recordings.recorder.start('Seminar'));
  await openTranslate(page, 'Voice');
  await expect(page.getByText(/^A recording is using the microphone/)).toBeVisible();
  await capture('translate-recording-in-progress');
});

test('without models', async ({ app, page, capture }) => {
  await app.open();
  await openTranslate(page, 'Voice');
  await capture('translate-model-missing');
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('No translations yet')).toBeVisible();
  await capture('translate-history-empty');
});

test('the history', async ({ app, page, capture }) => {
  await app.open({ start: 'models' });
  await app.evaluate(async ({ services: { translation } }, question) => {
    await translation.text.translate('Where is the train station?', { from: 'en', to: 'ja' });
    await translation.text.translate(
      `Good morning. ${question} Where is the train station? Thank you. `.repeat(3),
      { from: 'en', to: 'de' },
    );
    await translation.text.translate(question, { from: 'en', to: 'es' });
  }, QUESTION);
  await openTranslate(page);
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('English to Japanese')).toBeVisible();
  await capture('translate-history', { narrow: true });
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await capture('translate-history-clear');
});
