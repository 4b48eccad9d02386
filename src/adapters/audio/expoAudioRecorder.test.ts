import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { PermissionsAndroid, Platform } from 'react-native';

import { applyPlaybackMode } from './audioMode';
import { createExpoAudioRecorder } from './expoAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: jest.fn(),
  requestNotificationPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setAudioModeAsync: jest.fn(async () => {}),
}));

/** Follows expo-audio's native recorders. `isRecording` is the device's state; `status` is what expo-audio believes. */
function createNativeRecorder() {
  const status = { canRecord: true, isRecording: false, durationMillis: 0 };
  const recorder = {
    status,
    uri: 'file:///documents/Captures/recording-1.aac',
    isRecording: false,
    getStatus: () => ({ ...status }),
    addListener: jest.fn(() => ({ remove() {} })),
    prepareToRecordAsync: jest.fn(async () => {}),
    record() {
      if (status.isRecording) throw new Error('IllegalStateException');
      status.isRecording = recorder.isRecording = true;
    },
    pause() {
      if (!status.isRecording) throw new Error('IllegalStateException');
      status.isRecording = recorder.isRecording = false;
    },
    stop: jest.fn(async () => {}),
    release: jest.fn(),
  };
  return recorder;
}

let native;
const getLastMode = () => setAudioModeAsync.mock.lastCall[0];
const prepareSession = (recorder = createExpoAudioRecorder()) =>
  recorder.prepareSession({ continuesInBackground: true, maxSizeBytes: 1_000_000 });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  native = createNativeRecorder();
  AudioModule.AudioRecorder.mockImplementation(() => native);
  requestNotificationPermissionsAsync.mockResolvedValue({ granted: true });
});

test('records mono ADTS AAC into the document directory', async () => {
  await prepareSession();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      directory: 'document',
      extension: '.aac',
      numberOfChannels: 1,
      ...Platform.select({
        ios: { outputFormat: 'aac ' },
        android: { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize: 1_000_000 },
      }),
    }),
  );
});

test('returns a path relative to the document directory', async () => {
  const expectedPath = Platform.select({
    ios: 'ExpoAudio/recording-1.aac',
    android: 'Audio/recording-1.aac',
  });

  expect((await prepareSession()).path).toBe(expectedPath);
});

test('allows background recording before it constructs the recorder', async () => {
  await prepareSession();

  expect(getLastMode()).toMatchObject({ allowsRecording: true, allowsBackgroundRecording: true });
  expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    AudioModule.AudioRecorder.mock.invocationCallOrder[0],
  );
});

test('records in the foreground only on Android when notifications are denied', async () => {
  requestNotificationPermissionsAsync.mockResolvedValue({ granted: false });

  const { isBackgroundDenied } = await prepareSession();

  expect(isBackgroundDenied).toBe(Platform.OS === 'android');
  expect(getLastMode().allowsBackgroundRecording).toBe(Platform.OS === 'ios');
});

test.each([
  [true, 0],
  [false, 1],
])('with granted: %s, requests the microphone %d times', async (granted, requestCount) => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted });

  await createExpoAudioRecorder().requestPermission();

  expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(requestCount);
});

test('does not request a notification permission that is granted', async () => {
  PermissionsAndroid.check.mockResolvedValue(true);

  await prepareSession();

  expect(requestNotificationPermissionsAsync).not.toHaveBeenCalled();
});

test('keeps the recording mode when a player applies its own', async () => {
  await prepareSession();

  await applyPlaybackMode();

  expect(getLastMode().allowsRecording).toBe(true);
});

test.each(['record', 'pause'])('ignores a repeated %s, on which Android throws', async (method) => {
  const session = await prepareSession();
  await session.record();
  await session[method]();

  await expect(session[method]()).resolves.toBeUndefined();
});

test('resumes after iOS halted the device while expo-audio still reports recording', async () => {
  const session = await prepareSession();
  await session.record();
  native.isRecording = false;

  await session.record();

  expect(native.isRecording).toBe(true);
});

test("is stopped after the notification's Stop", async () => {
  const session = await prepareSession();

  native.status.canRecord = false;

  expect(session.getStatus().state).toBe('stopped');
});

test('is stopped after an encoder error that changes no status', async () => {
  const session = await prepareSession();
  await session.record();

  native.addListener.mock.lastCall[1]({ isFinished: true, hasError: true });

  expect(session.getStatus().state).toBe('stopped');
});

test('releases the recorder and the recording mode when stopping fails', async () => {
  const session = await prepareSession();
  native.stop.mockRejectedValue(new Error('Permission revoked'));

  await expect(session.stop()).rejects.toThrow('Permission revoked');

  expect(native.release).toHaveBeenCalled();
  expect(getLastMode().allowsRecording).toBe(false);
});

test('refuses a second session', async () => {
  const recorder = createExpoAudioRecorder();
  await prepareSession(recorder);

  await expect(prepareSession(recorder)).rejects.toThrow('already exists');
});

test('allows another session after preparing failed', async () => {
  const recorder = createExpoAudioRecorder();
  native.prepareToRecordAsync.mockRejectedValueOnce(new Error('Session activation failed'));
  await prepareSession(recorder).catch(() => {});

  await expect(prepareSession(recorder)).resolves.toBeDefined();
});
