import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import nativeScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';

import { expoAuthenticator } from './expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  allowScreenCapture: jest.fn(),
  preventScreenCapture: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('sets FLAG_SECURE on each request, so that a recreated Android activity gets it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await expoAuthenticator.setAppSwitcherHidden(true);

  await expoAuthenticator.setAppSwitcherHidden(true);

  expect(nativeScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(2);
});

test.each([
  [0, { success: false, error: 'not_enrolled' }, 'unavailable'],
  [1, { success: false, error: 'not_available' }, 'cancelled'],
  [1, { success: true }, 'success'],
])('at security level %i, maps the result %j to %s', async (level, result, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  authenticateAsync.mockResolvedValue(result);

  expect(await expoAuthenticator.authenticate({ message: 'Unlock', cancelLabel: 'Cancel' })).toBe(expected);
});
