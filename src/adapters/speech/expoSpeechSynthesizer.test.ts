import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createExpoSpeechSynthesizer } from './expoSpeechSynthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

const VOICE = { id: 'cmn-cn-x-ccc-local', language: 'zh-CN' };
const speak = jest.mocked(Speech.speak);

function installVoices(...voices: [identifier: string, quality?: Speech.VoiceQuality][]) {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(
    voices.map(([identifier, quality = Speech.VoiceQuality.Default]) => ({
      identifier,
      name: identifier,
      quality,
      language: 'zh-CN',
    })),
  );
}

async function listVoiceIds() {
  return (await createExpoSpeechSynthesizer().listOfflineVoices()).map(({ id }) => id);
}

/** Resolves with the error of `operation` after `durationMs`. */
async function getErrorAfter(durationMs: number, operation: Promise<unknown>) {
  const error = operation.catch(String);
  await jest.advanceTimersByTimeAsync(durationMs);
  return error;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  installVoices([VOICE.id]);
  speak.mockImplementation((_, options) => void options?.onDone?.());
});

afterEach(() => jest.useRealTimers());

test("omits Android's network voices", async () => {
  installVoices(['cmn-cn-x-ccc-network'], [VOICE.id]);

  expect(await listVoiceIds()).toEqual([VOICE.id]);
});

test('lists enhanced voices first and novelty voices last', async () => {
  installVoices(
    ['com.apple.speech.synthesis.voice.Bells'],
    ['compact'],
    ['enhanced', Speech.VoiceQuality.Enhanced],
  );

  expect(await listVoiceIds()).toEqual(['enhanced', 'compact', 'com.apple.speech.synthesis.voice.Bells']);
});

test('times out when the engine never lists its voices', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockReturnValue(new Promise(() => {}));

  expect(await getErrorAfter(10_000, listVoiceIds())).toMatch('No voice list');
});

test('passes the voice with a bare language code', async () => {
  await createExpoSpeechSynthesizer().speak('你好', VOICE);

  expect(speak).toHaveBeenCalledWith('你好', expect.objectContaining({ voice: VOICE.id, language: 'zh' }));
});

test('speaks in silent mode', async () => {
  await createExpoSpeechSynthesizer().speak('你好', VOICE);

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

test.each(['uninstalled', 'cmn-cn-x-ccc-network'])(
  'gives the engine no text for the voice %s',
  async (id) => {
    installVoices(['cmn-cn-x-ccc-network']);

    await expect(createExpoSpeechSynthesizer().speak('你好', { id, language: 'zh-CN' })).rejects.toThrow(id);
    expect(speak).not.toHaveBeenCalled();
  },
);

test("splits text over Android's limit between sentences", async () => {
  await createExpoSpeechSynthesizer().speak('你好。'.repeat(2000), VOICE);

  expect(speak.mock.calls.map(([text]) => text)).toEqual(['你好。'.repeat(1333), '你好。'.repeat(667)]);
});

test('speaks no further piece after a stop by the system', async () => {
  speak.mockImplementation((_, options) => void options?.onStopped?.());

  await createExpoSpeechSynthesizer().speak('你好。'.repeat(2000), VOICE);

  expect(speak).toHaveBeenCalledTimes(1);
});

test('times out when no callback fires', async () => {
  speak.mockImplementation(() => {});

  expect(await getErrorAfter(10_000, createExpoSpeechSynthesizer().speak('你好', VOICE))).toMatch(
    'no start event',
  );
});

test('empties the native queue when a started utterance never ends', async () => {
  speak.mockImplementation((_, options) => void options?.onStart?.());

  await getErrorAfter(11_000, createExpoSpeechSynthesizer().speak('你好', VOICE));

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test("names the voice in Android's error, which has no message", async () => {
  speak.mockImplementation((_, options) => void options?.onError?.(new Error()));

  await expect(createExpoSpeechSynthesizer().speak('你好', VOICE)).rejects.toThrow(VOICE.id);
});

test('resolves on a stop that fires no callback', async () => {
  const synthesizer = createExpoSpeechSynthesizer();
  speak.mockImplementation(() => void synthesizer.stop());

  await expect(synthesizer.speak('你好', VOICE)).resolves.toBeUndefined();
});

test('stays silent after a stop during the voice check', async () => {
  const synthesizer = createExpoSpeechSynthesizer();

  await Promise.all([synthesizer.speak('你好', VOICE), synthesizer.stop()]);

  expect(speak).not.toHaveBeenCalled();
});
