import path from 'node:path';

import { expect, test } from './support/fixtures';

const NO_AUDIO_VIDEO = path.join(__dirname, '../fixtures/video/no-audio.mp4');

async function openRecordings({ app, page }, options = {}) {
  await app.open(options);
  await page.getByRole('tab', { name: 'Recordings' }).click();
}

async function startRecording({ app, page }, options = {}) {
  await openRecordings({ app, page }, options);
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await expect(page.getByRole('timer')).toHaveText('0:01');
}

/** Adds a recording for each transcript status to the sample library. */
function addRecordingsInEveryStatus(app) {
  return app.evaluate(async ({ adapters, context, services }) => {
    const hourMs = 3_600_000;
    const lecture = await context.db.selectFrom('recordings').selectAll().executeTakeFirstOrThrow();
    const rows = [
      ['Supervisor meeting', 'running', 'recorded', 1_450_000, -0.1],
      ['Voice message', 'none', 'shared', 108_000, 15.6],
      ['Guest seminar', 'too_long', 'imported_video', 5_500_000, 19.7],
      [
        'Interview with participant 12 about sleep habits during exam weeks',
        'queued',
        'imported_audio',
        512_000,
        70,
      ],
      ['Lab stand-up', 'failed', 'recorded', 431_000, 71],
      ['Room tone', 'done', 'recorded', 32_000, 400],
    ].map(([title, transcriptStatus, origin, durationMs, ageHours]) => ({
      id: adapters.idGenerator.createId(),
      filePath: lecture.filePath,
      audioStatus: 'ready',
      createdAt: Math.round(adapters.clock.now() - ageHours * hourMs),
      ...{ title, transcriptStatus, origin, durationMs },
    }));
    await context.db.insertInto('recordings').values(rows).execute();
    context.store.set(services.transcription.progressAtom, {
      recordingId: rows[0].id,
      fraction: 0.62,
      remainingMs: 120_000,
    });
    context.changes.emit({ topic: 'recordings' });
  });
}

test.describe('the Recordings tab', () => {
  test('empty', async ({ app, page, capture }) => {
    await openRecordings({ app, page });
    await expect(page.getByText('Record your first lecture or meeting')).toBeVisible();
    await capture('recordings-empty');
    await page.getByRole('button', { name: 'Import video' }).click();
    await capture('recordings-video-source');
  });

  test('each transcript status', async ({ app, page, capture }) => {
    await openRecordings({ app, page }, { start: 'samples' });
    await addRecordingsInEveryStatus(app);
    await expect(page.getByText('Transcribing · 62%')).toBeVisible();
    await capture('recordings-list', { narrow: true });
    await page.getByText('Voice message').hover();
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('No speech found')).toBeInViewport();
    await capture('recordings-statuses');
  });

  test('search', async ({ app, page, capture }) => {
    await openRecordings({ app, page }, { start: 'samples' });
    await page.getByPlaceholder('Search what was said').fill('sleep');
    await expect(page.getByText('1 recording')).toBeVisible();
    await capture('recordings-search-results');
    await page.getByPlaceholder('Search what was said').fill('volcano');
    await expect(page.getByText('No matches')).toBeVisible();
    await capture('recordings-search-no-results');
  });

  test('importing', async ({ app, page, capture }) => {
    await openRecordings({ app, page }, { start: 'samples' });
    await app.evaluate(({ adapters, services, describeFile }) => {
      adapters.fileStore.copyExternalFile = () => new Promise(() => {});
      adapters.fileStore.getSizeBytes = async () => 44;
      const files = ['Lecture 8.m4a', 'Lecture 9.m4a'].map((name) =>
        describeFile(new File([new Uint8Array(100)], name)),
      );
      void services.recordings.importFiles(files, 'imported_audio');
    });
    await expect(page.getByText('Copying · 44%')).toBeVisible();
    await capture('recordings-importing');
  });

  test('refused files', async ({ app, page, capture }) => {
    await openRecordings({ app, page }, { start: 'samples' });
    await app.evaluate(({ services, describeFile }) =>
      services.recordings.importFiles([describeFile(new File(['not audio'], 'Interview.wma'))], 'shared'),
    );
    await expect(page.getByText("Can't open this file.").first()).toBeVisible();
    await capture('recordings-unsupported-file');
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Import video' }).click();
    await page.getByRole('button', { name: 'Files' }).click();
    await (await chooser).setFiles(NO_AUDIO_VIDEO);
    await expect(page.getByText('This video has no sound.').first()).toBeVisible();
    await capture('recordings-video-without-audio');
  });

  test('recovered recording', async ({ app, page, capture }) => {
    await startRecording({ app, page });
    await expect(page.getByRole('timer')).toHaveText('0:03');
    await app.relaunch();
    await page.getByRole('tab', { name: 'Recordings' }).click();
    await expect(page.getByText('Not transcribed')).toBeVisible();
    await capture('recordings-recovered');
  });

  test('menu, rename and delete', async ({ app, page, capture }) => {
    await openRecordings({ app, page }, { start: 'samples' });
    await addRecordingsInEveryStatus(app);
    await page.getByRole('button', { name: /Voice message/ }).click({ delay: 700 });
    await capture('recordings-menu');
    await page.getByRole('button', { name: 'Rename' }).click();
    await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
    await capture('recordings-rename');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('button', { name: /Voice message/ }).click({ delay: 700 });
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Delete recording' })).toBeVisible();
    await capture('recordings-delete');
  });

  test('delete with a source', async ({ app, page, capture }) => {
    await openRecordings({ app, page }, { start: 'samples' });
    await app.evaluate(async ({ services }) => {
      const [{ id, title }] = (await services.recordings.listRecordings()).recordings;
      await services.knowledge.saveRecordingSource({
        recordingId: id,
        title,
        categoryId: 'general',
        body: title,
        anchors: [],
      });
    });
    await page.getByRole('button', { name: /In knowledge base/ }).click({ delay: 700 });
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Delete from both' })).toBeVisible();
    await capture('recordings-delete-with-source');
  });

  test('loading and error', async ({ app, page, capture, problems }) => {
    await app.open();
    await app.evaluate(({ services }) => {
      services.recordings.listRecordings = () =>
        new Promise((_, reject) => (globalThis.failListing = reject));
    });
    await page.getByRole('tab', { name: 'Recordings' }).click();
    await capture('recordings-loading');
    await page.evaluate(() => globalThis.failListing(new Error('disk I/O error')));
    await expect(page.getByText("Couldn't load this")).toBeVisible();
    await capture('recordings-error');
    problems.splice(0);
  });
});

