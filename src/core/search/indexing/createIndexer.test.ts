import { createTestServices } from '../../../../test/support/createTestServices';
import { readDatabaseFiles } from '../../../../test/support/databaseFiles';
import {
  addSource,
  createLongBody,
  findSourceIds,
  insertPendingSource,
} from '../../../../test/support/search';

const createServicesWithoutModels = () => createTestServices({ hasModels: false });

async function waitForFirstChunk({ context }) {
  while (!(await context.db.selectFrom('chunks').select('id').executeTakeFirst()))
    await new Promise(setImmediate);
}

async function readIndexedBody({ services }, sourceId) {
  return (await services.search.listSourcePassages(sourceId)).map(({ text }) => text).join('\n\n');
}

test('indexes at launch a source that was committed but not indexed', async () => {
  const app = await createServicesWithoutModels();
  await insertPendingSource(app, { id: 'note', body: 'Zebras graze.' });

  const relaunched = await app.relaunch();
  await relaunched.waitUntilIdle();

  expect(await findSourceIds(relaunched, 'zebra')).toEqual(['note']);
});

test('resumes an interrupted source with no gap or duplicate', async () => {
  const app = await createServicesWithoutModels();
  await insertPendingSource(app, { id: 'book', body: createLongBody(400) });
  const indexing = app.services.search.indexSource('book').catch((error) => error.name);
  await waitForFirstChunk(app);

  const relaunched = await app.relaunch();
  await relaunched.waitUntilIdle();

  expect(await indexing).toBe('AbortError');
  expect(await readIndexedBody(relaunched, 'book')).toBe(createLongBody(400));
});

test('an edit during indexing leaves only the new text', async () => {
  const app = await createServicesWithoutModels();
  const indexing = addSource(app, { id: 'book', body: createLongBody(400) });
  await waitForFirstChunk(app);

  await app.services.knowledge.updateSourceText('book', { title: 'Book', body: 'Zebras graze.' });
  await indexing;

  expect(await readIndexedBody(app, 'book')).toBe('Zebras graze.');
});

test('a deletion during indexing leaves no index row', async () => {
  const app = await createServicesWithoutModels();
  const indexing = addSource(app, { id: 'book', body: createLongBody(400) });
  await waitForFirstChunk(app);

  await app.services.knowledge.deleteSources(['book']);
  await indexing;
  await app.waitUntilIdle();

  expect(await app.context.db.selectFrom('chunkIndex').select('rowid').execute()).toEqual([]);
});

test('a note does not wait for a book that is being indexed', async () => {
  const app = await createServicesWithoutModels();
  const indexingBook = addSource(app, { id: 'book', body: createLongBody(1000) }).then(() => 'book');
  await waitForFirstChunk(app);

  const indexingNote = addSource(app, { id: 'note', body: 'Zebras graze.' }).then(() => 'note');

  expect(await Promise.race([indexingBook, indexingNote])).toBe('note');
  await indexingBook;
});

test('an edit moves the offsets of the chunks after it', async () => {
  const app = await createServicesWithoutModels();
  await addSource(app, { id: 'note', body: createLongBody(2) });
  const body = `${createLongBody(1, 'harbour')}\n\n${createLongBody(2)}`;

  await app.services.knowledge.updateSourceText('note', { title: 'Log', body });

  const passages = await app.services.search.listSourcePassages('note');
  expect(passages.map(({ startOffset, endOffset }) => body.slice(startOffset, endOffset))).toEqual(
    body.split('\n\n'),
  );
});

test.each([
  ['a merge, in a small library', 3],
  ['erasing in place, in a large library', 500],
])('deletion leaves no word of the source in the database files, by %s', async (_name, otherChunkCount) => {
  const app = await createServicesWithoutModels();
  await addSource(app, { id: 'secret', title: 'Qqtitleword', body: 'The code is zzbodyword.' });
  await addSource(app, { id: 'other', body: createLongBody(otherChunkCount) });

  await app.services.knowledge.deleteSources(['secret']);
  await app.waitUntilIdle();

  expect(readDatabaseFiles(app).match(/titleword|bodyword/g)).toBeNull();
});

test('erases at launch the words of a source that was deleted just before a kill', async () => {
  const app = await createServicesWithoutModels();
  await addSource(app, { id: 'secret', body: 'The code is zzbodyword.' });
  await app.waitUntilIdle();
  await app.context.db.deleteFrom('sources').execute();

  const relaunched = await app.relaunch();
  await relaunched.waitUntilIdle();

  expect(readDatabaseFiles(relaunched).match(/bodyword/g)).toBeNull();
});
