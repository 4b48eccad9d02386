import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';

import { createExpoShareReceiver } from './expoShareReceiver';

jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const URL_PAYLOAD = { shareType: 'url', value: 'https://example.org/article', mimeType: 'text/plain' };

function getBatch({ payloads = [], initialUrl = null }) {
  jest.clearAllMocks();
  getSharedPayloads.mockReturnValue(payloads);
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  return createExpoShareReceiver().getPendingBatch();
}

test('passes a shared URL as text without resolving it, which would fetch it', async () => {
  const { items } = await getBatch({ payloads: [URL_PAYLOAD] });

  expect(items).toEqual([{ kind: 'text', text: URL_PAYLOAD.value }]);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test.each([
  ['audio', 'audio/ogg'],
  ['text', 'text/markdown'],
])('names an Android file of share type %s from its resolved payload', async (shareType, mimeType) => {
  getResolvedSharedPayloadsAsync.mockResolvedValue([{ originalName: 'Week 3' }]);

  const { items } = await getBatch({ payloads: [{ shareType, mimeType, value: 'content://media/7' }] });

  expect(items).toMatchObject([{ kind: 'file', file: { name: 'Week 3', mimeType } }]);
});

test('clears the payloads when the batch is acknowledged', async () => {
  const batch = await getBatch({ payloads: [URL_PAYLOAD] });

  await batch.acknowledge();

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

test('keeps a share that arrived before the previous one was acknowledged', async () => {
  const batch = await getBatch({ payloads: [URL_PAYLOAD] });
  getSharedPayloads.mockReturnValue([{ shareType: 'text', value: 'Newer' }]);

  await batch.acknowledge();

  expect(clearSharedPayloads).not.toHaveBeenCalled();
});

test('receives a file that Android opened on a cold start', async () => {
  const { items } = await getBatch({ initialUrl: 'content://downloads/talk.mp3' });

  expect(items).toMatchObject([{ kind: 'file', file: { name: 'talk.mp3' } }]);
});

test('ignores the link that announces a share', async () => {
  expect(await getBatch({ initialUrl: 'ondeviceknowledgebase://expo-sharing' })).toBeNull();
});

test('deletes a copy that iOS opened once it is acknowledged', async () => {
  const copy = new File(Paths.document, 'Inbox/talk.m4a');
  copy.create({ intermediates: true });
  const batch = await getBatch({});

  await batch.acknowledge();

  expect(copy.exists).toBe(false);
});

test('delivers an Android file whose name cannot be resolved', async () => {
  getResolvedSharedPayloadsAsync.mockRejectedValue(new Error('java.lang.SecurityException'));

  const { items } = await getBatch({ payloads: [{ shareType: 'audio', value: 'content://media/7' }] });

  expect(items).toMatchObject([{ kind: 'file', file: { uri: 'content://media/7', sizeBytes: 0 } }]);
});

test('receives a file that opened a new Android activity in the running process', async () => {
  getSharedPayloads.mockReturnValue([]);
  Linking.getInitialURL.mockResolvedValue(null);
  const receiver = createExpoShareReceiver();
  await receiver.getPendingBatch();

  Linking.getInitialURL.mockResolvedValue('content://downloads/talk.mp3');

  expect((await receiver.getPendingBatch()).items).toMatchObject([{ file: { name: 'talk.mp3' } }]);
});

test('delivers the initial URL once', async () => {
  getSharedPayloads.mockReturnValue([]);
  Linking.getInitialURL.mockResolvedValue('content://downloads/talk.mp3');
  const receiver = createExpoShareReceiver();

  await (await receiver.getPendingBatch()).acknowledge();

  expect(await receiver.getPendingBatch()).toBeNull();
});
