import { AudioStudioModule as nativeModule } from '@siteed/audio-studio';

import { createAudioStudioDecoder } from './audioStudioDecoder';

// The library's own JavaScript runs. Only its native module is replaced.
jest.mock('expo-modules-core', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const actual = jest.requireActual('expo-modules-core');
  const audioStudio = {
    events: new EventEmitter(),
    streamAudioData: jest.fn(async () => {}),
    cancelStreamAudioData: jest.fn(),
    acknowledgeStreamAudioChunk: jest.fn(),
  };
  return {
    ...actual,
    requireNativeModule: (name) => (name === 'AudioStudio' ? audioStudio : actual.requireNativeModule(name)),
    LegacyEventEmitter: class {
      addListener(name, listener) {
        audioStudio.events.on(name, listener);
        return { remove: () => audioStudio.events.off(name, listener) };
      }
    },
  };
});

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

function startDecoding({ startMs = 0, onChunk = jest.fn() } = {}) {
  jest.clearAllMocks();
  const controller = new AbortController();
  const decoder = createAudioStudioDecoder({ resolveUri: (path) => `file:///documents/${path}` });
  const result = decoder.decode('a.m4a', { startMs, signal: controller.signal, onChunk });
  const [[request]] = nativeModule.streamAudioData.mock.calls;
  const emit = (name, payload) =>
    nativeModule.events.emit(`AudioDataStream${name}`, { requestId: request.requestId, ...payload });
  return {
    controller,
    onChunk,
    request,
    result,
    emitChunk: (samples, fields) =>
      emit('Chunk', { samples, sampleRate: 16_000, channels: 1, chunkIndex: 0, ...fields }),
    emitComplete: () => emit('Complete', {}),
    emitError: (code) => emit('Error', { code: `ERR_AUDIO_STREAM_${code}`, message: code }),
  };
}

test('requests 16 kHz from the start offset', () => {
  expect(startDecoding({ startMs: 30_000 }).request).toMatchObject({
    fileUri: 'file:///documents/a.m4a',
    startTimeMs: 30_000,
    targetSampleRate: 16_000,
  });
});

test('mixes down the stereo that iOS returns in spite of channels: 1', async () => {
  const { emitChunk, emitComplete, onChunk, result } = startDecoding();

  emitChunk([0.5, 0, -0.5, -0.5], { channels: 2, isFinal: true });
  emitComplete();
  await result;

  expect(onChunk.mock.calls).toEqual([[Int16Array.of(8_192, -16_384)]]);
});

test('resamples audio that arrives at another rate', async () => {
  const { emitChunk, emitComplete, onChunk, result } = startDecoding();

  emitChunk(new Array(48_000).fill(0), { sampleRate: 48_000 });
  emitChunk([], { sampleRate: 48_000, isFinal: true });
  emitComplete();
  await result;

  expect(onChunk.mock.calls.flatMap(([samples]) => [...samples])).toHaveLength(16_000);
});

test('skips the empty final chunk', async () => {
  const { emitChunk, emitComplete, onChunk, result } = startDecoding();

  emitChunk([], { isFinal: true });
  emitComplete();
  await result;

  expect(onChunk).not.toHaveBeenCalled();
});

test('does not acknowledge a chunk while onChunk is running', async () => {
  const { emitChunk } = startDecoding({ onChunk: () => new Promise(() => {}) });

  emitChunk([0.1]);
  await flushPromises();

  expect(nativeModule.acknowledgeStreamAudioChunk).not.toHaveBeenCalled();
});

test('drops the chunks that were buffered before an abort', async () => {
  const { controller, emitChunk, emitError, onChunk, result } = startDecoding();
  emitChunk([0.1]);

  controller.abort();
  emitError('CANCELLED');
  await result;

  expect(onChunk).not.toHaveBeenCalled();
});

test("rejects with onChunk's own error", async () => {
  const error = new Error('The model cannot decode this window');
  const { emitChunk, result } = startDecoding({ onChunk: () => Promise.reject(error) });

  emitChunk([0.1]);

  await expect(result).rejects.toBe(error);
});

test('waits for a running onChunk before it rejects with a native error', async () => {
  const { emitChunk, emitError, result } = startDecoding({ onChunk: () => new Promise(() => {}) });
  const onRejected = jest.fn();
  result.catch(onRejected);
  emitChunk([0.1]);
  await flushPromises();

  emitError('DECODE_FAILED');
  await flushPromises();

  expect(onRejected).not.toHaveBeenCalled();
});

test('resumes after the last delivered sample when the native decoder fails midway', async () => {
  const { emitChunk, emitError } = startDecoding({ startMs: 30_000 });
  emitChunk(new Array(16_000).fill(0));
  await flushPromises();

  emitError('DECODE_FAILED');
  await flushPromises();

  expect(nativeModule.streamAudioData).toHaveBeenLastCalledWith(
    expect.objectContaining({ startTimeMs: 31_000 }),
  );
});

test.each([
  ['UNSUPPORTED_FORMAT', 'unsupported'],
  ['DECODE_FAILED', 'unsupported'],
  ['FILE_NOT_FOUND', 'ERR_AUDIO_STREAM_FILE_NOT_FOUND'],
])('rejects a native %s with code %s', async (nativeCode, code) => {
  const { emitError, result } = startDecoding();

  emitError(nativeCode);

  await expect(result).rejects.toMatchObject({ code });
});
