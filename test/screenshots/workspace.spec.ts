import { getButton } from '../e2e/support/buttons';
import { importLecture, openTranscribedLecture, openWorkspace } from '../e2e/support/workspace';
import { expect, test } from './support/fixtures';

test('from not transcribed to running', async ({ app, page, capture }) => {
  await importLecture(app, { isTranscribed: false });
  await openWorkspace(page);
  await capture('workspace-not-transcribed', { narrow: true });

  await getButton(page, /^Language/).click();
  await capture('workspace-language-picker');
  await page.getByRole('radio', { name: 'English' }).click();

  await getButton(page, /^Names and terms/).click();
  await page.getByLabel('Separated by commas').fill('hippocampus, sleep spindles');
  await capture('workspace-names-and-terms');
  await getButton(page, 'Done').click();

  await app.setControls({ lifecycle: 'background' });
  await getButton(page, 'Transcribe').click();
  await expect(page.getByText('Waiting to transcribe').last()).toBeVisible();
  await capture('workspace-queued');

  await app.evaluate(({ adapters }) => void adapters.speechRecognizer.holdRecognitions(3));
  await app.setControls({ lifecycle: 'active' });
  await expect(getButton(page, /^0:14\./)).toBeVisible();
  await capture('workspace-running', { narrow: true });
});

test('failed', async ({ app, page, capture, problems }) => {
  await importLecture(app, { isTranscribed: false });
  await openWorkspace(page);
  await app.evaluate(({ adapters }) => adapters.speechRecognizer.failNextRecognition(3));
  await getButton(page, 'Transcribe').click();
  await expect(page.getByText('Transcription stopped').last()).toBeVisible();
  await capture('workspace-failed');
  problems.splice(0);
});

test('too long', async ({ app, page, capture }) => {
  await importLecture(app, { isTranscribed: false });
  await app.evaluate(({ context }) =>
    context.db
      .updateTable('recordings')
      .set({ durationMs: 5_500_000 })
      .execute()
      .then(() => {}),
  );
  await openWorkspace(page);
  await getButton(page, 'Transcribe').click();
  await expect(getButton(page, 'Get Pro')).toBeVisible();
  await capture('workspace-too-long');

  await getButton(page, 'Get Pro').click();
  await expect(page.getByText('$24.99', { exact: true })).toBeVisible();
  await capture('paywall-reason-transcription-length');
});

test('a recording that was deleted', async ({ app, page, capture }) => {
  await importLecture(app);
  await app.evaluate(({ services }) => void (services.recordings.getRecording = async () => null));
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await getButton(page, /^Lecture 7/).click();
  await capture('workspace-deleted');
});

test('no speech', async ({ app, page, capture }) => {
  await importLecture(app, { isTranscribed: false });
  await app.evaluate(({ context }) =>
    context.db
      .updateTable('recordings')
      .set({ transcriptStatus: 'done' })
      .execute()
      .then(() => {}),
  );
  await openWorkspace(page);
  await capture('workspace-no-speech');
});

test('audio that cannot be played, and an unclear passage', async ({ app, page, capture, problems }) => {
  await importLecture(app);
  await app.evaluate(async ({ context }) => {
    await context.db.updateTable('recordings').set({ filePath: 'missing.wav' }).execute();
    await context.db
      .updateTable('paragraphs')
      .set({ text: '', isUnclear: 1 })
      .where('index', '=', 1)
      .execute();
  });
  await openWorkspace(page);
  await expect(page.getByText("Couldn't play this recording.")).toBeVisible();
  await capture('workspace-playback-failed');
  problems.splice(0);
});

test('playing', async ({ app, page, capture }) => {
  const recordingId = await importLecture(app);
  await app.evaluate(async ({ services, context }, id) => {
    const bookmarks = [36_000, 81_000].map((positionMs) => ({
      id: `${positionMs}`,
      recordingId: id,
      positionMs,
    }));
    await context.db.insertInto('bookmarks').values(bookmarks).execute();
    await services.highlights.generate(id);
  }, recordingId);
  await openWorkspace(page);
  await getButton(page, /^0:32\./).click();
  await getButton(page, 'Play').click();
  await capture('workspace-playing');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 900);
  await expect(getButton(page, 'Back to playback')).toBeVisible();
  await capture('workspace-scrolled-away');

  await getButton(page, /^Playback speed/).click();
  await capture('workspace-speed');
});

