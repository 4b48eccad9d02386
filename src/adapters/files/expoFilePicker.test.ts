import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { expoFilePicker } from './expoFilePicker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

test('returns no files when the user cancels', async () => {
  expect(await expoFilePicker.pickFiles(['pdf'], { allowsMultiple: true })).toEqual([]);
});

test('lets the picker copy files only on iOS', async () => {
  await expoFilePicker.pickFiles(['audio'], { allowsMultiple: true });

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
});

test('describes a photo that the camera returns without a name or a size', async () => {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.write('12345');
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: photo.uri, fileName: null }] });

  expect(await expoFilePicker.takePhoto()).toMatchObject([{ name: 'photo.jpg', sizeBytes: 5 }]);
});

test('reports a denied camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoFilePicker.takePhoto()).toBe('permission_denied');
});
