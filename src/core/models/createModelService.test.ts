import { FAULT_OFFSET_BYTES } from '../../../dev/fakes/modelSource';
import { installModels } from '../../../dev/samples/installModels';
import { createTestAdapters, createTestServices } from '../../../test/support/createTestServices';
import { getModelSet, waitUntil } from '../../../test/support/models';
import { STALL_TIMEOUT_MS } from './downloadModelFile';

const VAD_SIZE_BYTES = 885;
const SPEECH_SIZE_BYTES = 190_985;

async function startStalledDownload() {
  const session = await createTestServices({ hasModels: false });
  session.adapters.modelSource.setFault('stall');
  await session.services.models.downloadSets(['speech']);
  await waitUntil(session.adapters.modelSource.isStalling);
  session.adapters.modelSource.setFault('none');
  return session;
}

async function createSmallPhone() {
  const adapters = createTestAdapters();
  adapters.deviceInfo.totalMemoryBytes = 3_700_000_000;
  return createTestServices({ adapters });
}

test('starts with every set absent', async () => {
  const { context, services } = await createTestServices({ hasModels: false });

  const statuses = context.store.get(services.models.setsAtom).map(({ status }) => status);

  expect(statuses).toEqual(['absent', 'absent', 'absent']);
});

test('keeps downloaded sets ready after a relaunch', async () => {
  const session = await createTestServices();

  const { context, services } = await session.relaunch();

  expect(context.store.get(services.models.readySetsAtom)).toEqual(['speech', 'language']);
});

test('downloads the small models on a 4 GB phone', async () => {
  const { adapters } = await createSmallPhone();

  expect(adapters.modelSource.requests.map(({ url }) => url)).toEqual([
    'ggml-silero-v6.2.0.bin',
    'ggml-base-q5_1.bin',
    'Qwen3-0.6B-Q8_0.gguf',
    'Qwen3-Embedding-0.6B-Q8_0.gguf',
  ]);
});

test('does not offer text in images on a 4 GB phone', async () => {
  const { services } = await createSmallPhone();

  expect(services.models.isSetSupported('imageText')).toBe(false);
});

test('downloads the language set with the image set, which needs it', async () => {
  const session = await createTestServices({ hasModels: false });

  await installModels(session, ['imageText']);

  expect(session.services.models.isSetReady('language')).toBe(true);
});

test('cannot use the image set after the language set is deleted', async () => {
  const session = await createTestServices();
  await installModels(session, ['imageText']);

  await session.services.models.deleteSet('language');

  expect(session.services.models.isSetReady('imageText')).toBe(false);
});

describe('pausing', () => {
  test('keeps the received bytes across a relaunch', async () => {
    const session = await startStalledDownload();

    await session.services.models.pauseSet('speech');

    expect(getModelSet(await session.relaunch(), 'speech')).toMatchObject({
      status: 'paused',
      storedBytes: VAD_SIZE_BYTES + FAULT_OFFSET_BYTES,
    });
  });

  test('resumes from the last received byte', async () => {
    const session = await startStalledDownload();
    await session.services.models.pauseSet('speech');

    await installModels(session, ['speech']);

    expect(session.adapters.modelSource.requests.at(-1).offsetBytes).toBe(FAULT_OFFSET_BYTES);
  });

  test('lets the screen turn off', async () => {
    const { adapters, services } = await startStalledDownload();
    const tagsWhileDownloading = [...adapters.keepAwake.activeTags];

    await services.models.pauseSet('speech');

    expect([tagsWhileDownloading, [...adapters.keepAwake.activeTags]]).toEqual([['model-download'], []]);
  });
});

