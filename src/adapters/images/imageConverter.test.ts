import { ImageManipulator } from 'expo-image-manipulator';

import { createImageConverter } from './imageConverter';

const mockMove = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { uri, parentDirectory: { create() {} }, move: (destination) => mockMove(uri, destination.uri) };
  },
}));

const converter = createImageConverter((path) => `file:///documents/${path}`);

function stubImage(size) {
  const image = { ...size, release: jest.fn(), saveAsync: async () => ({ uri: 'file:///cache/result.jpg' }) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn(async () => image) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  ['landscape', { width: 4000, height: 3000 }, [[{ width: 1000 }]]],
  ['portrait', { width: 3000, height: 4000 }, [[{ height: 1000 }]]],
  ['small', { width: 800, height: 600 }, []],
])('limits only the longer side of a %s image', async (_name, size, expectedCalls) => {
  const context = stubImage(size);

  await converter.convertToJpeg('photo.import', 'photo.jpg', 1000);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('moves the result out of the cache directory', async () => {
  stubImage({ width: 800, height: 600 });

  await converter.convertToJpeg('photo.import', 'photo.jpg', 1000);

  expect(mockMove).toHaveBeenLastCalledWith('file:///cache/result.jpg', 'file:///documents/photo.jpg');
});

test('releases the native context of an undecodable image', async () => {
  const context = stubImage({});
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(converter.convertToJpeg('photo.import', 'photo.jpg', 1000)).rejects.toThrow('Could not load');
  expect(context.release).toHaveBeenCalled();
});
