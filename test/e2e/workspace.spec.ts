import { readFileSync } from 'node:fs';

import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { importLecture, openTranscribedLecture, openWorkspace } from './support/workspace';

const CURRENT_PARAGRAPH = /^Current paragraph/;

test('transcribes a recording', async ({ app, page }) => {
  await importLecture(app, { isTranscribed: false });
  await openWorkspace(page);

  await getButton(page, 'Transcribe').click();

  await expect(getButton(page, CURRENT_PARAGRAPH)).toContainText('Good morning, everyone.');
});

test('the current paragraph follows real playback', async ({ app, page }) => {
  await openTranscribedLecture({ app, page });
  await getButton(page, 'Forward 10 seconds').click();

  await getButton(page, 'Play').click();

  await expect(getButton(page, CURRENT_PARAGRAPH)).toContainText('Memory consolidation');
});

test('dragging the scrubber scrolls the paragraph at that time into view', async ({ app, page }) => {
  await openTranscribedLecture({ app, page });
  const box = (await page.getByRole('slider').boundingBox())!;

  await page.mouse.move(box.x + 20, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 5, box.y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(getButton(page, /^Current paragraph, 1:/)).toBeInViewport();
});

test('"Back to playback" returns to the current paragraph after scrolling away', async ({ app, page }) => {
  await openTranscribedLecture({ app, page });
  await getButton(page, 'Play').click();
  await getButton(page, CURRENT_PARAGRAPH).hover();
  await page.mouse.wheel(0, 900);

  await getButton(page, 'Back to playback').click();

  await expect(getButton(page, CURRENT_PARAGRAPH)).toBeInViewport();
});

test.describe('a transcript of 540 paragraphs', () => {
  test.beforeEach(async ({ app }) => {
    const recordingId = await importLecture(app, { isTranscribed: false });
    await app.evaluate(async ({ context: { db } }, id) => {
      const rows = Array.from({ length: 540 }, (_, index) => ({
        id: `paragraph-${index}`,
        recordingId: id,
        revision: 0,
        index,
        startMs: index * 200,
        endMs: index * 200 + 200,
        text: `Number ${index}. ${'Sleep helps us to remember. '.repeat(3 + (index % 9))}`,
        segments: '[]',
      }));
      await db.insertInto('paragraphs').values(rows).execute();
      await db
        .updateTable('recordings')
        .set({ transcriptStatus: 'done', playbackPositionMs: 80_000 })
        .execute();
    }, recordingId);
  });

  test('opens at the remembered position', async ({ page }) => {
    await openWorkspace(page);

    await expect(getButton(page, /^Current paragraph, 1:20\. Number 400\./)).toBeInViewport({ ratio: 0.5 });
  });

  test('keeps the current paragraph in view when editing starts', async ({ page }) => {
    await openWorkspace(page);

    await getButton(page, 'Edit transcript').click();

    await expect(page.getByLabel('Paragraph at 1:20').filter({ hasText: 'Number 400.' })).toBeInViewport();
  });

  test('scrolls to a distant match', async ({ page }) => {
    await openWorkspace(page);
    await getButton(page, 'Find in transcript').click();

    await page.getByRole('searchbox', { name: 'Find in transcript' }).fill('Number 37.');

    await expect(page.getByText('Number 37.', { exact: true })).toBeInViewport();
  });
});

test('unsaved text survives a kill', async ({ app, page }) => {
  const recordingId = await openTranscribedLecture({ app, page });
  await getButton(page, 'Edit transcript').click();
  await page.getByLabel('Paragraph at 0:00').fill('Good evening.');
  await app.evaluate(({ services }, id) => services.transcripts.getDraft(id), recordingId);

  await app.relaunch();
  await openWorkspace(page);

  await expect(page.getByLabel('Paragraph at 0:00')).toHaveValue('Good evening.');
});

test('discarding changes restores the saved text', async ({ app, page }) => {
  await openTranscribedLecture({ app, page });
  await getButton(page, 'Edit transcript').click();
  await page.getByLabel('Paragraph at 0:00').fill('Good evening.');

  await getButton(page, 'Stop editing').click();
  await getButton(page, 'Discard changes').click();

  await expect(getButton(page, CURRENT_PARAGRAPH)).toContainText('Good morning, everyone.');
});

test('"Replace all" and Save fix a term in the whole transcript', async ({ app, page }) => {
  const recordingId = await openTranscribedLecture({ app, page });
  await getButton(page, 'Find in transcript').click();
  await page.getByRole('searchbox', { name: 'Find in transcript' }).fill('cortex');
  await getButton(page, 'Find and replace').click();
  await page.getByLabel('Replace with').fill('outer brain');

  await getButton(page, 'Replace all').click();
  await getButton(page, 'Save').click();
  await page.getByText('Changes saved').waitFor();

  const text = await app.evaluate(
    ({ services }, id) => services.transcripts.exportTranscript(id, { format: 'text', unclearLabel: '' }),
    recordingId,
  );
  expect(text).toContain('The outer brain learns slowly');
  expect(text).not.toContain('cortex');
});

test('a search result opens at its match', async ({ app, page }) => {
  await importLecture(app);
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await page.getByRole('searchbox', { name: 'Search what was said' }).fill('night dreaming');

  await getButton(page, /^Lecture 7.*Dreaming/).click();

  await expect(getButton(page, /^Current paragraph.*Dreaming sleep/)).toBeInViewport();
  await expect(page.getByRole('searchbox', { name: 'Find in transcript' })).toHaveValue('Dreaming');
});

test('a sentence chosen in the transcript is listed as a highlight', async ({ app, page }) => {
  await openTranscribedLecture({ app, page });
  await getButton(page, /^0:14\./).click({ delay: 800 });
  await page.getByRole('checkbox', { name: /^The cortex learns slowly/ }).click();
  await getButton(page, 'Done').click();

  await page.getByRole('tab', { name: 'Highlights' }).click();

  await expect(getButton(page, /^Play from 0:26: The cortex learns slowly/)).toBeVisible();
});

test('exports subtitles', async ({ app, page }) => {
  await openTranscribedLecture({ app, page });
  await getButton(page, 'Share').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Subtitles (SRT)').click(),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^1\n00:00:00,\d{3} --> 00:00:02,\d{3}\nGood morning/,
  );
});

test('deleting the recording returns to the list', async ({ app, page }) => {
  await openTranscribedLecture({ app, page });
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();

  await getButton(page, 'Delete recording').click();

  await expect(page.getByRole('heading', { name: 'Recordings', exact: true })).toBeVisible();
});
