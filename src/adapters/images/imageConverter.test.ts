import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createPng } from '../../../test/support/createPng';
import { createImageConverter } from './imageConverter';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const converter = createImageConverter((path) => new File(Paths.document, path).uri);
const convertPhoto = () => converter.convertToJpeg('photo.import', 'photo.jpg', 1000);

/** A saved JPEG holds the extension of the file that its pixels were loaded from. */
function stubImage({ width = 800, height = 600, alpha = 255 } = {}) {
  const calls = { resize: jest.fn(), release: jest.fn() };
  function createImage(extension) {
    async function saveAsync({ format }) {
      const file = new File(Paths.cache, `result.${format}`);
      file.write(format === 'png' ? createPng([[0, 0, 0, 0, alpha]]) : extension);
      return { uri: file.uri };
    }
    return { width, height, extension, saveAsync, release() {} };
  }
  ImageManipulator.manipulate.mockImplementation((source) => ({
    ...calls,
    renderAsync: async () => createImage(source.extension ?? source.split('.').pop()),
  }));
  return calls;
}

afterEach(() => new Directory(Paths.document).list().forEach((entry) => entry.delete()));

test.each([
  ['landscape', { width: 4000, height: 3000 }, { width: 1000 }],
  ['portrait', { width: 3000, height: 4000 }, { height: 1000 }],
  ['small', { width: 800, height: 600 }, { width: 800 }],
])('limits only the longer side of a %s image', async (_name, size, expectedSize) => {
  const { resize } = stubImage(size);

  await convertPhoto();

  expect(resize).toHaveBeenNthCalledWith(1, expectedSize);
});

test.each([
  ['an opaque image from its own pixels', 255, 'import'],
  ['a transparent image from its flattened copy', 0, 'bmp'],
])('encodes %s', async (_name, alpha, expectedExtension) => {
  stubImage({ alpha });

  await convertPhoto();

  expect(await new File(Paths.document, 'photo.jpg').text()).toBe(expectedExtension);
});

test('leaves no file in the cache directory', async () => {
  stubImage({ alpha: 0 });

  await convertPhoto();

  expect(Paths.cache.list()).toEqual([]);
});

test('releases the native context of an undecodable image', async () => {
  const release = jest.fn();
  const renderAsync = () => Promise.reject(new Error('Could not load the image'));
  ImageManipulator.manipulate.mockReturnValue({ release, renderAsync });

  await expect(convertPhoto()).rejects.toThrow('Could not load');
  expect(release).toHaveBeenCalled();
});
