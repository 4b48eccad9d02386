import { createTestServices } from '../../../../test/support/createTestServices';
import { createImageFile, createPdfFile, importSourceFile } from '../../../../test/support/sources';
import { createExternalFile } from '../../../../test/support/temporaryFiles';
import { SOURCES_DIRECTORY } from '../../runtime/storagePaths';
import { MAX_FILE_BYTES } from '../limits';

const startServices = () => createTestServices({ hasModels: false });

/** Suspends the next call of `object[methodName]` until `resume` is called. */
function holdNextCall(object, methodName) {
  const method = object[methodName];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const called = new Promise((resolve) =>
    jest.spyOn(object, methodName).mockImplementationOnce(async (...values) => {
      resolve();
      await resumed;
      return method(...values);
    }),
  );
  return { called, resume };
}

test('gives each file its own result', async () => {
  const { services, waitUntilIdle } = await startServices();
  const files = await Promise.all([
    createExternalFile('Notes.md', 'Spacing helps.'),
    createExternalFile('Slides.pptx', 'PK'),
    createExternalFile('Another name.txt', 'Spacing helps.'),
  ]);

  await services.knowledge.importFiles(files);
  await waitUntilIdle();

  expect(await services.knowledge.listImports()).toMatchObject([
    { fileName: 'Notes.md', status: 'imported' },
    { fileName: 'Slides.pptx', status: 'failed', failureCode: 'import_unsupported_type' },
    { fileName: 'Another name.txt', status: 'duplicate' },
  ]);
});

test('replaces the failure of a file that is added again', async () => {
  const session = await startServices();
  await importSourceFile(session, await createExternalFile('Notes.md', ''));

  await importSourceFile(session, await createExternalFile('Notes.md', 'Spacing helps.'));

  expect(await session.services.knowledge.listImports()).toMatchObject([{ status: 'imported' }]);
});

test('names the source after the file and puts it in the chosen category', async () => {
  const session = await startServices();
  const { categoryId } = (await session.services.knowledge.createCategory('Thesis')).value;

  const { id } = await importSourceFile(
    session,
    await createExternalFile('Week 1.2 notes.txt', 'Text'),
    categoryId,
  );

  expect(await session.services.knowledge.getSource(id)).toMatchObject({
    title: 'Week 1.2 notes',
    kind: 'text',
    categoryId,
  });
});

test.each([
  ['Empty.txt', '', 'import_empty'],
  ['Letter.rtf', '{\\rtf1 Hello}', 'import_unsupported_type'],
  ['Broken.pdf', '%PDF-1.7 cut short', 'pdf_damaged'],
  ['Broken.png', 'not an image', 'image_damaged'],
])('refuses %s and keeps no file', async (name, content, failureCode) => {
  const session = await startServices();

  const result = await importSourceFile(session, await createExternalFile(name, content));

  expect(result).toMatchObject({ status: 'failed', failureCode });
  expect(await session.adapters.fileStore.listFiles(SOURCES_DIRECTORY)).toEqual([]);
});

test.each([
  ['text', 'a.txt'],
  ['pdf', 'a.pdf'],
  ['image', 'a.jpg'],
])('refuses an oversized %s file before copying it', async (kind, name) => {
  const session = await startServices();
  const file = { uri: 'file:///absent', name, mimeType: null, sizeBytes: MAX_FILE_BYTES[kind] + 1 };

  expect(await importSourceFile(session, file)).toMatchObject({ failureCode: `${kind}_too_large` });
});

test('imports a file whose provider reports no size', async () => {
  const session = await startServices();
  const file = { ...(await createExternalFile('a.txt', 'Text')), sizeBytes: 0 };

  expect(await importSourceFile(session, file)).toMatchObject({ status: 'imported' });
});

test('reports a file that cannot be copied', async () => {
  const session = await startServices();
  const file = { uri: 'file:///absent', name: 'a.txt', mimeType: null, sizeBytes: 4 };

  expect(await importSourceFile(session, file)).toMatchObject({ failureCode: 'import_unreadable' });
});

