import { subscribe, zip } from 'react-native-zip-archive';

import { createNativeZipArchiver } from './nativeZipArchiver';

jest.mock('react-native-zip-archive', () => ({ BEST_SPEED: 1, subscribe: jest.fn(), zip: jest.fn() }));

const archiver = createNativeZipArchiver((path) => `/documents/${path}`);
const remove = jest.fn();

beforeEach(() => subscribe.mockReturnValue({ remove }));

test('reports progress whichever path the event names', async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(async () => subscribe.mock.lastCall[0]({ progress: 0.5, filePath: '' }));

  await archiver.zipDirectory('contents', 'backup.zip', onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('stops listening when the operation fails', async () => {
  remove.mockClear();
  zip.mockRejectedValue(new Error('ERR_ZIP'));

  await expect(archiver.zipDirectory('contents', 'backup.zip', () => {})).rejects.toThrow('ERR_ZIP');

  expect(remove).toHaveBeenCalledTimes(1);
});
