import { sql } from 'kysely';

import { createTestServices } from '../../support/createTestServices';
import { createWavFile, importRecording } from '../../support/recordings';
import { findStorageViolations } from './findStorageViolations';

async function createAppWithRecording() {
  const app = await createTestServices({ hasModels: false });
  const recordingId = await importRecording(app, await createWavFile());
  return { ...app, recording: await app.services.recordings.getRecording(recordingId) };
}

test('finds nothing in an intact library', async () => {
  expect(await findStorageViolations(await createAppWithRecording())).toEqual([]);
});

test('finds an orphaned file', async () => {
  const app = await createAppWithRecording();
  await app.adapters.fileStore.copy(app.recording.filePath, 'library/recordings/copy.wav');

  expect(await findStorageViolations(app)).toEqual(['File (library/recordings/copy.wav) is orphaned']);
});

test('finds a missing file', async () => {
  const app = await createAppWithRecording();
  await app.adapters.fileStore.delete(app.recording.filePath);

  expect(await findStorageViolations(app)).toEqual([`File (${app.recording.filePath}) is missing`]);
});

test('finds a row whose parent is missing', async () => {
  const app = await createAppWithRecording();
  await sql`PRAGMA foreign_keys = OFF`.execute(app.context.db);
  await app.context.db.insertInto('bookmarks').values({ id: 'a', recordingId: 'b', positionMs: 0 }).execute();

  expect(await findStorageViolations(app)).toEqual([
    'A row of bookmarks refers to a missing row of recordings',
  ]);
});

test('finds a full-text index that differs from its content', async () => {
  const app = await createAppWithRecording();
  await app.context.db.updateTable('recordingSearchEntries').set({ terms: 'other' }).execute();

  expect(await findStorageViolations(app)).toContain('Index (recordingSearchIndex) differs from its content');
});
