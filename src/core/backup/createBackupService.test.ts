import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createBackupFile, restoreBackupFile } from '../../../test/support/backups';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedTranscribedRecording } from '../../../test/support/recordings';
import { createExternalFile } from '../../../test/support/temporaryFiles';

const CONTENT_TABLES = ['categories', 'sources', 'sourceBodies', 'chunks', 'recordings', 'paragraphs'];

async function createLibrary() {
  const testServices = await createTestServices({ hasModels: false });
  await testServices.services.knowledge.createNote({
    title: 'Café budget 予算',
    body: 'It is 40,000 euros. 😀',
  });
  await seedTranscribedRecording(testServices, { title: 'Kick-off', paragraphs: ['We start in May.'] });
  await testServices.waitUntilIdle();
  return testServices;
}

async function readLibrary({ adapters, context }) {
  const tables = await Promise.all(
    CONTENT_TABLES.map((table) => context.db.selectFrom(table).selectAll().execute()),
  );
  const audioPaths = await adapters.fileStore.listFiles('library/recordings');
  return { tables, audioHashes: await Promise.all(audioPaths.map(adapters.fileStore.computeSha256)) };
}

async function eraseLibrary({ services, relaunch }) {
  await services.backup.replaceLibrary('empty');
  return relaunch();
}

const readArchive = (file) => readFileSync(new URL(file.uri));
const findEntryName = (entries, pattern) => Object.keys(entries).find((name) => pattern.test(name));

function editManifest(entries, edit) {
  const manifest = edit(JSON.parse(strFromU8(entries['manifest.json'])));
  return zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

function replaceDatabase(entries, bytes) {
  const file = { path: 'library/content.db', sha256: createHash('sha256').update(bytes).digest('hex') };
  return editManifest({ ...entries, [file.path]: bytes }, (manifest) => ({ ...manifest, files: [file] }));
}

test('restores equal data after an erase', async () => {
  const original = await createLibrary();
  const expected = await readLibrary(original);
  const file = await createBackupFile(original);

  const restored = await restoreBackupFile(await eraseLibrary(original), file);

  expect(await readLibrary(restored)).toEqual(expected);
});

test.each([
  [/^text\/sources\/00001-cafe-budget\.txt$/, 'Café budget 予算\n\nIt is 40,000 euros. 😀'],
  [/^text\/transcripts\/00001-kick-off\.txt$/, 'We start in May.'],
])('holds readable text in %s', async (namePattern, expectedText) => {
  const entries = unzipSync(readArchive(await createBackupFile(await createLibrary())));

  expect(strFromU8(entries[findEntryName(entries, namePattern)])).toContain(expectedText);
});

describe.each([
  ['truncated', 'backup_damaged', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['not a zip file', 'backup_damaged', () => 'plain text'],
  ['another zip file', 'backup_unrecognized', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ['newer', 'backup_newer', (bytes) => editManifest(unzipSync(bytes), () => ({ formatVersion: 2 }))],
  [
    'holding altered audio',
    'backup_damaged',
    (bytes) => zipSync({ ...unzipSync(bytes), [findEntryName(unzipSync(bytes), /\.wav$/)]: strToU8('x') }),
  ],
  [
    'lacking a listed file',
    'backup_damaged',
    (bytes) => zipSync(unzipSync(bytes, { filter: ({ name }) => !name.endsWith('.wav') })),
  ],
  [
    'holding a file that is not a database',
    'backup_damaged',
    (bytes) => replaceDatabase(unzipSync(bytes), strToU8('text'.repeat(500))),
  ],
  [
    'holding a binary manifest',
    'backup_unrecognized',
    () => zipSync({ 'manifest.json': Uint8Array.of(0xff, 0xfe) }),
  ],
  [
    'lacking a referenced file',
    'backup_damaged',
    (bytes) =>
      editManifest(unzipSync(bytes), (manifest) => ({ ...manifest, files: manifest.files.slice(0, 1) })),
  ],
])('a backup that is %s', (_description, code, alterArchive) => {
  test(`is refused with ${code} and changes nothing`, async () => {
    const testServices = await createLibrary();
    const expected = await readLibrary(testServices);
    const file = await createExternalFile(
      'backup.zip',
      alterArchive(readArchive(await createBackupFile(testServices))),
    );

    expect(await testServices.services.backup.checkBackup(file)).toEqual({ ok: false, code });
    expect(await readLibrary(await testServices.relaunch())).toEqual(expected);
  });
});

test('does not call a backup damaged when its file cannot be read', async () => {
  const testServices = await createLibrary();
  const file = await createBackupFile(testServices);
  jest
    .spyOn(testServices.adapters.fileStore, 'copyExternalFile')
    .mockRejectedValueOnce(new Error('The provider is offline'));

  expect(await testServices.services.backup.checkBackup(file)).toEqual({
    ok: false,
    code: 'import_unreadable',
  });
});

test('rejects with a file system error that occurs after the extraction', async () => {
  const testServices = await createLibrary();
  const file = await createBackupFile(testServices);
  jest.spyOn(testServices.adapters.fileStore, 'move').mockRejectedValueOnce(new Error('EIO'));

  await expect(testServices.services.backup.checkBackup(file)).rejects.toThrow('EIO');
});

test('completes a restore that was killed after the old library was deleted', async () => {
  const testServices = await createLibrary();
  const expected = await readLibrary(testServices);
  const check = await testServices.services.backup.checkBackup(await createBackupFile(testServices));
  await testServices.services.backup.replaceLibrary(check.value);
  await testServices.close();
  await testServices.adapters.fileStore.delete('library');

  expect(await readLibrary(await testServices.relaunch())).toEqual(expected);
});

test('leaves no working copy after a backup', async () => {
  const testServices = await createLibrary();

  await createBackupFile(testServices);

  expect(await testServices.adapters.fileStore.listFiles('temporary')).toEqual([]);
});

test('refuses a backup that would cross the storage reserve', async () => {
  const testServices = await createLibrary();
  testServices.adapters.fileStore.setFreeBytes(500_100_000);

  await expect(createBackupFile(testServices)).rejects.toThrow('insufficient_storage');
});

test('keeps the date of the last backup when saving the file fails', async () => {
  const { context, services } = await createLibrary();

  await services.backup.createBackup({ saveFile: () => Promise.reject(new Error('ENOSPC')) });

  expect(context.store.get(services.backup.lastBackupAtAtom)).toBeNull();
});

test('erases every row and audio file', async () => {
  const { tables, audioHashes } = await readLibrary(await eraseLibrary(await createLibrary()));

  expect([...tables.slice(1).flat(), ...audioHashes]).toEqual([]);
});

test('keeps Pro after an erase', async () => {
  const testServices = await createLibrary();
  await testServices.services.billing.purchasePass('month');
  testServices.adapters.purchaseGateway.setBehaviour('unreachable');

  const { services } = await eraseLibrary(testServices);

  expect(services.billing.getEntitlement().tier).toBe('pro_timed');
});

describe('the reminder', () => {
  async function createLargeLibrary() {
    const testServices = await createLibrary();
    await testServices.context.db
      .updateTable('recordings')
      .set({ durationMs: 2 * 3_600_000 })
      .execute();
    return testServices;
  }

  test('is due with two hours of audio that is not backed up', async () => {
    const { services } = await createLargeLibrary();

    expect(await services.backup.isReminderDue()).toBe(true);
  });

  test('ends with a backup', async () => {
    const testServices = await createLargeLibrary();

    await createBackupFile(testServices);

    expect(await testServices.services.backup.isReminderDue()).toBe(false);
  });
});
