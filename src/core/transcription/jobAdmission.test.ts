import { createTestServices } from '../../../test/support/createTestServices';
import { createWavFile, importRecording } from '../../../test/support/recordings';
import { readTranscript } from '../../../test/support/transcription';

/** Imports a short file and sets the fields that admission reads. */
async function createRecording(fields, { hasModels = true } = {}) {
  const session = await createTestServices({ hasModels });
  const { adapters, context, services } = session;
  const recordingId = await importRecording(session, await createWavFile());
  await context.db.updateTable('recordings').set(fields).execute();
  return {
    adapters,
    services,
    enqueue: (options) => services.transcription.enqueue(recordingId, options),
    async updateRecording(nextFields) {
      await context.db.updateTable('recordings').set(nextFields).execute();
      context.changes.emit({ topic: 'recordings', id: recordingId });
    },
    async buyPro() {
      adapters.purchaseGateway.grantPermanent();
      await services.billing.restorePurchases();
    },
    async getStatusWhenIdle() {
      await session.waitUntilIdle();
      return (await readTranscript(session, recordingId)).status;
    },
  };
}

test.each([
  [600_000, 'done'],
  [600_001, 'too_long'],
])("gives a free user's recording of %i ms the status %s", async (durationMs, expectedStatus) => {
  const { enqueue, getStatusWhenIdle } = await createRecording({ durationMs });

  await enqueue();

  expect(await getStatusWhenIdle()).toBe(expectedStatus);
});

test.each([
  [600_001, 'too_long'],
  [600_000, 'model_missing'],
])('without a model, refuses %i ms with %s', async (durationMs, code) => {
  const { enqueue } = await createRecording({ durationMs }, { hasModels: false });

  expect(await enqueue()).toEqual({ ok: false, code });
});

test('refuses too many names and terms', async () => {
  const { enqueue } = await createRecording({ durationMs: 2000 });

  expect(await enqueue({ vocabulary: 'x'.repeat(201) })).toEqual({ ok: false, code: 'vocabulary_too_long' });
});

test('queues a too_long recording once Pro is active', async () => {
  const { enqueue, buyPro, getStatusWhenIdle } = await createRecording({ durationMs: 660_000 });
  await enqueue();
  await buyPro();

  await enqueue();

  expect(await getStatusWhenIdle()).toBe('done');
});

test('keeps the transcript of a long recording that a free user cannot transcribe again', async () => {
  const { enqueue, getStatusWhenIdle } = await createRecording({
    durationMs: 660_000,
    transcriptStatus: 'done',
  });

  await enqueue();

  expect(await getStatusWhenIdle()).toBe('done');
});

test('finishes an admitted job after Pro has ended', async () => {
  const { adapters, services, enqueue, buyPro, getStatusWhenIdle } = await createRecording({
    durationMs: 660_000,
  });
  await buyPro();
  adapters.appLifecycle.setState('background');
  await enqueue();
  adapters.purchaseGateway.refundPurchases();
  await services.billing.restorePurchases();

  adapters.appLifecycle.setState('active');

  expect(await getStatusWhenIdle()).toBe('done');
});

describe('while the audio is being prepared', () => {
  test('the job waits', async () => {
    const { enqueue, getStatusWhenIdle } = await createRecording({ audioStatus: 'preparing' });

    await enqueue();

    expect(await getStatusWhenIdle()).toBe('queued');
  });

  test.each([
    [2000, 'done'],
    [600_001, 'too_long'],
  ])('a decoded duration of %i ms then gives %s', async (durationMs, expectedStatus) => {
    const { enqueue, updateRecording, getStatusWhenIdle } = await createRecording({
      audioStatus: 'preparing',
    });
    await enqueue();

    await updateRecording({ audioStatus: 'ready', durationMs });

    expect(await getStatusWhenIdle()).toBe(expectedStatus);
  });
});
