import { writeFileSync } from 'node:fs';

import script from '../../../dev/samples/lecture/script.json';
import { createTestServices } from '../../../test/support/createTestServices';
import { createWavFile, importRecording } from '../../../test/support/recordings';
import { createLectureFile, readTranscript } from '../../../test/support/transcription';

const LECTURE_TEXT = script.sentences.map(({ text }) => text).join(' ');
const FIRST_WORDS = expect.stringMatching(/^Good morning/);

async function importLecture() {
  const session = await createTestServices();
  const recordingId = await importRecording(session, await createLectureFile());
  const { transcription } = session.services;
  const readWhenIdle = async () => {
    await session.waitUntilIdle();
    return readTranscript(session, recordingId);
  };
  return { ...session, session, recordingId, transcription, readWhenIdle };
}

/** Resolves while the engine works on the window after `windowCount` finished ones. */
async function startLecture(windowCount = 1) {
  const lecture = await importLecture();
  const release = lecture.adapters.speechRecognizer.holdRecognitions(windowCount);
  await lecture.transcription.enqueue(lecture.recordingId);
  await release.held;
  return { ...lecture, release };
}

async function failLecture() {
  const lecture = await importLecture();
  lecture.adapters.speechRecognizer.failNextRecognition(1);
  await lecture.transcription.enqueue(lecture.recordingId);
  await lecture.waitUntilIdle();
  return { ...lecture, reportedErrors: lecture.adapters.errorReporter.takeErrors() };
}

describe('a running job', () => {
  test('shows its text as it is made', async () => {
    const { session, recordingId } = await startLecture();

    expect(await readTranscript(session, recordingId)).toMatchObject({
      status: 'running',
      text: FIRST_WORDS,
    });
  });

  test('reports its progress', async () => {
    const { context, transcription, recordingId } = await startLecture(2);

    expect(context.store.get(transcription.progressAtom)).toMatchObject({
      recordingId,
      fraction: expect.closeTo(0.55, 0.7),
    });
  });

  test('keeps the screen awake', async () => {
    const { adapters } = await startLecture();

    expect([...adapters.keepAwake.activeTags]).toEqual(['transcription']);
  });

  test('lets the screen sleep when it ends', async () => {
    const { adapters, release, waitUntilIdle } = await startLecture();

    release();
    await waitUntilIdle();

    expect([...adapters.keepAwake.activeTags]).toEqual([]);
  });

  test('ignores a second request', async () => {
    const { transcription, recordingId, release, readWhenIdle } = await startLecture();

    await transcription.enqueue(recordingId, { language: 'de' });
    release();

    expect(await readWhenIdle()).toMatchObject({ language: 'en', text: LECTURE_TEXT });
  });

  test('is cancelled back to no transcript', async () => {
    const { transcription, recordingId, readWhenIdle } = await startLecture();

    await transcription.cancel(recordingId);

    expect(await readWhenIdle()).toMatchObject({ status: 'none', paragraphs: [] });
  });

  test('can be cancelled and started again at once', async () => {
    const { transcription, recordingId, release, readWhenIdle } = await startLecture();

    release();
    await Promise.all([transcription.cancel(recordingId), transcription.enqueue(recordingId)]);

    expect(await readWhenIdle()).toMatchObject({ status: 'done', text: LECTURE_TEXT });
  });

  test('returns to the queue when the app leaves the foreground', async () => {
    const { adapters, readWhenIdle } = await startLecture();

    adapters.appLifecycle.setState('background');

    expect(await readWhenIdle()).toMatchObject({ status: 'queued', text: FIRST_WORDS });
  });

  test('resumes when the app returns', async () => {
    const { adapters, release, readWhenIdle } = await startLecture();

    adapters.appLifecycle.setState('background');
    adapters.appLifecycle.setState('active');
    release();

    expect(await readWhenIdle()).toMatchObject({ status: 'done', text: LECTURE_TEXT });
  });

  test.each([0, 1, 2, 3])(
    'resumes with no gap or duplicate after a kill behind window %i',
    async (windowCount) => {
      const { session, adapters, context, recordingId, release } = await startLecture(windowCount);
      await context.tasks.shutDown();
      // A killed process has no time to return its job to the queue.
      await context.db.updateTable('recordings').set({ transcriptStatus: 'running' }).execute();
      await session.close();
      release();

      const nextSession = await createTestServices({ adapters, hasModels: false });
      await nextSession.waitUntilIdle();

      expect(await readTranscript(nextSession, recordingId)).toMatchObject({
        status: 'done',
        text: LECTURE_TEXT,
      });
    },
  );

  test('stops when its recording is deleted', async () => {
    const { services, context, transcription, recordingId, waitUntilIdle } = await startLecture();

    await services.recordings.deleteRecording(recordingId, { deleteSource: false });
    await waitUntilIdle();

    expect(context.store.get(transcription.progressAtom)).toBeNull();
  });

  test('fails with model_missing when the model is deleted', async () => {
    const { services, transcription, recordingId, release, waitUntilIdle } = await startLecture();

    const deletion = services.models.deleteSet('speech');
    release();
    await deletion;
    await waitUntilIdle();

    expect(await transcription.getJob(recordingId)).toMatchObject({ failureCode: 'model_missing' });
  });
});