test('editing', async ({ app, page, capture }) => {
  await openTranscribedLecture({ app, page });
  await getButton(page, /^0:14\./).click();
  await getButton(page, 'Edit transcript').click();
  const input = page.getByLabel('Paragraph at 0:14');
  await input.fill((await input.inputValue()).replace('fragile', 'weak'));
  await capture('workspace-editing');

  await getButton(page, 'Stop editing').click();
  await capture('workspace-unsaved-changes');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await getButton(page, 'More options').click();
  await capture('workspace-menu');
  await getButton(page, 'Transcribe again').click();
  await expect(page.getByText('This will replace your edits in 1 paragraph.')).toBeVisible();
  await capture('workspace-transcribe-again');
});

// These states scroll and measure their text, so they open at the narrow size instead of being resized.
test('playing and editing at 320 points', async ({ app, page, capture }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openTranscribedLecture({ app, page });
  await getButton(page, /^0:14\./).click();
  await getButton(page, 'Play').click();
  await capture('workspace-playing-320');

  await getButton(page, 'Edit transcript').click();
  await capture('workspace-editing-320');
});

test('find and replace', async ({ app, page, capture }) => {
  await openTranscribedLecture({ app, page });
  await getButton(page, 'Find in transcript').click();
  await page.getByRole('searchbox', { name: 'Find in transcript' }).fill('cortex');
  await getButton(page, 'Find and replace').click();
  await page.getByLabel('Replace with').fill('neocortex');
  await capture('workspace-find-and-replace', { narrow: true });
});

test('highlights', async ({ app, page, capture }) => {
  const recordingId = await openTranscribedLecture({ app, page });
  await page.getByRole('tab', { name: 'Highlights' }).click();
  await capture('workspace-highlights-none');

  await app.evaluate(({ services }, id) => services.highlights.generate(id), recordingId);
  await capture('workspace-highlights-list', { narrow: true });

  await app.evaluate(async ({ services }, id) => {
    const [highlight] = await services.highlights.list(id);
    await services.transcripts.saveEdits(id, { [highlight!.paragraphId!]: 'Rewritten.' });
  }, recordingId);
  await expect(page.getByText('Changed').first()).toBeVisible();
  await capture('workspace-highlights-changed');

  await page.getByRole('tab', { name: 'Transcript' }).click();
  await getButton(page, /^0:32\./).click({ delay: 800 });
  await page.getByRole('checkbox', { checked: false }).first().click();
  await capture('workspace-highlight-sentence');
});

test('generating highlights', async ({ app, page, capture }) => {
  await openTranscribedLecture({ app, page });
  await app.evaluate(({ adapters }) => void adapters.languageModel.holdCompletions(0));
  await page.getByRole('tab', { name: 'Highlights' }).click();
  await getButton(page, 'Generate highlights').click();
  await capture('workspace-highlights-generating');
});

test('the knowledge base and export', async ({ app, page, capture }) => {
  const recordingId = await openTranscribedLecture({ app, page });
  await getButton(page, 'Add to knowledge base').click();
  await capture('workspace-category-picker');

  await page.getByRole('radio', { name: 'General' }).click();
  await expect(getButton(page, 'In knowledge base')).toBeVisible();

  await capture('workspace-added');

  await app.evaluate(async ({ services }, id) => {
    const [paragraph] = await services.transcripts.listParagraphs(id);
    await services.transcripts.saveEdits(id, {
      [paragraph!.id]: paragraph!.text.replace('everyone', 'class'),
    });
  }, recordingId);
  await expect(getButton(page, 'Update knowledge base')).toBeVisible();
  await capture('workspace-out-of-date');

  await getButton(page, 'Share').click();
  await capture('workspace-export');
});
