import { randomBytes } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';

import { createTemporaryDirectory } from '../../test/support/temporaryFiles';
import { createNodeFileStore } from '../node/nodeFileStore';
import { createFakeZipArchiver } from './zipArchiver';

const ignoreProgress = () => {};

async function createArchiver(path, bytes) {
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  await fileStore.writeBytes(path, 0, bytes);
  return { fileStore, archiver: createFakeZipArchiver(fileStore) };
}

test.each([0, 10, 2_500_000])('restores a nested file of %i bytes', async (sizeBytes) => {
  const { fileStore, archiver } = await createArchiver('input/nested/file', randomBytes(sizeBytes));

  await archiver.zipDirectory('input', 'archive.zip', ignoreProgress);
  await archiver.unzipArchive('archive.zip', 'output', ignoreProgress);

  expect(await fileStore.computeSha256('output/nested/file')).toBe(
    await fileStore.computeSha256('input/nested/file'),
  );
});

test('sums the uncompressed sizes', async () => {
  const archive = zipSync({ first: new Uint8Array(1000), second: new Uint8Array(24) });
  const { archiver } = await createArchiver('archive.zip', archive);

  expect(await archiver.getUncompressedSizeBytes('archive.zip')).toBe(1024);
});

test('rejects an entry with a changed byte', async () => {
  const archive = zipSync({ file: new Uint8Array(1000) }, { level: 0 }).fill(1, 500, 501);
  const { archiver } = await createArchiver('archive.zip', archive);

  await expect(archiver.unzipArchive('archive.zip', 'output', ignoreProgress)).rejects.toThrow('CRC-32');
});

test('rejects a truncated archive', async () => {
  const { archiver } = await createArchiver('archive.zip', zipSync({ file: strToU8('text') }).slice(0, -5));

  await expect(archiver.unzipArchive('archive.zip', 'output', ignoreProgress)).rejects.toThrow('zip record');
});

test('rejects an entry outside the output directory', async () => {
  const { archiver } = await createArchiver('archive.zip', zipSync({ '../file': strToU8('text') }));

  await expect(archiver.unzipArchive('archive.zip', 'output', ignoreProgress)).rejects.toThrow('outside');
});
