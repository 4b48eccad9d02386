import { expect, test } from './support/fixtures';

test('a committed row survives a relaunch', async ({ app }) => {
  await app.open();
  await app.evaluate(async ({ adapters }) => {
    const connection = await adapters.openSqlConnection('scratch/test.db');
    await connection.execute('CREATE VIRTUAL TABLE notes USING fts5(body)', []);
    await connection.execute('INSERT INTO notes VALUES (?)', ['sleep spindles']);
  });

  await app.relaunch();

  const rows = await app.evaluate(async ({ adapters }) => {
    const connection = await adapters.openSqlConnection('scratch/test.db');
    return connection.query("SELECT body FROM notes WHERE notes MATCH 'spindles'", []);
  });
  expect(rows).toEqual([{ body: 'sleep spindles' }]);
});

test('an exported database opens after its directory is renamed', async ({ app }) => {
  await app.open();

  const rows = await app.evaluate(async ({ adapters: { openSqlConnection, fileStore } }) => {
    const original = await openSqlConnection('scratch/test.db');
    await original.execute('CREATE TABLE numbers AS SELECT 7 AS value', []);
    await original.exportTo('exported/nested/test.db');
    await fileStore.move('exported', 'renamed');
    return (await openSqlConnection('renamed/nested/test.db')).query('SELECT value FROM numbers', []);
  });

  expect(rows).toEqual([{ value: 7 }]);
});

test('the file of an unfinished recording is decodable', async ({ app }) => {
  await app.open();
  const path = await app.evaluate(async ({ adapters }) => {
    const session = await adapters.audioRecorder.prepareSession({ continuesInBackground: true });
    await session.record();
    while (session.getStatus().durationMs < 1500) await new Promise((resolve) => setTimeout(resolve, 100));
    return session.path;
  });

  const sampleCount = await app.evaluate(async ({ adapters }, recordedPath) => {
    let count = 0;
    const onChunk = (samples) => void (count += samples.length);
    await adapters.audioDecoder.decode(recordedPath, {
      startMs: 0,
      signal: new AbortController().signal,
      onChunk,
    });
    return count;
  }, path);

  expect(sampleCount).toBeGreaterThanOrEqual(16_000);
});

test('a database above the write-through size is saved after a delay', async ({ app }) => {
  await app.open();
  await app.evaluate(({ services }) =>
    services.knowledge.saveDraft({ newKind: 'note' }, { title: 'Long', body: 'a'.repeat(3_000_000) }),
  );
  await expect
    .poll(() => app.evaluate(({ adapters }) => adapters.fileStore.getSizeBytes('library/content.db')))
    .toBeGreaterThan(3_000_000);

  await app.relaunch();

  const title = await app.evaluate(
    async ({ services }) => (await services.knowledge.getDraft({ newKind: 'note' }))?.title,
  );
  expect(title).toBe('Long');
});

test('the sample library loads after one of its files was imported', async ({ app, page }) => {
  await app.open();
  await app.evaluate(async ({ services, fetchSampleFile }) =>
    services.knowledge.importFiles([await fetchSampleFile('paper')]),
  );

  await app.evaluate((preview) => preview.loadSampleLibrary());

  await expect(page.getByText('Lecture 7: Memory and sleep')).toBeVisible();
});
