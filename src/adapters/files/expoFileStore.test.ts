import { Directory, File, Paths } from 'expo-file-system';

import { createExpoFileStore } from './expoFileStore';

// jest-expo backs expo-file-system with the library's own in-memory file system.
const hashFile = jest.fn(async () => 'ABC123');
const unlink = jest.fn(async () => {});
const fileStore = createExpoFileStore({ hash: hashFile, unlink });
const readAll = async (path) => [...(await fileStore.readBytes(path, 0, 100))];

function createFile(...segments) {
  const file = new File(...segments);
  file.create({ intermediates: true });
  file.write('x');
  return file;
}

afterEach(() =>
  [Paths.document, Paths.cache].flatMap((directory) => directory.list()).forEach((entry) => entry.delete()),
);

test('creates the file and its directories on the first write', async () => {
  await fileStore.writeBytes('a/b/c.bin', 0, Uint8Array.of(1, 2));

  expect(await readAll('a/b/c.bin')).toEqual([1, 2]);
});

test('overwrites a range without truncating the file', async () => {
  await fileStore.writeBytes('c.bin', 0, Uint8Array.of(1, 2, 3));

  await fileStore.writeBytes('c.bin', 1, Uint8Array.of(9));

  expect(await readAll('c.bin')).toEqual([1, 9, 3]);
});

test('returns a null size for a missing file', async () => {
  expect(await fileStore.getSizeBytes('missing.bin')).toBeNull();
});

test('lists nested files by their relative paths', async () => {
  createFile(Paths.document, 'library/sources/a.pdf');

  expect(await fileStore.listFiles('library')).toEqual(['library/sources/a.pdf']);
});

// The in-memory move always nests a directory. Both native ones rename it when the destination is absent.
test('moves a directory to an absent destination whose parent exists', async () => {
  createFile(Paths.document, 'staged/content.db');
  const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValueOnce();

  await fileStore.move('staged', 'parent/library');

  const [destination] = move.mock.lastCall;
  expect([destination.name, destination.exists, destination.parentDirectory.exists]).toEqual([
    'library',
    false,
    true,
  ]);
});

test('refuses to move a directory into an existing one', async () => {
  createFile(Paths.document, 'staged/content.db');
  new Directory(Paths.document, 'library').create();

  await expect(fileStore.move('staged', 'library')).rejects.toThrow('destinationPath (library) exists');
});

test('accepts the deletion of a missing path', async () => {
  await expect(fileStore.delete('missing')).resolves.toBeUndefined();
});

test('deletes a file', async () => {
  const file = createFile(Paths.document, 'library/a.pdf');

  await fileStore.delete('library/a.pdf');

  expect(file.exists).toBe(false);
});

test('deletes a directory off the JavaScript thread, by its plain path', async () => {
  createFile(Paths.document, 'temporary/backup/a.txt');

  await fileStore.delete('temporary/backup');

  expect(unlink).toHaveBeenCalledWith('/mock/document/temporary/backup');
});

test('hashes by a plain path, which is what blob-util takes', async () => {
  expect(await fileStore.computeSha256('models/a.bin')).toBe('abc123');
  expect(hashFile).toHaveBeenCalledWith('/mock/document/models/a.bin', 'sha256');
});

test.each([
  ['a picker copy', () => createFile(Paths.cache, 'DocumentPicker/a.pdf'), false],
  ['an opened copy', () => createFile(Paths.document, 'Inbox/a.pdf'), false],
  ["the user's own file", () => createFile(Paths.bundle, 'a.pdf'), true],
])('after the release of %s, exists is as expected', async (_name, createExternalFile, exists) => {
  const file = createExternalFile();

  await fileStore.releaseExternalFile({ uri: file.uri });

  expect(file.exists).toBe(exists);
});

test.each([
  ['DocumentPicker/a.pdf', false],
  ['ImagePicker/a.jpg', false],
  ['ImageManipulator/a.jpg', false],
  ['expo-sharing/1/a.mp3', false],
  ['outgoing/a.txt', false],
  ['ExponentAsset-1.ttf', true],
])('after the deletion of cached copies, the cache file %s has exists = %s', async (path, exists) => {
  const file = createFile(Paths.cache, path);

  await fileStore.deleteCachedCopies();

  expect(file.exists).toBe(exists);
});
