import { installModels } from '../../dev/samples/installModels';
import { simulateCrashes } from '../../test/support/crashes';
import { createTestServices } from '../../test/support/createTestServices';
import { createWavFile, importRecording } from '../../test/support/recordings';
import { addSource } from '../../test/support/search';
import { createImageFile } from '../../test/support/sources';
import { createLectureFile, readTranscript } from '../../test/support/transcription';
import { RepeatedCrashError } from './runtime/crashGuard';

/** Calls `queueJob` in the background, where no job starts. It returns the job's `id` and its crash guard key. */
async function launchAfterCrashes(queueJob) {
  const previousApp = await createTestServices();
  await installModels(previousApp, ['imageText']);
  const { adapters } = previousApp;
  adapters.appLifecycle.setState('background');
  const { id, jobKey } = await queueJob(previousApp);
  await previousApp.close();
  simulateCrashes(adapters, jobKey);
  adapters.appLifecycle.setState('active');
  const app = await previousApp.relaunch();
  await app.waitUntilIdle();
  expect(adapters.errorReporter.takeErrors()).toEqual([expect.any(RepeatedCrashError)]);
  return { ...app, id };
}

describe('a transcription that crashed repeatedly', () => {
  async function queueTranscription(app) {
    const id = await importRecording(app, await createLectureFile());
    await app.services.transcription.enqueue(id);
    return { id, jobKey: 'transcription' };
  }

  test('fails', async () => {
    const app = await launchAfterCrashes(queueTranscription);

    expect(await app.services.transcription.getJob(app.id)).toMatchObject({
      failureCode: 'crashed_repeatedly',
    });
  });

  test('runs when the user retries', async () => {
    const app = await launchAfterCrashes(queueTranscription);

    await app.services.transcription.enqueue(app.id);
    await app.waitUntilIdle();

    expect(await readTranscript(app, app.id)).toMatchObject({ status: 'done' });
  });
});

describe('an embedding that crashed repeatedly', () => {
  async function queueEmbedding(app) {
    await addSource(app, { id: 'note', body: 'Zebras graze.' });
    return { id: 'note', jobKey: 'embedding' };
  }

  test('fails', async () => {
    const { context, services } = await launchAfterCrashes(queueEmbedding);

    expect(context.store.get(services.search.hasEmbeddingFailedAtom)).toBe(true);
  });

  test('runs when the user retries', async () => {
    const app = await launchAfterCrashes(queueEmbedding);

    app.services.search.retryEmbedding();
    await app.waitUntilIdle();

    expect(app.adapters.embedder.takeEmbeddedTexts()).toEqual(['Zebras graze.']);
  });
});

describe('an image text recognition that crashed repeatedly', () => {
  async function queueImage(app) {
    const [id] = await app.services.knowledge.importFiles([await createImageFile()]);
    return { id, jobKey: 'imageText' };
  }

  test('fails', async () => {
    const app = await launchAfterCrashes(queueImage);

    expect(await app.services.knowledge.getSource(app.id)).toMatchObject({
      textStatus: 'recognition_failed',
    });
  });

  test('runs when the user retries', async () => {
    const app = await launchAfterCrashes(queueImage);
    app.adapters.languageModel.enqueueCompletion('Counterbalance the groups');

    await app.services.knowledge.retryImageText(app.id);
    await app.waitUntilIdle();

    expect(await app.services.knowledge.getSource(app.id)).toMatchObject({ textStatus: 'recognized' });
  });
});

describe('an audio preparation that crashed repeatedly', () => {
  async function queuePreparation(app) {
    const id = await importRecording(app, await createWavFile());
    return { id, jobKey: `preparation.${id}` };
  }

  test('stays failed when the app returns to the foreground', async () => {
    const { adapters, context, services, id, waitUntilIdle } = await launchAfterCrashes(queuePreparation);

    adapters.appLifecycle.setState('active');
    await waitUntilIdle();
    adapters.errorReporter.takeErrors();

    expect(context.store.get(services.recordings.preparationFailuresAtom)).toEqual({
      [id]: 'preparation_failed',
    });
  });

  test('runs when the user retries', async () => {
    const app = await launchAfterCrashes(queuePreparation);

    app.services.recordings.retryPreparation();
    await app.waitUntilIdle();

    expect(await app.services.recordings.getRecording(app.id)).toMatchObject({ audioStatus: 'ready' });
  });
});
