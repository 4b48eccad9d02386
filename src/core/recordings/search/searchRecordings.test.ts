import { createTestServices } from '../../../../test/support/createTestServices';
import { seedTranscribedRecording } from '../../../../test/support/recordings';
import { insertParagraphs, updateParagraph } from '../paragraphStore';

async function createAppWithLecture() {
  const app = await createTestServices({ hasModels: false });
  const lecture = await seedTranscribedRecording(app, {
    title: 'Memory and sleep',
    paragraphs: [
      'Welcome back.',
      'The hippocampus replays the day.',
      '睡眠对记忆很重要。',
      'Café, then the hippocampus.',
    ],
  });
  return { ...app, ...lecture, search: app.services.recordings.searchRecordings };
}

test.each([
  ['hippocampus', 5_000],
  ['HIPPO', 5_000],
  ['记忆', 10_000],
  ['cafe', 15_000],
  ['"replays" (day', 5_000],
])('finds %s at its first paragraph', async (query, startMs) => {
  const { search } = await createAppWithLecture();

  expect(await search(query)).toMatchObject([{ firstMatch: { startMs } }]);
});

test('counts the matching paragraphs', async () => {
  const { search } = await createAppWithLecture();

  expect(await search('hippocampus')).toMatchObject([{ matchingParagraphCount: 2 }]);
});

test('marks the match in the snippet', async () => {
  const { search } = await createAppWithLecture();

  const [{ firstMatch }] = await search('hippocampus');

  expect(firstMatch).toMatchObject({
    snippet: 'The hippocampus replays the day.',
    matchRanges: [{ start: 4, end: 15 }],
  });
});

test.each(['', '*', '"', 'NEAR(', 'cerebellum'])('finds nothing for %j', async (query) => {
  const { search } = await createAppWithLecture();

  expect(await search(query)).toEqual([]);
});

test('finds a recording by its new title', async () => {
  const { recordingId, search, services } = await createAppWithLecture();

  await services.recordings.renameRecording(recordingId, 'Seminar');

  expect(await search('seminar')).toMatchObject([{ recordingId, firstMatch: null }]);
});

test('does not find a recording by its previous title', async () => {
  const { recordingId, search, services } = await createAppWithLecture();

  await services.recordings.renameRecording(recordingId, 'Seminar');

  expect(await search('memory')).toEqual([]);
});

test('ranks a title match above a newer transcript match', async () => {
  const app = await createAppWithLecture();
  app.adapters.clock.advance(1_000);
  await seedTranscribedRecording(app, { title: 'Newer', paragraphs: ['More about sleep.'] });

  expect(await app.search('sleep')).toMatchObject([{ title: 'Memory and sleep' }, { title: 'Newer' }]);
});

test('finds an edited paragraph by its new text', async () => {
  const { context, paragraphs, search } = await createAppWithLecture();

  await updateParagraph(context.db, paragraphs[0].id, { text: 'Good morning.', edited: true });

  expect(await search('morning')).toHaveLength(1);
});

test('does not find an edited paragraph by its previous text', async () => {
  const { context, paragraphs, search } = await createAppWithLecture();

  await updateParagraph(context.db, paragraphs[0].id, { text: 'Good morning.', edited: true });

  expect(await search('welcome')).toEqual([]);
});

test('ignores a revision that is still being written', async () => {
  const { context, paragraphs, search } = await createAppWithLecture();

  await insertParagraphs(context.db, [{ ...paragraphs[0], id: 'next', revision: 2, text: 'Unfinished' }]);

  expect(await search('unfinished')).toEqual([]);
});

test("removes a deleted recording's terms from the index", async () => {
  const { context, recordingId, services } = await createAppWithLecture();

  await services.recordings.deleteRecording(recordingId, { deleteSource: false });

  const indexBlocks = await context.db.selectFrom('recordingSearchIndex_data').select('block').execute();
  expect(Buffer.concat(indexBlocks.map((row) => row.block)).toString()).not.toContain('ppocampus');
});

test('keeps transcripts out of the knowledge search', async () => {
  const { services } = await createAppWithLecture();

  expect(
    await services.search.searchSources({ query: 'hippocampus', scope: { kind: 'all' }, limit: 5 }),
  ).toEqual([]);
});
