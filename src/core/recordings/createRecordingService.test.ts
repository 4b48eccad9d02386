import { createTestServices } from '../../../test/support/createTestServices';
import { listAudioFiles } from '../../../test/support/recordingFiles';
import { createWavFile, seedTranscribedRecording } from '../../../test/support/recordings';

async function createAppWithLecture() {
  const app = await createTestServices({ hasModels: false });
  const { recordingId } = await seedTranscribedRecording(app, { paragraphs: ['First.', 'Second.'] });
  return { ...app, recordingId, recordings: app.services.recordings };
}

test('pages through recordings made at the same time without a gap or a duplicate', async () => {
  const { recordings } = (await createTestServices({ hasModels: false })).services;
  await recordings.importFiles(
    new Array(32).fill(await createWavFile({ durationMs: 100 })),
    'imported_audio',
  );

  const firstPage = await recordings.listRecordings();
  const lastPage = await recordings.listRecordings(firstPage.nextCursor);

  expect(new Set([...firstPage.recordings, ...lastPage.recordings].map(({ id }) => id)).size).toBe(32);
  expect(lastPage).toMatchObject({ recordings: [{}, {}], nextCursor: null });
});

test('previews the first paragraph', async () => {
  const { recordings } = await createAppWithLecture();

  expect((await recordings.listRecordings()).recordings).toMatchObject([{ previewText: 'First.' }]);
});

test('refuses a blank title', async () => {
  const { recordingId, recordings } = await createAppWithLecture();

  expect(await recordings.renameRecording(recordingId, ' \n')).toEqual({
    ok: false,
    code: 'recording_title_empty',
  });
});

test('refuses a title of control characters', async () => {
  const { recordingId, recordings } = await createAppWithLecture();

  expect(await recordings.renameRecording(recordingId, '\0\u0007')).toMatchObject({
    code: 'recording_title_empty',
  });
});

test('deletes the audio file with the recording', async () => {
  const app = await createAppWithLecture();

  await app.recordings.deleteRecording(app.recordingId, { deleteSource: false });

  expect(await listAudioFiles(app)).toEqual([]);
});

test('finishes at launch a deletion that left its file', async () => {
  const app = await createAppWithLecture();
  jest.spyOn(app.adapters.fileStore, 'delete').mockRejectedValueOnce(new Error('killed'));
  await app.recordings.deleteRecording(app.recordingId, { deleteSource: false }).catch(() => {});

  expect(await listAudioFiles(await app.relaunch())).toEqual([]);
});

test.each([
  [false, expect.objectContaining({ recordingId: null })],
  [true, null],
])('with deleteSource %s, leaves the source as chosen', async (deleteSource, expectedSource) => {
  const { recordingId, recordings, services } = await createAppWithLecture();
  const source = { recordingId, title: 'Lecture', categoryId: 'general', body: 'First.', anchors: [] };
  const { sourceId } = await services.knowledge.saveRecordingSource(source);

  await recordings.deleteRecording(recordingId, { deleteSource });

  expect(await services.knowledge.getSource(sourceId)).toEqual(expectedSource);
});