describe('a job whose window fails', () => {
  test('keeps its finished paragraphs', async () => {
    const { readWhenIdle } = await failLecture();

    expect(await readWhenIdle()).toMatchObject({ status: 'failed', text: FIRST_WORDS });
  });

  test('reports the error', async () => {
    const { reportedErrors } = await failLecture();

    expect(reportedErrors).toEqual([new Error('Injected recognition failure')]);
  });

  test('continues from that window on retry', async () => {
    const { session, transcription, recordingId, readWhenIdle } = await failLecture();
    const [{ id }] = (await readTranscript(session, recordingId)).paragraphs;

    await transcription.enqueue(recordingId);

    const { text, paragraphs } = await readWhenIdle();
    expect([paragraphs[0].id, text]).toEqual([id, LECTURE_TEXT]);
  });

  test('starts again with other options', async () => {
    const { transcription, recordingId, readWhenIdle } = await failLecture();

    await transcription.enqueue(recordingId, { language: 'de' });

    expect(await readWhenIdle()).toMatchObject({ language: 'de', text: LECTURE_TEXT });
  });

  test('is failed again after its retry is cancelled', async () => {
    const { adapters, transcription, recordingId, readWhenIdle } = await failLecture();
    adapters.speechRecognizer.holdRecognitions();
    await transcription.enqueue(recordingId);

    await transcription.cancel(recordingId);

    expect(await readWhenIdle()).toMatchObject({ status: 'failed', text: FIRST_WORDS });
  });
});

test('runs the next job after one fails', async () => {
  const { session, adapters, transcription, recordingId, readWhenIdle } = await importLecture();
  const otherRecordingId = await importRecording(session, await createWavFile());
  adapters.speechRecognizer.failNextRecognition();

  await transcription.enqueue(otherRecordingId);
  adapters.clock.advance(1);
  await transcription.enqueue(recordingId);

  expect([(await readWhenIdle()).status, adapters.errorReporter.takeErrors().length]).toEqual(['done', 1]);
});

test('fails with audio_unreadable when the file is damaged', async () => {
  const { adapters, services, transcription, recordingId, waitUntilIdle } = await importLecture();
  const { filePath } = await services.recordings.getRecording(recordingId);
  writeFileSync(adapters.fileStore.resolvePath(filePath), 'not audio');

  await transcription.enqueue(recordingId);
  await waitUntilIdle();

  expect(await transcription.getJob(recordingId)).toMatchObject({ failureCode: 'audio_unreadable' });
});
