import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioRecorder as NativeRecorder,
} from 'expo-audio';
import { PermissionsAndroid, Platform } from 'react-native';

import type {
  AudioRecorder,
  MicrophonePermission,
  RecorderSession,
  RecorderSessionOptions,
  RecorderStatus,
} from '../../ports/AudioRecorder';
import { enterRecordingMode, leaveRecordingMode } from './audioMode';

/** expo-audio chooses this subdirectory of the document directory, which is the `FileStore` root. */
const CAPTURE_DIRECTORY = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
const SILENCE_LEVEL_DB = -160;
const STOPPED_STATUS: RecorderStatus = { state: 'stopped', durationMs: 0, levelDb: SILENCE_LEVEL_DB };
const ANDROID_13_API_LEVEL = 33;

/** Mono ADTS AAC, which stays decodable when it is cut off. The native constructor takes flattened options. */
function createRecorderOptions(maxSizeBytes: number | undefined) {
  const platformOptions =
    Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
      : { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize: maxSizeBytes };
  return {
    directory: 'document' as const,
    extension: '.aac',
    sampleRate: 24_000,
    numberOfChannels: 1,
    bitRate: 48_000,
    isMeteringEnabled: true,
    ...platformOptions,
  };
}

// On Android even a request for a granted permission pauses the activity. The app then counts as being in the
// background, which stops inference and unloads the engines, so both permissions are checked first.

async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted ? 'granted' : (await requestRecordingPermissionsAsync()).status;
}

/** From Android 13, preparing a background recorder throws without the notification permission. */
async function requestBackgroundPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return true;
  if (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

async function releaseRecorder(recorder: NativeRecorder | undefined): Promise<void> {
  recorder?.release();
  await leaveRecordingMode();
}

function createSession(recorder: NativeRecorder): RecorderSession {
  const fileName = recorder.uri?.split('/').pop();
  if (!fileName) throw new Error(`The prepared recorder's uri (${recorder.uri}) names no file`);
  let isFinished = false;
  // After an encoder error on Android, or a media services reset on iOS, only this event says that the file ended.
  const subscription = recorder.addListener('recordingStatusUpdate', (event) => {
    isFinished ||= event.isFinished;
  });

  function getStatus(): RecorderStatus {
    if (isFinished) return STOPPED_STATUS;
    const { canRecord, isRecording, durationMillis, metering } = recorder.getStatus();
    if (!canRecord) return STOPPED_STATUS;
    // When iOS halts AVAudioRecorder before expo-audio hears of the interruption, the status keeps saying
    // "recording", its duration keeps growing and record() does nothing. Pausing corrects that state.
    if (isRecording && !recorder.isRecording) recorder.pause();
    return {
      state: recorder.isRecording ? 'recording' : 'paused',
      durationMs: durationMillis,
      levelDb: metering ?? SILENCE_LEVEL_DB,
    };
  }

  async function stopRecorder(): Promise<void> {
    isFinished = true;
    subscription.remove();
    try {
      await recorder.stop();
    } finally {
      await releaseRecorder(recorder);
    }
  }

  return {
    path: `${CAPTURE_DIRECTORY}/${fileName}`,
    // Android's MediaRecorder throws when it is started or paused twice.
    async record() {
      if (getStatus().state === 'paused') recorder.record();
    },
    async pause() {
      if (getStatus().state === 'recording') recorder.pause();
    },
    stop: stopRecorder,
    getStatus,
  };
}

async function openSession({
  continuesInBackground,
  maxSizeBytes,
}: RecorderSessionOptions): Promise<RecorderSession> {
  const isBackgroundDenied = continuesInBackground && !(await requestBackgroundPermission());
  let recorder: NativeRecorder | undefined;
  try {
    await enterRecordingMode(continuesInBackground && !isBackgroundDenied);
    recorder = new AudioModule.AudioRecorder(createRecorderOptions(maxSizeBytes));
    await recorder.prepareToRecordAsync();
    return { ...createSession(recorder), isBackgroundDenied };
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
}

export function createExpoAudioRecorder(): AudioRecorder {
  // A second session would reset the audio mode when it ends, which stops the first one on iOS.
  let hasSession = false;

  return {
    captureDirectory: CAPTURE_DIRECTORY,
    requestPermission: requestMicrophonePermission,
    async prepareSession(options) {
      if (hasSession) throw new Error('A recorder session already exists');
      hasSession = true;
      try {
        const session = await openSession(options);
        let stopping: Promise<void> | undefined;
        return { ...session, stop: () => (stopping ??= session.stop().finally(() => (hasSession = false))) };
      } catch (error) {
        hasSession = false;
        throw error;
      }
    },
  };
}
