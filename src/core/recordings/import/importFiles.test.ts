import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createTestServices } from '../../../../test/support/createTestServices';
import { getVideoFile, listAudioFiles } from '../../../../test/support/recordingFiles';
import { createWavFile, importRecording } from '../../../../test/support/recordings';
import { createExternalFile } from '../../../../test/support/temporaryFiles';
import { createWavHeader } from '../audio/wavFile';

const createApp = () => createTestServices({ hasModels: false });

/** Makes every copy stop after the file is written. `release` lets them finish. */
function holdCopies({ fileStore }) {
  const copyExternalFile = fileStore.copyExternalFile;
  let release, reportCopied;
  const released = new Promise((resolve) => (release = resolve));
  const copied = new Promise((resolve) => (reportCopied = resolve));
  fileStore.copyExternalFile = async (file, path) => {
    await copyExternalFile(file, path);
    reportCopied();
    await released;
  };
  return { copied, release };
}

test.each([
  [8_000, 1],
  [44_100, 2],
  [48_000, 1],
  [48_000, 2],
])('keeps the duration of audio at %i Hz with %i channels', async (sampleRateHz, channelCount) => {
  const app = await createApp();

  const id = await importRecording(
    app,
    await createWavFile({ durationMs: 3_000, sampleRateHz, channelCount }),
  );

  expect(await app.services.recordings.getRecording(id)).toMatchObject({
    durationMs: 3_000,
    audioStatus: 'ready',
  });
});

test('stores imported audio byte for byte', async () => {
  const app = await createApp();
  const file = await createWavFile();

  const { filePath } = await app.services.recordings.getRecording(await importRecording(app, file));

  expect(readFileSync(app.adapters.fileStore.resolvePath(filePath))).toEqual(
    readFileSync(fileURLToPath(file.uri)),
  );
});

test.each([
  ['Lecture 7.wav', 'Lecture 7'],
  ['../../会議 100%.WAV', '../../会議 100%'],
  ['.wav', '.wav'],
  [`${'a'.repeat(199)}😀.wav`, `${'a'.repeat(199)}…`],
  ['Meeting 12.03.2026', 'Meeting 12.03.2026'],
  ['Interview.3gp', 'Interview'],
])('titles the file %s', async (name, title) => {
  const app = await createApp();

  const id = await importRecording(app, { ...(await createWavFile()), name });

  expect(await app.services.recordings.getRecording(id)).toMatchObject({
    title,
    filePath: `library/recordings/${id}.wav`,
  });
});

test('lists a recording with its duration before it is prepared', async () => {
  const { adapters, services } = await createApp();
  adapters.appLifecycle.setState('background');

  await services.recordings.importFiles([await createWavFile()], 'shared');

  expect((await services.recordings.listRecordings()).recordings).toMatchObject([
    { audioStatus: 'preparing', durationMs: 2_000, origin: 'shared' },
  ]);
});

// At 1 Hz, 36,001 samples last one second more than ten hours.
const createOverlongFile = () =>
  createExternalFile(
    'Long.wav',
    Buffer.concat([createWavHeader(72_002, { sampleRateHz: 1 }), Buffer.alloc(72_002)]),
  );

describe.each([
  ['an empty file', () => createExternalFile('Empty.m4a', ''), 'unsupported_file'],
  [
    'text named as audio',
    () => createExternalFile('Notes.mp3', 'Not audio. '.repeat(500)),
    'unsupported_file',
  ],
  [
    'a header without samples',
    () => createExternalFile('Header.wav', createWavHeader(0)),
    'unsupported_file',
  ],
  ['a video without sound', () => getVideoFile('no-audio.mp4'), 'no_audio_track'],
  ['audio over ten hours', createOverlongFile, 'duration_limit_exceeded'],
])('%s', (_name, createFile, code) => {
  test(`is refused with ${code}`, async () => {
    const { services } = await createApp();

    expect(await services.recordings.importFiles([await createFile()], 'shared')).toEqual([
      { ok: false, code },
    ]);
  });

  test('leaves no row and no file', async () => {
    const app = await createApp();

    await app.services.recordings.importFiles([await createFile()], 'shared');

    expect((await app.services.recordings.listRecordings()).recordings).toEqual([]);
    expect(await listAudioFiles(app)).toEqual([]);
  });
});

