import type {
  AudioRecorder,
  MicrophonePermission,
  RecorderSession,
  RecorderStatus,
} from '../../src/ports/AudioRecorder';
import type { Clock } from '../../src/ports/Clock';
import type { FileStore } from '../../src/ports/FileStore';
import { ADTS_FRAME_DURATION_MS, createAdtsFrames } from './adtsFrames';

const CAPTURE_DIRECTORY = 'captures';
const WRITE_INTERVAL_MS = 1000;

interface Devices {
  clock: Clock;
  fileStore: FileStore;
}

/** Rises and falls like syllables within phrases. */
function getSpeechLevelDb(durationMs: number): number {
  return -48 + 44 * Math.abs(Math.sin(durationMs / 173) * (0.62 + 0.38 * Math.sin(durationMs / 611)));
}

function createFakeSession({ clock, fileStore }: Devices, path: string, isSilent: () => boolean) {
  let state: RecorderStatus['state'] = 'paused';
  let elapsedMs = 0;
  let resumedAt = 0;
  let frameCount = 0;
  let sizeBytes = 0;
  let pendingWrites = Promise.resolve();
  let cancelTimer = () => {};

  const getDurationMs = () => elapsedMs + (state === 'recording' ? clock.now() - resumedAt : 0);

  function flush(): Promise<void> {
    const newFrameCount = Math.floor(getDurationMs() / ADTS_FRAME_DURATION_MS) - frameCount;
    if (newFrameCount <= 0) return pendingWrites;
    const bytes = createAdtsFrames(newFrameCount, { isSilent: isSilent() });
    const offsetBytes = sizeBytes;
    frameCount += newFrameCount;
    sizeBytes += bytes.length;
    // Like a phone's recorder, the session stops when it cannot write.
    pendingWrites = pendingWrites
      .then(() => fileStore.writeBytes(path, offsetBytes, bytes))
      .catch(() => setState('stopped'));
    return pendingWrites;
  }

  function scheduleWrite(): void {
    cancelTimer = clock.setTimer(() => {
      void flush();
      scheduleWrite();
    }, WRITE_INTERVAL_MS);
  }

  function setState(nextState: RecorderStatus['state']): void {
    if (state === 'stopped') return;
    cancelTimer();
    elapsedMs = getDurationMs();
    resumedAt = clock.now();
    state = nextState;
    if (state === 'recording') scheduleWrite();
  }

  const session: RecorderSession = {
    path,
    record: async () => setState('recording'),
    pause: async () => setState('paused'),
    async stop() {
      setState('stopped');
      await flush();
    },
    getStatus: () => ({
      state,
      durationMs: state === 'stopped' ? 0 : getDurationMs(),
      levelDb: state === 'recording' && !isSilent() ? getSpeechLevelDb(getDurationMs()) : -160,
    }),
  };
  return { session, setState, flush };
}

/** Writes real ADTS AAC frames as the clock advances: a tone, or silence while the input is muted. */
export function createFakeAudioRecorder(devices: Devices) {
  let permission: MicrophonePermission = 'undetermined';
  let isInputSilent = false;
  let sessionCount = 0;
  let current: ReturnType<typeof createFakeSession> | null = null;

  const recorder: AudioRecorder = {
    captureDirectory: CAPTURE_DIRECTORY,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    async prepareSession() {
      if (permission === 'denied') throw new Error('The microphone permission is denied');
      if (current && current.session.getStatus().state !== 'stopped')
        throw new Error('A recorder session already exists');
      sessionCount += 1;
      const path = `${CAPTURE_DIRECTORY}/recording-${devices.clock.now()}-${sessionCount}.aac`;
      await devices.fileStore.writeBytes(path, 0, new Uint8Array(0));
      current = createFakeSession(devices, path, () => isInputSilent);
      return current.session;
    },
  };

  return {
    ...recorder,
    setPermission: (nextPermission: MicrophonePermission) => void (permission = nextPermission),
    setInputSilent(isSilent: boolean): void {
      void current?.flush();
      isInputSilent = isSilent;
    },
    /** Pauses, restarts or stops the session as the system does: with no event. */
    setSessionState: (state: RecorderStatus['state']) => current?.setState(state),
    getSessionState: () => current?.session.getStatus().state ?? null,
    /** Resolves when everything captured so far is in the file. */
    flush: async () => current?.flush(),
  };
}
