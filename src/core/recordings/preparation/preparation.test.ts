import { createTestServices } from '../../../../test/support/createTestServices';
import { createAdtsFile, getVideoFile, listAudioFiles } from '../../../../test/support/recordingFiles';
import { createWavFile, importRecording } from '../../../../test/support/recordings';
import { AudioDecodeError } from '../../../ports/AudioDecoder';
import { inspectContainer } from '../audio/inspectContainer';

/** Imports `file` while the app is in the background, where preparation does not start. */
async function createAppWithUnprepared(file) {
  const app = await createTestServices({ hasModels: false });
  app.adapters.appLifecycle.setState('background');
  const id = await importRecording(app, file);
  async function prepare() {
    app.adapters.appLifecycle.setState('active');
    await app.waitUntilIdle();
    return app.services.recordings.getRecording(id);
  }
  return { ...app, id, prepare };
}

/** Makes the decoder find only the last second of every m4a file that preparation writes. */
function shortenRemuxedFiles({ adapters: { audioDecoder }, id }) {
  const decode = audioDecoder.decode;
  audioDecoder.decode = (path, options) =>
    decode(path, path.endsWith('.m4a') && !path.includes(id) ? { ...options, startMs: 1_000 } : options);
}

describe.each([
  ['an ADTS stream', () => createAdtsFile(2_000), 'm4a'],
  ['a video with AAC', () => getVideoFile('aac-audio.mp4'), 'm4a'],
  ['a video with another codec', () => getVideoFile('pcm-audio.mov'), 'wav'],
])('the replacement of %s', (_name, createFile, extension) => {
  test(`is an audio-only ${extension} file`, async () => {
    const app = await createAppWithUnprepared(await createFile());

    const { filePath } = await app.prepare();

    const container = await inspectContainer(app.adapters.fileStore, filePath, new AbortController().signal);
    expect(container).toMatchObject({ extension, hasAudio: true, hasVideo: false });
  });

  test('has the duration of the original', async () => {
    const app = await createAppWithUnprepared(await createFile());

    expect((await app.prepare()).durationMs).toBeCloseTo(2_000, -2);
  });

  test('is the only file left', async () => {
    const app = await createAppWithUnprepared(await createFile());

    const { filePath } = await app.prepare();

    expect(await listAudioFiles(app)).toEqual([filePath]);
  });
});

test('keeps the original when the replacement is shorter', async () => {
  const app = await createAppWithUnprepared(await createAdtsFile(2_000));
  shortenRemuxedFiles(app);

  const recording = await app.prepare();

  expect(recording.audioStatus).toBe('ready');
  expect(await listAudioFiles(app)).toEqual([`library/recordings/${app.id}.aac`]);
  expect(String(app.adapters.errorReporter.takeErrors())).toContain('differs');
});

test("decodes a video's audio to WAV when the copied track is shorter", async () => {
  const app = await createAppWithUnprepared(await getVideoFile('aac-audio.mp4'));
  shortenRemuxedFiles(app);

  await app.prepare();

  expect(await listAudioFiles(app)).toEqual([expect.stringMatching(/\.wav$/)]);
  expect(app.adapters.errorReporter.takeErrors()).toHaveLength(1);
});

test('keeps the original when the disk is full', async () => {
  const app = await createAppWithUnprepared(await createAdtsFile(2_000));
  jest.spyOn(app.adapters.fileStore, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  const { filePath } = await app.prepare();

  expect(await listAudioFiles(app)).toEqual([filePath]);
});

test('fails with insufficient_storage when the disk is full', async () => {
  const app = await createAppWithUnprepared(await createAdtsFile(2_000));
  jest.spyOn(app.adapters.fileStore, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  await app.prepare();

  expect(app.context.store.get(app.services.recordings.preparationFailuresAtom)).toEqual({
    [app.id]: 'insufficient_storage',
  });
});

test('prepares a failed recording on retry', async () => {
  const app = await createAppWithUnprepared(await createAdtsFile(2_000));
  jest.spyOn(app.adapters.fileStore, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await app.prepare();

  app.services.recordings.retryPreparation();
  await app.waitUntilIdle();

  expect(await app.services.recordings.getRecording(app.id)).toMatchObject({ audioStatus: 'ready' });
});

test('remuxes on retry after the decoder failed while verifying the replacement', async () => {
  const app = await createAppWithUnprepared(await createAdtsFile(2_000));
  const { decode } = app.adapters.audioDecoder;
  jest
    .spyOn(app.adapters.audioDecoder, 'decode')
    .mockImplementationOnce(decode)
    .mockRejectedValueOnce(new Error('The media services were reset'));
  await app.prepare();
  app.adapters.errorReporter.takeErrors();

  app.services.recordings.retryPreparation();
  await app.waitUntilIdle();

  expect(await listAudioFiles(app)).toEqual([expect.stringMatching(/\.m4a$/)]);
});

test('resumes after a relaunch', async () => {
  const app = await createAppWithUnprepared(await createAdtsFile(2_000));
  await app.close();
  app.adapters.appLifecycle.setState('active');

  const { services, waitUntilIdle } = await app.relaunch();
  await waitUntilIdle();

  expect(await services.recordings.getRecording(app.id)).toMatchObject({ audioStatus: 'ready' });
});

test('does not take a decoder error in the background for damage', async () => {
  const app = await createAppWithUnprepared(await createWavFile());
  jest.spyOn(app.adapters.audioDecoder, 'decode').mockImplementationOnce(async () => {
    app.adapters.appLifecycle.setState('background');
    throw new AudioDecodeError('unsupported', 'Operation Interrupted');
  });

  expect(await app.prepare()).toMatchObject({ audioStatus: 'preparing' });
});

test('keeps a file that is damaged after its start', async () => {
  const app = await createAppWithUnprepared(await createWavFile());
  jest
    .spyOn(app.adapters.audioDecoder, 'decode')
    .mockRejectedValue(new AudioDecodeError('unsupported', 'Bad frame'));

  expect(await app.prepare()).toMatchObject({ audioStatus: 'ready', durationMs: 2_000 });
});

test('leaves no file when the recording is deleted during its remux', async () => {
  const app = await createAppWithUnprepared(await createAdtsFile(2_000));
  const { writeBytes } = app.adapters.fileStore;
  jest.spyOn(app.adapters.fileStore, 'writeBytes').mockImplementationOnce(async (...values) => {
    await app.services.recordings.deleteRecording(app.id, { deleteSource: false });
    await writeBytes(...values);
  });

  await app.prepare();

  expect(await listAudioFiles(app)).toEqual([]);
});

test('keeps the screen awake only while it works', async () => {
  const app = await createAppWithUnprepared(await createWavFile());
  const { audioDecoder, keepAwake } = app.adapters;
  const activeTagCounts = [];
  jest
    .spyOn(audioDecoder, 'decode')
    .mockImplementation(async () => void activeTagCounts.push(keepAwake.activeTags.size));

  await app.prepare();

  expect([...activeTagCounts, keepAwake.activeTags.size]).toEqual([1, 0]);
});

test('stores a waveform scaled to its loudest level', async () => {
  const app = await createAppWithUnprepared(await createWavFile());

  await app.prepare();

  expect(Math.max(...(await app.services.recordings.getWaveform(app.id)))).toBe(1);
});