test('refuses before copying when the file would cross the storage reserve', async () => {
  const { adapters, services } = await createApp();
  const file = await createWavFile();
  adapters.fileStore.setFreeBytes(500_000_000 + file.sizeBytes - 1);
  const copy = jest.spyOn(adapters.fileStore, 'copyExternalFile');

  expect(await services.recordings.importFiles([file], 'shared')).toEqual([
    { ok: false, code: 'insufficient_storage' },
  ]);
  expect(copy).not.toHaveBeenCalled();
});

test('refuses a video whose converted audio would cross the storage reserve', async () => {
  const { adapters, services } = await createApp();
  const file = await getVideoFile('pcm-audio.mov');
  adapters.fileStore.setFreeBytes(500_000_000 + file.sizeBytes);

  expect(await services.recordings.importFiles([file], 'imported_video')).toEqual([
    { ok: false, code: 'insufficient_storage' },
  ]);
});

test('reports a disk that fills during the copy as insufficient storage', async () => {
  const { adapters, services } = await createApp();
  jest.spyOn(adapters.fileStore, 'copyExternalFile').mockRejectedValue(new Error('ENOSPC'));

  const results = await services.recordings.importFiles([await createWavFile()], 'shared');

  expect(results).toEqual([{ ok: false, code: 'insufficient_storage' }]);
});

test('imports the files after a refused one', async () => {
  const { services } = await createApp();
  const files = [await createExternalFile('Empty.m4a', ''), await createWavFile()];

  expect(await services.recordings.importFiles(files, 'imported_audio')).toMatchObject([
    { ok: false },
    { ok: true },
  ]);
});

test('shows only the refused files once a batch ends', async () => {
  const { context, services } = await createApp();

  await services.recordings.importFiles(
    [await createExternalFile('Empty.m4a', ''), await createWavFile()],
    'shared',
  );

  expect(context.store.get(services.recordings.importsAtom)).toMatchObject([
    { fileName: 'Empty.m4a', failureCode: 'unsupported_file' },
  ]);
});

test("releases the picker's copy", async () => {
  const app = await createApp();
  const file = await createWavFile();

  await importRecording(app, file);

  expect(app.adapters.fileStore.releasedUris).toEqual([file.uri]);
});

test('returns the same recording for a share that is delivered again after a relaunch', async () => {
  const app = await createApp();
  const file = { ...(await createWavFile()), importKey: 'share-1' };
  const firstResults = await app.services.recordings.importFiles([file], 'shared');
  const { services } = await app.relaunch();

  expect(await services.recordings.importFiles([file], 'shared')).toEqual(firstResults);
});

test('leaves no file when an import is cancelled during its copy', async () => {
  const app = await createApp();
  const { recordings } = app.services;
  const { copied, release } = holdCopies(app.adapters);
  const results = recordings.importFiles([await createWavFile()], 'imported_audio');
  await copied;

  recordings.dismissImport(app.context.store.get(recordings.importsAtom)[0].id);
  release();

  expect(await results).toEqual([{ ok: false, code: 'import_cancelled' }]);
  expect(await listAudioFiles(app)).toEqual([]);
});

test('keeps a shared file for another delivery when the session closes during its import', async () => {
  const app = await createApp();
  const { copied, release } = holdCopies(app.adapters);
  const results = app.services.recordings.importFiles([await createWavFile()], 'shared');
  await copied;

  void app.close();
  release();

  await expect(results).rejects.toThrow('aborted');
  expect(app.adapters.fileStore.releasedUris).toEqual([]);
});

test('deletes at launch a copy whose row a kill prevented', async () => {
  const app = await createApp();
  // The first process never gets past validation.
  const validationStarted = new Promise((resolve) => {
    jest.spyOn(app.adapters.audioDecoder, 'decode').mockImplementationOnce((_path, { signal }) => {
      resolve();
      return new Promise((finish) => signal.addEventListener('abort', finish));
    });
  });
  app.services.recordings.importFiles([await createWavFile()], 'shared').catch(() => {});
  await validationStarted;

  const nextLaunch = await createTestServices({ adapters: app.adapters, hasModels: false });

  expect(await listAudioFiles(nextLaunch)).toEqual([]);
});
