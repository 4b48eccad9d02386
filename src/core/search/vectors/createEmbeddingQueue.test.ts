import { installModels } from '../../../../dev/samples/installModels';
import { createTestServices } from '../../../../test/support/createTestServices';
import { addSource, createLongBody } from '../../../../test/support/search';

async function readIndexStatus({ context }, id) {
  const row = await context.db
    .selectFrom('sources')
    .select('indexStatus')
    .where('id', '=', id)
    .executeTakeFirst();
  return row.indexStatus;
}

async function createEmbeddedNote(body) {
  const app = await createTestServices();
  await addSource(app, { id: 'note', body });
  await app.waitUntilIdle();
  app.adapters.embedder.takeEmbeddedTexts();
  return app;
}

test('catches up, newest source first, when the model is installed', async () => {
  const app = await createTestServices({ hasModels: false });
  await addSource(app, { id: 'old', body: 'Old.', createdAt: 1 });
  await addSource(app, { id: 'new', body: 'New.', createdAt: 2 });

  await installModels(app);
  await app.waitUntilIdle();

  expect(app.adapters.embedder.takeEmbeddedTexts()).toEqual(['New.', 'Old.']);
});

test('reports progress in chunks and clears it at the end', async () => {
  const app = await createTestServices();
  const { store } = app.context;
  const { embeddingProgressAtom } = app.services.search;
  const updates = [];
  store.sub(embeddingProgressAtom, () => updates.push(store.get(embeddingProgressAtom)));

  await addSource(app, { id: 'book', body: createLongBody(12) });
  await app.waitUntilIdle();

  expect(updates).toEqual([
    { embeddedCount: 0, totalCount: 12, isPaused: false },
    { embeddedCount: 8, totalCount: 12, isPaused: false },
    null,
  ]);
});

test('pauses on a low battery', async () => {
  const app = await createTestServices();
  app.adapters.deviceInfo.setBatteryLow(true);

  await addSource(app, { id: 'note', body: 'Zebras graze.' });
  await app.waitUntilIdle();

  expect(app.context.store.get(app.services.search.embeddingProgressAtom)).toEqual({
    embeddedCount: 0,
    totalCount: 1,
    isPaused: true,
  });
});

test('resumes when the battery recovers', async () => {
  const app = await createTestServices();
  app.adapters.deviceInfo.setBatteryLow(true);
  await addSource(app, { id: 'note', body: 'Zebras graze.' });
  await app.waitUntilIdle();

  app.adapters.deviceInfo.setBatteryLow(false);
  await app.waitUntilIdle();

  expect(await readIndexStatus(app, 'note')).toBe('complete');
});

test('resumes when the app returns to the foreground', async () => {
  const app = await createTestServices();
  app.adapters.appLifecycle.setState('background');
  await addSource(app, { id: 'note', body: 'Zebras graze.' });
  await app.waitUntilIdle();

  app.adapters.appLifecycle.setState('active');
  await app.waitUntilIdle();

  expect(await readIndexStatus(app, 'note')).toBe('complete');
});

test('a rename embeds nothing again', async () => {
  const app = await createEmbeddedNote(createLongBody(3));

  await app.services.knowledge.renameSource('note', 'Log');
  await app.waitUntilIdle();

  expect(app.adapters.embedder.takeEmbeddedTexts()).toEqual([]);
  expect(await readIndexStatus(app, 'note')).toBe('complete');
});

test('an edit embeds only the chunk that changed', async () => {
  const app = await createEmbeddedNote(createLongBody(3));
  const addedParagraph = createLongBody(1, 'harbour');

  await app.services.knowledge.updateSourceText('note', {
    title: 'Log',
    body: `${addedParagraph}\n\n${createLongBody(3)}`,
  });
  await app.waitUntilIdle();

  expect(app.adapters.embedder.takeEmbeddedTexts()).toEqual([addedParagraph]);
});

test('embeds again what another embedder embedded', async () => {
  const app = await createEmbeddedNote('Zebras graze.');
  await app.context.db.updateTable('sources').set({ embedderId: 'earlier' }).execute();
  await app.context.db.updateTable('chunkEmbeddings').set({ embedderId: 'earlier' }).execute();

  await (await app.relaunch()).waitUntilIdle();

  expect(app.adapters.embedder.takeEmbeddedTexts()).toEqual(['Zebras graze.']);
});

test('a source that fails does not block the next', async () => {
  const app = await createTestServices({ hasModels: false });
  await addSource(app, { id: 'old', body: 'Old.', createdAt: 1 });
  await addSource(app, { id: 'new', body: 'New.', createdAt: 2 });
  app.adapters.embedder.failNextEmbedding();

  await installModels(app);
  await app.waitUntilIdle();

  expect(app.adapters.errorReporter.takeErrors()).toHaveLength(1);
  expect(await readIndexStatus(app, 'old')).toBe('complete');
});

test.each([
  ['1,200 CJK characters', '线粒体产生能量'.repeat(172).slice(0, 1200)],
  ['one very long URL', `https://example.com/?q=${'a1%2F9_'.repeat(500)}`],
])('embeds %s within the token limit', async (_name, body) => {
  expect(await readIndexStatus(await createEmbeddedNote(body), 'note')).toBe('complete');
});
