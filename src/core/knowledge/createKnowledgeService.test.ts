import { createTestServices } from '../../../test/support/createTestServices';
import { seedTranscribedRecording } from '../../../test/support/recordings';
import { createImageFile, importSourceFile, seedNote } from '../../../test/support/sources';
import { SOURCES_DIRECTORY } from '../runtime/storagePaths';

async function startServices() {
  const session = await createTestServices({ hasModels: false });
  return {
    ...session,
    knowledge: session.services.knowledge,
    search: (query) => session.services.search.searchSources({ query, scope: { kind: 'all' }, limit: 5 }),
  };
}

describe('typed and pasted text', () => {
  test('takes a missing title from the first line', async () => {
    const session = await startServices();

    const sourceId = await seedNote(session, { title: ' ', body: '\n# Study plan\nWeek one' });

    expect(await session.knowledge.getSource(sourceId)).toMatchObject({ title: 'Study plan' });
  });

  test('refuses a blank note', async () => {
    const { knowledge } = await startServices();

    expect(await knowledge.createNote({ title: '', body: ' \n' })).toMatchObject({ code: 'text_empty' });
  });

  test('stores a shared URL as a link', async () => {
    const { knowledge } = await startServices();

    const { sourceId } = (await knowledge.importText({ text: 'https://www.example.org/sleep' })).value;

    expect(await knowledge.getSource(sourceId)).toMatchObject({
      title: 'example.org/sleep',
      textStatus: 'link_only',
    });
  });

  test('gives the existing source for text that is shared again', async () => {
    const { knowledge } = await startServices();
    const { sourceId } = (await knowledge.importText({ text: 'An article.' })).value;

    expect((await knowledge.importText({ text: 'An article.' })).value).toEqual({
      sourceId,
      isDuplicate: true,
    });
  });

  test('indexes an edit in place of the old text', async () => {
    const session = await startServices();
    const sourceId = await seedNote(session, { body: 'Apples' });

    await session.knowledge.updateSourceText(sourceId, { title: 'Note', body: 'Oranges' });

    expect(await Promise.all([session.search('apples'), session.search('oranges')])).toMatchObject([
      [],
      [{ sourceId }],
    ]);
  });

  test('finds a note by its title after a rename', async () => {
    const session = await startServices();
    const sourceId = await seedNote(session);

    await session.knowledge.renameSource(sourceId, 'Quarterly budget');

    expect(await session.search('quarterly')).toMatchObject([{ sourceId }]);
  });
});

describe('drafts', () => {
  const draft = { title: 'Idea', body: 'Half a thought' };

  test.each([
    ['deletes the draft when the editor saves', true, null],
    ['keeps the draft when another feature creates a note', false, draft],
  ])('%s', async (_title, isFromEditor, expectedDraft) => {
    const { knowledge } = await startServices();
    await knowledge.saveDraft({ newKind: 'note' }, draft);

    await knowledge.createNote({ ...draft, isFromEditor });

    expect(await knowledge.getDraft({ newKind: 'note' })).toEqual(expectedDraft);
  });

  test("restores no new note's draft in another category", async () => {
    const { knowledge } = await startServices();

    await knowledge.saveDraft({ newKind: 'note', categoryId: 'acme' }, draft);

    expect(await knowledge.getDraft({ newKind: 'note', categoryId: 'borealis' })).toBeNull();
  });

  test("deletes a source's draft with the source", async () => {
    const session = await startServices();
    const sourceId = await seedNote(session);
    await session.knowledge.saveDraft({ sourceId }, draft);

    await session.knowledge.deleteSources([sourceId]);

    expect(await session.knowledge.getDraft({ sourceId })).toBeNull();
  });
});

