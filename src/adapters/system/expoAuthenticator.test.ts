import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { expoAuthenticator } from './expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [0, { success: false, error: 'not_enrolled' }, 'unavailable'],
  [1, { success: false, error: 'not_available' }, 'cancelled'],
  [1, { success: true }, 'success'],
])('at security level %i, maps the result %j to %s', async (level, result, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  authenticateAsync.mockResolvedValue(result);

  expect(await expoAuthenticator.authenticate({ message: 'Unlock', cancelLabel: 'Cancel' })).toBe(expected);
});
