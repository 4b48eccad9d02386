import { expect, test } from './support/fixtures';
import {
  ENGLISH_BUTTON,
  holdSpeakButton,
  openTranslate,
  speakUtterance,
  submitText,
} from './support/translate';

test('a translation into a searched language is in the history after a relaunch', async ({ app, page }) => {
  await app.open({ start: 'models', controls: { network: 'offline' } });
  await openTranslate(page);
  await page.getByRole('button', { name: 'Translate to Spanish' }).click();
  await page.getByRole('searchbox', { name: 'Search languages' }).fill('deutsch');
  await page.getByRole('radio', { name: 'German' }).click();
  await expect(page.getByRole('button', { name: 'Translate to German' })).toBeVisible();
  await submitText(page, 'What time is it?');
  await expect(page.getByText('4 of 5 left today')).toBeVisible();

  await app.relaunch();
  await openTranslate(page);
  await page.getByRole('button', { name: 'History' }).click();

  await expect(page.getByText('Wie spät ist es?')).toBeVisible();
});

test('holding a button translates the microphone input and speaks it', async ({ app, page }) => {
  await app.open({ start: 'models' });
  await app.evaluate(({ adapters }) => adapters.speechRecognizer.enqueueText('Thank you.'));
  await openTranslate(page, 'Voice');

  await speakUtterance(page, ENGLISH_BUTTON);

  await expect
    .poll(() => app.evaluate(({ adapters }) => adapters.speechSynthesizer.utterances))
    .toEqual([{ text: 'Gracias.', language: 'es-ES' }]);
});

test('a pointer that leaves the button keeps listening', async ({ app, page }) => {
  await app.open({ start: 'models' });
  await openTranslate(page, 'Voice');
  await holdSpeakButton(page, ENGLISH_BUTTON);

  await page.mouse.move(200, 300, { steps: 5 });

  await expect(page.getByText('Listening…')).toBeVisible();
});