test('refuses a file that would cross the storage reserve', async () => {
  const session = await startServices();
  session.adapters.fileStore.setFreeBytes(500_000_001);

  const result = await importSourceFile(session, await createExternalFile('a.txt', 'Text'));

  expect(result).toMatchObject({ failureCode: 'insufficient_storage' });
});

test("releases the picker's copy of a refused file", async () => {
  const session = await startServices();
  const file = await createExternalFile('Slides.pptx', 'PK');

  await importSourceFile(session, file);

  expect(session.adapters.fileStore.releasedUris).toEqual([file.uri]);
});

test('keeps only the converted file of an image', async () => {
  const session = await startServices();

  const { id } = await importSourceFile(session, await createImageFile());

  expect(await session.adapters.fileStore.listFiles(SOURCES_DIRECTORY)).toEqual([
    `${SOURCES_DIRECTORY}/${id}.jpg`,
  ]);
});

test.each([
  ['copied', 'fileStore', 'copyExternalFile'],
  ['converted', 'imageConverter', 'convertToJpeg'],
])('leaves no source or file when cancelled while a file is %s', async (_stage, adapterName, methodName) => {
  const { services, adapters, waitUntilIdle } = await startServices();
  const { called, resume } = holdNextCall(adapters[adapterName], methodName);
  const importing = services.knowledge.importFiles([await createImageFile()]);
  await called;

  await services.knowledge.cancelImports((await services.knowledge.listImports()).map(({ id }) => id));
  resume();
  await importing;
  await waitUntilIdle();

  expect(await services.knowledge.countSources({ kind: 'all' })).toBe(0);
  expect(await adapters.fileStore.listFiles(SOURCES_DIRECTORY)).toEqual([]);
});

test('resumes an interrupted import once after a relaunch', async () => {
  const session = await startServices();
  const { called, resume } = holdNextCall(session.adapters.pdfTextExtractor, 'open');
  await session.services.knowledge.importFiles([await createPdfFile(['First page'])]);
  await called;

  const relaunching = session.relaunch();
  resume();
  const { services, waitUntilIdle } = await relaunching;
  await waitUntilIdle();

  expect((await services.knowledge.listSources()).sources).toMatchObject([{ title: 'Paper' }]);
});

test('reports a copy that a kill interrupted and deletes its partial file', async () => {
  const session = await startServices();
  const called = new Promise((resolve) =>
    jest.spyOn(session.adapters.fileStore, 'copyExternalFile').mockImplementationOnce(async (_file, path) => {
      resolve(await session.adapters.fileStore.writeBytes(path, 0, new Uint8Array([1])));
      await new Promise(() => {});
    }),
  );
  void session.services.knowledge.importFiles([await createExternalFile('a.txt', 'Text')]);
  await called;

  const { services, adapters } = await session.relaunch();

  expect(await services.knowledge.listImports()).toMatchObject([{ failureCode: 'import_interrupted' }]);
  expect(await adapters.fileStore.listFiles(SOURCES_DIRECTORY)).toEqual([]);
});

test('stops retrying a file during which the process keeps dying', async () => {
  const session = await startServices();
  const job = {
    id: 'a',
    fileName: 'Huge.pdf',
    kind: 'pdf',
    categoryId: 'general',
    status: 'queued',
    attemptCount: 5,
  };
  await session.context.db.insertInto('sourceImports').values(job).execute();

  const { services, waitUntilIdle } = await session.relaunch();
  await waitUntilIdle();

  expect(await services.knowledge.listImports()).toMatchObject([
    { status: 'blocked', failureCode: 'import_repeatedly_interrupted' },
  ]);
});

test('uses the default category if the chosen one is deleted during the import', async () => {
  const { services, adapters, waitUntilIdle } = await startServices();
  const { categoryId } = (await services.knowledge.createCategory('Thesis')).value;
  const { called, resume } = holdNextCall(adapters.imageConverter, 'convertToJpeg');
  const [id] = await services.knowledge.importFiles([await createImageFile()], categoryId);
  await called;

  await services.knowledge.deleteCategory(categoryId);
  resume();
  await waitUntilIdle();

  expect(await services.knowledge.getSource(id)).toMatchObject({ categoryId: 'general' });
});