describe('topics', () => {
  test('counts the sources of a topic without regard to case', async () => {
    const session = await startServices();
    await session.knowledge.setTopics(await seedNote(session), ['Память', 'Sleep']);
    await session.knowledge.setTopics(await seedNote(session), ['ПАМЯТЬ', 'память']);

    expect(await session.knowledge.listTopics(10)).toEqual([
      { label: 'Память', sourceCount: 2 },
      { label: 'Sleep', sourceCount: 1 },
    ]);
  });

  test('drops a topic with its last source', async () => {
    const session = await startServices();
    const sourceId = await seedNote(session, { title: 'Budget', body: 'The budget.' });

    await session.knowledge.deleteSources([sourceId]);

    expect(await session.knowledge.listTopics(10)).toEqual([]);
  });

  test('keeps edited topics when the body changes', async () => {
    const session = await startServices();
    const sourceId = await seedNote(session);
    await session.knowledge.setTopics(sourceId, ['Mine']);

    await session.knowledge.updateSourceText(sourceId, { title: 'Budget', body: 'The budget.' });

    expect(await session.knowledge.getSource(sourceId)).toMatchObject({ topics: ['Mine'] });
  });

  test('lists only the sources of a topic', async () => {
    const session = await startServices();
    const id = await seedNote(session, { title: 'Budget', body: 'The budget.' });
    await seedNote(session);

    expect((await session.knowledge.listSources({ kind: 'topic', topic: 'budget' })).sources).toMatchObject([
      { id },
    ]);
  });

  test("lists a renamed source first among its topic's sources", async () => {
    const session = await startServices();
    const olderId = await seedNote(session, { title: 'Budget', body: 'The budget.' });
    const newerId = await seedNote(session, { title: 'Budget', body: 'A budget.' });
    session.adapters.clock.advance(1_000);

    await session.knowledge.renameSource(olderId, 'Budget 2027');

    const { sources } = await session.knowledge.listSources({ kind: 'topic', topic: 'budget' });
    expect(sources.map(({ id }) => id)).toEqual([olderId, newerId]);
  });

  test("pages through a topic's sources with no gap or duplicate", async () => {
    const session = await startServices();
    const filter = { kind: 'topic', topic: 'budget' };
    const sourceIds = await Promise.all(
      Array.from({ length: 45 }, () => seedNote(session, { title: 'Budget', body: 'The budget.' })),
    );

    const firstPage = await session.knowledge.listSources(filter);
    const lastPage = await session.knowledge.listSources(filter, firstPage.nextCursor);

    expect([...firstPage.sources, ...lastPage.sources].map(({ id }) => id).sort()).toEqual(sourceIds.sort());
  });
});

test('pages through sources of equal age with no gap or duplicate', async () => {
  const session = await startServices();
  const sourceIds = await Promise.all(Array.from({ length: 45 }, () => seedNote(session)));

  const firstPage = await session.knowledge.listSources();
  const lastPage = await session.knowledge.listSources({ kind: 'all' }, firstPage.nextCursor);

  expect([...firstPage.sources, ...lastPage.sources].map(({ id }) => id).sort()).toEqual(sourceIds.sort());
  expect(lastPage.nextCursor).toBeNull();
});

describe('deletion', () => {
  test("deletes the source's file", async () => {
    const session = await startServices();
    const { id } = await importSourceFile(session, await createImageFile());

    await session.knowledge.deleteSources([id]);

    expect(await session.adapters.fileStore.listFiles(SOURCES_DIRECTORY)).toEqual([]);
  });

  test('deletes the file at the next launch if only the row was deleted', async () => {
    const session = await startServices();
    await importSourceFile(session, await createImageFile());
    await session.context.db.deleteFrom('sources').execute();

    const { adapters } = await session.relaunch();

    expect(await adapters.fileStore.listFiles(SOURCES_DIRECTORY)).toEqual([]);
  });
});

describe('recording sources', () => {
  async function addRecording() {
    const session = await startServices();
    const { recordingId } = await seedTranscribedRecording(session, { paragraphs: ['First.'] });
    const snapshot = { recordingId, title: 'Lecture', body: 'First.', anchors: [] };
    return { ...session, snapshot, ...(await session.knowledge.saveRecordingSource(snapshot)) };
  }

  test('updates the same source when added again', async () => {
    const { knowledge, snapshot, sourceId } = await addRecording();

    await knowledge.saveRecordingSource({ ...snapshot, title: 'Lecture 7' });

    expect((await knowledge.listSources()).sources).toMatchObject([{ id: sourceId, title: 'Lecture 7' }]);
  });

  test('clears addedSourceId when the source is deleted', async () => {
    const { knowledge, services, snapshot, sourceId } = await addRecording();

    await knowledge.deleteSources([sourceId]);

    expect(await services.recordings.getRecording(snapshot.recordingId)).toMatchObject({
      addedSourceId: null,
    });
  });
});