describe('network', () => {
  test('waits while offline', async () => {
    const session = await startStalledDownload();

    session.adapters.networkMonitor.setStatus('offline');
    await session.waitUntilIdle();

    expect(getModelSet(session, 'speech').phase).toBe('offline');
  });

  test('continues when the connection returns', async () => {
    const session = await startStalledDownload();
    session.adapters.networkMonitor.setStatus('offline');
    await session.waitUntilIdle();

    session.adapters.networkMonitor.setStatus('wifi');
    await session.waitUntilIdle();

    expect(getModelSet(session, 'speech').status).toBe('ready');
  });

  test('stops when Wi-Fi gives way to mobile data', async () => {
    const session = await startStalledDownload();

    session.adapters.networkMonitor.setStatus('cellular');
    await session.waitUntilIdle();

    expect(getModelSet(session, 'speech').phase).toBe('waitingForWifi');
  });

  test.each([
    { allowsCellular: false, expectedRequestCount: 0 },
    { allowsCellular: true, expectedRequestCount: 2 },
  ])(
    'makes $expectedRequestCount requests on mobile data when allowsCellular is $allowsCellular',
    async ({ allowsCellular, expectedRequestCount }) => {
      const { adapters, services, waitUntilIdle } = await createTestServices({ hasModels: false });
      adapters.networkMonitor.setStatus('cellular');

      await services.models.downloadSets(['speech'], { allowsCellular });
      await waitUntilIdle();

      expect(adapters.modelSource.requests).toHaveLength(expectedRequestCount);
    },
  );

  test('reports a stall when no byte arrives within the timeout', async () => {
    const session = await startStalledDownload();

    session.adapters.clock.advance(STALL_TIMEOUT_MS);
    await session.waitUntilIdle();

    expect(getModelSet(session, 'speech')).toMatchObject({ status: 'downloading', phase: 'stalled' });
  });

  test('reports a stall when requests keep failing', async () => {
    const session = await createTestServices({ hasModels: false });
    session.adapters.modelSource.setFault('drop');

    await session.services.models.downloadSets(['speech']);
    await session.waitUntilIdle();

    expect(getModelSet(session, 'speech').phase).toBe('stalled');
  });

  test('retries a stalled download when the app becomes active', async () => {
    const session = await startStalledDownload();
    session.adapters.appLifecycle.setState('background');
    session.adapters.clock.advance(STALL_TIMEOUT_MS);
    await session.waitUntilIdle();

    session.adapters.appLifecycle.setState('active');
    await session.waitUntilIdle();

    expect(getModelSet(session, 'speech').status).toBe('ready');
  });
});

describe('checksum', () => {
  async function downloadCorruptSet() {
    const session = await createTestServices({ hasModels: false });
    session.adapters.modelSource.setFault('corrupt');
    await session.services.models.downloadSets(['speech']);
    await session.waitUntilIdle();
    session.adapters.modelSource.setFault('none');
    return session;
  }

  test('marks a set with a wrong checksum as corrupt and discards its bytes', async () => {
    const session = await downloadCorruptSet();

    expect(getModelSet(session, 'speech')).toMatchObject({ status: 'corrupt', storedBytes: 0 });
  });

  test('downloads a corrupt set again', async () => {
    const session = await downloadCorruptSet();

    await installModels(session, ['speech']);

    expect(getModelSet(session, 'speech').status).toBe('ready');
  });
});

describe('storage', () => {
  test.each([
    { freeBytes: 500_000_000 + SPEECH_SIZE_BYTES, expected: { ok: true } },
    { freeBytes: 499_999_999 + SPEECH_SIZE_BYTES, expected: { code: 'insufficient_storage' } },
  ])('answers $expected with $freeBytes bytes free', async ({ freeBytes, expected }) => {
    const { adapters, services } = await createTestServices({ hasModels: false });
    adapters.fileStore.setFreeBytes(freeBytes);

    expect(await services.models.downloadSets(['speech'])).toMatchObject(expected);
  });

  test('stops when storage fills during the download', async () => {
    const session = await startStalledDownload();
    session.adapters.fileStore.setFreeBytes(500_000_000);

    const relaunchedSession = await session.relaunch();
    await relaunchedSession.waitUntilIdle();

    expect(getModelSet(relaunchedSession, 'speech').phase).toBe('storageFull');
  });

  test('leaves no file when a set is deleted during its download', async () => {
    const { adapters, services, waitUntilIdle } = await startStalledDownload();

    await services.models.deleteSet('speech');
    await waitUntilIdle();

    expect(await adapters.fileStore.listFiles('models')).toEqual([]);
  });

  test('removes an orphaned file at start-up', async () => {
    const session = await createTestServices({ hasModels: false });
    await session.adapters.fileStore.writeBytes('models/previous-version.bin', 0, new Uint8Array(8));

    await session.relaunch();

    expect(await session.adapters.fileStore.listFiles('models')).toEqual([]);
  });

  test('does not treat a set as ready after its file has disappeared', async () => {
    const session = await createTestServices();
    await session.adapters.fileStore.delete(session.services.models.getModelPath('whisper-small'));

    const { services } = await session.relaunch();

    expect(services.models.isSetReady('speech')).toBe(false);
  });
});
