import { resolve } from 'node:path';

import { getButton } from './support/buttons';
import { openNewChat, submitQuestion } from './support/chat';
import { expect, test } from './support/fixtures';
import {} from './support/workspace';

const LECTURE_PATH = resolve(__dirname, '../../dev/samples/lecture/lecture.wav');

test('from a first launch, an imported lecture is transcribed, filed, cited and heard', async ({
  app,
  page,
}) => {
  await app.open({ start: 'welcome', controls: { speed: 'realistic' } });

  await test.step('download the models', async () => {
    await getButton(page, 'Set up models').click();
    await getButton(page, /^Download \d/).click();
    await getButton(page, 'Done').click({ timeout: 90_000 });
  });

  await test.step('import the audio file', async () => {
    await page.getByRole('tab', { name: 'Recordings' }).click();
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Import audio').click();
    await (await fileChooser).setFiles(LECTURE_PATH);
    await getButton(page, /Not transcribed/).click();
  });

  await test.step('transcribe it', async () => {
    await getButton(page, 'Transcribe').click();
    await expect(page.getByText(/Good morning, everyone\./).last()).toBeVisible();
    await app.waitUntilIdle();
  });

  await test.step('follow playback', async () => {
    await getButton(page, 'Forward 10 seconds').click();
    await getButton(page, 'Play').click();
    await expect(getButton(page, /^Current paragraph/)).toContainText('Memory consolidation');
  });

  await test.step('add it to the knowledge base', async () => {
    await getButton(page, 'Add to knowledge base').click();
    await page.getByRole('radio', { name: /^General/ }).click();
    await expect(page.getByText('In knowledge base').last()).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('ask, and hear the cited moment', async () => {
    await openNewChat(page);
    await submitQuestion(page, 'What do sleep spindles do?');
    await expect(getButton(page, 'Copy answer')).toBeVisible();
    await getButton(page, /^Source \d: .*, 0:4\d$/).click();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await expect(getButton(page, /^Current paragraph/)).toContainText('sleep spindles');
  });
});