test.describe('the recorder', () => {
  test('microphone denied', async ({ app, page, capture }) => {
    await openRecordings({ app, page }, { controls: { microphone: 'denied' } });
    await page.getByRole('button', { name: 'Record', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    await capture('recorder-microphone-denied');
  });

  test('recording, paused, discard and minimized', async ({ app, page, capture }) => {
    await startRecording({ app, page }, { start: 'samples' });
    await page.getByRole('button', { name: 'Bookmark' }).click();
    await expect(page.getByRole('timer')).toHaveText(/0:0[5-9]/, { timeout: 15_000 });
    await capture('recorder-recording', { narrow: true });
    await page.getByRole('button', { name: 'Pause' }).click();
    await capture('recorder-paused');
    await page.getByRole('button', { name: 'Resume' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();
    await capture('recorder-discard');
    await page.getByRole('button', { name: 'Keep recording' }).click();
    await page.getByRole('button', { name: 'Minimize' }).click();
    await capture('recorder-minimized', { narrow: true });
  });

  test('interrupted and silent', async ({ app, page, capture }) => {
    await startRecording({ app, page });
    await app.evaluate(({ adapters }) => adapters.audioRecorder.interrupt());
    await expect(page.getByText('A call or another app took the microphone')).toBeVisible();
    await capture('recorder-interrupted', { narrow: true });
    await page.getByRole('button', { name: 'Resume' }).click();
    await app.setControls({ microphone: 'muted' });
    await expect(page.getByRole('alert')).toContainText('No sound is coming in', { timeout: 20_000 });
    await capture('recorder-no-sound');
  });

  test('past 10 minutes on the free tier', async ({ app, page, capture }) => {
    await startRecording({ app, page });
    await app.evaluate(({ adapters }) => adapters.audioRecorder.appendSilence(601_000));
    await expect(page.getByText('Past 10 minutes')).toBeVisible();
    await capture('recorder-past-free-limit');
  });

  test('low storage', async ({ app, page, capture }) => {
    await startRecording({ app, page });
    const setFreeBytes = (bytes) =>
      app.evaluate(({ adapters }, freeBytes) => {
        adapters.fileStore.getStorageInfo = async () => ({ freeBytes, totalBytes: 128e9 });
      }, bytes);
    await setFreeBytes(506_000_000);
    await expect(page.getByText(/will stop and be saved/)).toBeVisible({ timeout: 20_000 });
    await capture('recorder-low-storage');
    await setFreeBytes(500_000_000);
    await expect(page.getByRole('button', { name: 'Open recording' })).toBeVisible({ timeout: 20_000 });
    await capture('recorder-stopped-for-storage');
  });
});
