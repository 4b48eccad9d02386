import { setAudioModeAsync, type AudioMode } from 'expo-audio';

// setAudioModeAsync resets every omitted field, and on iOS `allowsRecording: false` stops a running recorder.
// This module is therefore its only caller, and always passes a complete mode.

const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
  // Lock-screen controls require exclusive audio focus.
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

let currentMode = PLAYBACK_MODE;

/** Call before playing. While a recorder session exists, the recording mode stays, which also allows playback. */
export function applyPlaybackMode(): Promise<void> {
  return setAudioModeAsync(currentMode);
}

/** Call before constructing a recorder, which reads the mode once. */
export function enterRecordingMode(continuesInBackground: boolean): Promise<void> {
  currentMode = { ...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording: continuesInBackground };
  return setAudioModeAsync(currentMode);
}

export function leaveRecordingMode(): Promise<void> {
  currentMode = PLAYBACK_MODE;
  return setAudioModeAsync(currentMode);
}
