import { cpSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { describeExternalFile } from '../../dev/node/nodeFileStore';
import { installModels } from '../../dev/samples/installModels';
import { findStorageViolations } from '../faults/checks/findStorageViolations';
import { restoreBackupFile } from '../support/backups';
import { createTestAdapters, createTestServices } from '../support/createTestServices';

// These files are what the first release left on a phone. Every later version must open them unchanged.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format-1');
const ALL_SOURCES = { kind: 'all' };

async function openStoredLibrary(adapters = createTestAdapters()) {
  cpSync(path.join(FIXTURE_DIRECTORY, 'storage'), adapters.fileStore.resolvePath('.'), { recursive: true });
  const app = await createTestServices({ adapters, hasModels: false });
  await app.waitUntilIdle();
  return app;
}

async function restoreBackup() {
  const file = await describeExternalFile(path.join(FIXTURE_DIRECTORY, 'backup.zip'));
  const app = await restoreBackupFile(await createTestServices({ hasModels: false }), file);
  await app.waitUntilIdle();
  return app;
}

async function findRecordingId({ services }, title) {
  const [{ recordingId }] = await services.recordings.searchRecordings(title);
  return recordingId;
}

async function listSchemaObjects(db) {
  const { rows } = await sql`
    SELECT object.name, group_concat(coalesce(tableColumn.name, indexColumn.name)) AS columnNames
    FROM sqlite_schema AS object
    LEFT JOIN pragma_table_info(object.name) AS tableColumn
    LEFT JOIN pragma_index_info(object.name) AS indexColumn
    WHERE object.name NOT LIKE 'sqlite%'
    GROUP BY object.name
  `.execute(db);
  return rows;
}

// This fails if a released migration is edited instead of a new one being appended.
test.each(['db', 'deviceDb'])(
  'migrates the %s of format 1 to the schema of a new one',
  async (databaseName) => {
    const newApp = await createTestServices({ hasModels: false });

    const migratedApp = await openStoredLibrary();

    expect(await listSchemaObjects(migratedApp.context[databaseName])).toEqual(
      await listSchemaObjects(newApp.context[databaseName]),
    );
  },
);

describe.each([
  ['the stored library', () => openStoredLibrary()],
  ['the backup', restoreBackup],
])('%s of format 1', (_name, openLibrary) => {
  test('has intact databases and all of its files', async () => {
    expect(await findStorageViolations(await openLibrary())).toEqual([]);
  });

  test('lists its sources', async () => {
    const { services } = await openLibrary();

    const { sources } = await services.knowledge.listSources();

    expect(sources.map(({ title }) => title).sort()).toEqual(['Budget', 'Interview', 'paper']);
  });

  test.each([
    ['category', { kind: 'category', categoryId: 'general' }, 2],
    ['topic', { kind: 'topic', topic: 'Funding' }, 1],
  ])('keeps each source in its %s', async (_kind, filter, expectedCount) => {
    const { services } = await openLibrary();

    expect(await services.knowledge.countSources(filter)).toBe(expectedCount);
  });

  test.each(['euros', 'uberstunden', '実験'])('finds a note by the keyword %s', async (query) => {
    const { services } = await openLibrary();

    const matches = await services.search.searchSources({ query, scope: ALL_SOURCES, limit: 5 });

    expect(matches).toMatchObject([{ snippet: expect.stringContaining('40,000 euros') }]);
  });

  test('answers a new question from its sources', async () => {
    const app = await openLibrary();
    await installModels(app);

    const outcome = await app.services.chat.askQuestion({ text: 'What is the budget of the sleep study?' });

    expect(outcome.value.answer).toContain('40,000 euros');
  });

  test('finds a recording by its transcript', async () => {
    const { services } = await openLibrary();

    expect(await services.recordings.searchRecordings('eight hours')).toMatchObject([{ title: 'Interview' }]);
  });

  test.each([
    ['bookmark', ({ recordings }, id) => recordings.listBookmarks(id), { positionMs: 2_000 }],
    [
      'highlight',
      ({ highlights }, id) => highlights.list(id),
      { quote: expect.stringContaining('eight hours') },
    ],
  ])("keeps a recording's %s", async (_kind, listItems, expectedItem) => {
    const app = await openLibrary();

    expect(await listItems(app.services, await findRecordingId(app, 'Interview'))).toMatchObject([
      expectedItem,
    ]);
  });

  test('keeps the draft of a note', async () => {
    const { services } = await openLibrary();

    expect(await services.knowledge.getDraft({ newKind: 'note' })).toEqual({
      title: 'Ideas',
      body: 'Ask about naps.',
    });
  });

  test('keeps the draft of a transcript', async () => {
    const app = await openLibrary();

    const draft = await app.services.transcripts.getDraft(await findRecordingId(app, 'Interview'));

    expect(Object.values(draft)).toEqual(['The participants slept nine hours.']);
  });

  test('resumes a failed transcription', async () => {
    const app = await openLibrary();
    await installModels(app);
    const recordingId = await findRecordingId(app, 'Memo');

    await app.services.transcription.enqueue(recordingId);
    await app.waitUntilIdle();

    expect(await app.services.recordings.getRecording(recordingId)).toMatchObject({
      transcriptStatus: 'done',
    });
  });

  test('keeps an answer with its citation', async () => {
    const { services } = await openLibrary();
    const { threads } = await services.chat.listThreads();

    const { turns } = await services.chat.listTurns(threads[0].id);

    expect(turns).toMatchObject([{ status: 'answered', citations: [{ source: { title: 'Budget' } }] }]);
  });

  test('keeps a translation', async () => {
    const { services } = await openLibrary();

    const { translations } = await services.translation.listHistory();

    expect(translations).toMatchObject([{ input: 'Good morning.', output: 'Guten Morgen.' }]);
  });
});

describe('the device database of format 1', () => {
  test('grants its pass without the store', async () => {
    const adapters = createTestAdapters();
    adapters.purchaseGateway.setBehaviour('unreachable');

    const { services } = await openStoredLibrary(adapters);

    expect(services.billing.getEntitlement()).toMatchObject({ tier: 'pro_timed', productId: 'pro.year' });
  });

  test('keeps the usage of its day', async () => {
    const { services } = await openStoredLibrary();

    expect(await services.billing.getDailyUsage()).toMatchObject({ chatQuestions: 1, translations: 1 });
  });
});
