import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoShareSheet } from './expoShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeAll(() => new File(Paths.document, 'a1.m4a').write('audio'));

test.each([
  ['Week #3.m4a', 'file:///mock/cache/outgoing/Week%20%233.m4a'],
  ['[Week 3].m4a', 'file:///mock/cache/outgoing/%5BWeek%203%5D.m4a'],
  ['a1.m4a', 'file:///mock/document/a1.m4a'],
])('shares the file name %s from %s', async (fileName, expectedUri) => {
  await createExpoShareSheet().shareFile({ path: 'a1.m4a', fileName, mimeType: 'audio/mp4' });

  expect(shareAsync).toHaveBeenLastCalledWith(expectedUri, { mimeType: 'audio/mp4' });
});
