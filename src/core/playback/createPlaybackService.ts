import { type } from 'arktype';
import { atom } from 'jotai/vanilla';

import type { PlayerStatus } from '../../ports/AudioPlayer';
import type { RecordingService } from '../recordings/createRecordingService';
import type { CoreContext } from '../runtime/CoreContext';
import { createSettingAtom } from '../runtime/settingAtom';
import { clampPosition, type PlaybackState } from './playbackState';
import { findTrack, saveTrackPosition, type Track } from './trackStore';

/** The most listening progress that a killed process loses. */
const POSITION_SAVE_INTERVAL_MS = 5_000;

/** Owns the one audio player. Commands run in call order and never reject: a failure sets `status`. */
export function createPlaybackService(
  { adapters, db, changes, store, tasks }: CoreContext,
  { recordings }: { recordings: RecordingService },
) {
  const { audioPlayer } = adapters;
  const stateAtom = atom<PlaybackState | null>(null);
  const positionMsAtom = atom(0);
  const rateAtom = createSettingAtom(adapters.keyValueStore, 'playbackRate', type('0.5 <= number <= 2'), 1);
  /** The speaker's output would be captured, so nothing plays during a recording. */
  const isBlockedAtom = atom((get) => get(recordings.recorder.stateAtom) !== null);

  let track: Track | undefined;
  let lastCommand = Promise.resolve();
  let pendingSeekCount = 0;

  const isReady = () => store.get(stateAtom)?.status === 'ready';
  const isPlaying = () => store.get(stateAtom)?.isPlaying === true;

  function updateState(fields: Partial<PlaybackState>): void {
    store.set(stateAtom, (state) => state && { ...state, ...fields });
  }

  function handleError(error: unknown): void {
    updateState({ status: 'failed', isPlaying: false });
    adapters.errorReporter.report(error, 'playback');
  }

  function enqueueCommand(command: () => Promise<void>): Promise<void> {
    if (tasks.shutdownSignal.aborted) return lastCommand;
    lastCommand = lastCommand.then(command).catch(handleError);
    tasks.track(lastCommand);
    return lastCommand;
  }

  function savePosition(positionMs: number): void {
    if (!track || track.playbackPositionMs === positionMs) return;
    const { id } = track;
    track.playbackPositionMs = positionMs;
    tasks.run('save playback position', () => saveTrackPosition(db, id, positionMs));
  }

  async function loadTrack(nextTrack: Track, positionMs: number): Promise<void> {
    track = nextTrack;
    store.set(positionMsAtom, clampPosition(positionMs, track.durationMs));
    store.set(stateAtom, { recordingId: track.id, status: 'loading', isPlaying: false });
    await audioPlayer.load({ path: track.filePath, title: track.title });
    audioPlayer.setRate(store.get(rateAtom));
    await audioPlayer.seekTo(store.get(positionMsAtom));
    updateState({ status: 'ready' });
  }

  async function unloadTrack(): Promise<void> {
    track = undefined;
    store.set(stateAtom, null);
    store.set(positionMsAtom, 0);
    await audioPlayer.unload();
  }

  /** Follows a deletion, a rename, and the replacement of the file by its seekable copy. */
  async function refreshTrack(): Promise<void> {
    if (!track) return;
    const storedTrack = await findTrack(db, track.id);
    if (!storedTrack) return unloadTrack();
    track.durationMs = storedTrack.durationMs;
    if (storedTrack.filePath === track.filePath && storedTrack.title === track.title) return;
    const wasPlaying = isPlaying();
    await loadTrack(storedTrack, store.get(positionMsAtom));
    if (wasPlaying) await startPlayer();
  }

  async function startPlayer(): Promise<void> {
    if (!isReady() || store.get(isBlockedAtom)) return;
    updateState({ isPlaying: true });
    await audioPlayer.play();
  }

  /** With `recordingId`, another recording that was opened meanwhile keeps playing. */
  function pause(recordingId?: string): Promise<void> {
    return enqueueCommand(async () => {
      if (!isReady() || (recordingId !== undefined && recordingId !== track?.id)) return;
      await audioPlayer.pause();
      updateState({ isPlaying: false });
      savePosition(store.get(positionMsAtom));
    });
  }

  async function seekTo(positionMs: number): Promise<void> {
    if (!track) return;
    const recordingId = track.id;
    const targetMs = clampPosition(positionMs, track.durationMs);
    store.set(positionMsAtom, targetMs);
    savePosition(targetMs);
    pendingSeekCount += 1;
    await enqueueCommand(async () => {
      if (isReady() && track?.id === recordingId) await audioPlayer.seekTo(targetMs);
    });
    pendingSeekCount -= 1;
  }

  function handleStatus(status: PlayerStatus): void {
    if (!track || !isReady()) return;
    if (status.errorMessage)
      return handleError(
        new Error(`Playback of filePath (${track.filePath}) failed: ${status.errorMessage}`),
      );
    if (status.isPlaying !== isPlaying()) updateState({ isPlaying: status.isPlaying });
    // The lock screen and a headset start the player without a command.
    if (status.isPlaying && store.get(isBlockedAtom)) void pause();
    if (status.hasEnded) return void seekTo(0);
    // Until a seek completes, the player reports the position before it.
    if (pendingSeekCount > 0) return;
    const positionMs = clampPosition(status.positionMs, track.durationMs);
    store.set(positionMsAtom, positionMs);
    const isSaveDue = Math.abs(positionMs - track.playbackPositionMs) >= POSITION_SAVE_INTERVAL_MS;
    if (isSaveDue || !status.isPlaying) savePosition(positionMs);
  }

  tasks.onShutdown(audioPlayer.subscribe(handleStatus));
  tasks.onShutdown(
    changes.subscribe(({ topic, id }) => {
      if (topic === 'recordings' && (id === undefined || id === track?.id)) void enqueueCommand(refreshTrack);
    }),
  );
  tasks.onShutdown(store.sub(isBlockedAtom, () => void pause()));
  tasks.onShutdown(() => lastCommand.then(unloadTrack));

  return {
    stateAtom,
    positionMsAtom,
    rateAtom,
    isBlockedAtom,
    /** Loads the recording at `startMs`, or at its remembered position. Retries a failed load. */
    open(recordingId: string, options: { startMs?: number; shouldPlay?: boolean } = {}): Promise<void> {
      return enqueueCommand(async () => {
        savePosition(store.get(positionMsAtom));
        if (track?.id !== recordingId || !isReady()) {
          const nextTrack = await findTrack(db, recordingId);
          if (!nextTrack) return unloadTrack();
          await loadTrack(nextTrack, options.startMs ?? nextTrack.playbackPositionMs);
        } else if (options.startMs !== undefined) {
          store.set(positionMsAtom, clampPosition(options.startMs, track.durationMs));
          await audioPlayer.seekTo(store.get(positionMsAtom));
        }
        if (options.shouldPlay) await startPlayer();
      });
    },
    play: () => enqueueCommand(startPlayer),
    pause,
    seekTo,
    skipBy: (offsetMs: number) => seekTo(store.get(positionMsAtom) + offsetMs),
    setRate(rate: number): void {
      store.set(rateAtom, rate);
      audioPlayer.setRate(rate);
    },
  };
}
