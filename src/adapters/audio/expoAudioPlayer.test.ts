import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createListeners } from '../../../dev/fakes/listeners';
import { createExpoAudioPlayer } from './expoAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const TRACK = { path: 'library/recordings/a.m4a', title: 'Lecture 7' };
const IDLE_STATUS = {
  currentTime: 0,
  playbackRate: 1,
  playing: false,
  timeControlStatus: 'paused',
  didJustFinish: false,
  error: null,
};

/** Follows expo-audio 57's Swift and Kotlin: `replace` returns at once, and events report the result. */
function createNativePlayer() {
  const listeners = createListeners();
  const native = {
    isLoaded: false,
    /** On iOS each activation adds the remote command handlers again. */
    activationCount: 0,
    lockScreenTitle: null,
    replace: jest.fn(() => (native.isLoaded = false)),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen(_isActive, { title }) {
      native.activationCount += 1;
      native.lockScreenTitle = title;
    },
    updateLockScreenMetadata: ({ title }) => (native.lockScreenTitle = title),
    clearLockScreenControls: () => (native.lockScreenTitle = null),
    addListener: (_eventName, listener) => ({ remove: listeners.subscribe(listener) }),
    emitStatus: (fields = {}) => listeners.notify({ ...IDLE_STATUS, isLoaded: native.isLoaded, ...fields }),
  };
  return native;
}

function createPlayer() {
  const native = createNativePlayer();
  jest.mocked(createAudioPlayer).mockReturnValue(native);
  const player = createExpoAudioPlayer((path) => `file:///documents/${path}`);
  const statuses = [];
  player.subscribe((status) => statuses.push(status));

  async function startLoading(track = TRACK) {
    const loading = player.load(track);
    await jest.advanceTimersByTimeAsync(0);
    return { loading };
  }

  async function loadTrack(track = TRACK) {
    const { loading } = await startLoading(track);
    native.isLoaded = true;
    native.emitStatus();
    await loading;
  }

  return { native, player, statuses, startLoading, loadTrack };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the audio session active, so that a pause does not end a recording', () => {
  createPlayer();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    null,
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
});

test('loads the resolved URI', async () => {
  const { native, loadTrack } = createPlayer();

  await loadTrack();

  expect(native.replace).toHaveBeenCalledWith({ uri: 'file:///documents/library/recordings/a.m4a' });
});

test('rejects with the error of a status event', async () => {
  const { native, startLoading } = createPlayer();
  const { loading } = await startLoading();

  native.emitStatus({ error: 'Source error' });

  await expect(loading).rejects.toThrow('Source error');
});

test('a queued event of the previous source does not complete a load', async () => {
  const { native, startLoading } = createPlayer();
  const { loading } = await startLoading();

  native.emitStatus({ isLoaded: true });
  jest.runAllTimers();

  await expect(loading).rejects.toThrow('no status within');
});

test('seeks in seconds with zero tolerance', async () => {
  const { native, player, loadTrack } = createPlayer();
  await loadTrack();

  await player.seekTo(12_640);

  expect(native.seekTo).toHaveBeenCalledWith(12.64, 0, 0);
});

test('enables background and silent-mode playback before it plays', async () => {
  const { player, loadTrack } = createPlayer();
  await loadTrack();

  await player.play();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    }),
  );
});

test.each([
  ['seconds', { currentTime: 12.6399999 }, { positionMs: 12_640 }],
  ['waiting for data', { timeControlStatus: 'waitingToPlayAtSpecifiedRate' }, { isPlaying: true }],
  ['the end', { didJustFinish: true, timeControlStatus: 'playing' }, { isPlaying: false, hasEnded: true }],
  ['an error', { error: 'Source error', playing: true }, { isPlaying: false, errorMessage: 'Source error' }],
])('translates a status with %s', async (_, nativeStatus, expectedStatus) => {
  const { native, statuses, loadTrack } = createPlayer();
  await loadTrack();

  native.emitStatus(nativeStatus);

  expect(statuses).toMatchObject([expectedStatus]);
});

test('pauses at the end, so that ExoPlayer does not restart on the next seek', async () => {
  const { native, loadTrack } = createPlayer();
  await loadTrack();
  native.pause.mockClear();

  native.emitStatus({ didJustFinish: true });

  expect(native.pause).toHaveBeenCalled();
});

test('pauses an unloaded track that the lock screen starts', async () => {
  const { native, player, loadTrack } = createPlayer();
  await loadTrack();
  await player.unload();
  native.pause.mockClear();

  native.emitStatus({ playing: true });

  expect(native.pause).toHaveBeenCalled();
});

describe('the lock screen', () => {
  async function playTwoTracks() {
    const { native, player, loadTrack } = createPlayer();
    await loadTrack();
    await player.play();
    await loadTrack({ ...TRACK, title: 'Lecture 8' });
    await player.play();
    await player.play();
    return { native, player };
  }

  test('shows the title of the playing track', async () => {
    const { native } = await playTwoTracks();

    expect(native.lockScreenTitle).toBe('Lecture 8');
  });

  test('is activated once on iOS, and once per track on Android', async () => {
    const { native } = await playTwoTracks();

    expect(native.activationCount).toBe(Platform.select({ ios: 1, android: 2 }));
  });

  test('shows no title after an unload', async () => {
    const { native, player } = await playTwoTracks();

    await player.unload();

    expect(native.lockScreenTitle).toBeFalsy();
  });
});

test('restores the selected rate when the player resumes at normal speed', async () => {
  const { native, player, loadTrack } = createPlayer();
  await loadTrack();
  player.setRate(1.5);
  native.setPlaybackRate.mockClear();

  native.emitStatus({ playing: true, playbackRate: 1 });

  expect(native.setPlaybackRate).toHaveBeenCalledWith(1.5, 'medium');
});
