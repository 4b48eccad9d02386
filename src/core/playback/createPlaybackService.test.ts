import { createTestServices } from '../../../test/support/createTestServices';
import { createWavFile, importRecording } from '../../../test/support/recordings';

async function openRecording() {
  const testServices = await createTestServices({ hasModels: false });
  const { services, context, adapters } = testServices;
  const recordingId = await importRecording(testServices, await createWavFile({ durationMs: 30_000 }));
  await services.playback.open(recordingId);
  return {
    ...testServices,
    recordingId,
    playback: services.playback,
    player: adapters.audioPlayer,
    getPositionMs: () => context.store.get(services.playback.positionMsAtom),
    getState: () => context.store.get(services.playback.stateAtom),
  };
}

test('the position follows the player', async () => {
  const { playback, adapters, getPositionMs } = await openRecording();

  await playback.play();
  adapters.clock.advance(2_000);

  expect(getPositionMs()).toBe(2_000);
});

test('opens at a time and plays', async () => {
  const { playback, player, recordingId } = await openRecording();

  await playback.open(recordingId, { startMs: 12_000, shouldPlay: true });

  expect(player.getState()).toMatchObject({ positionMs: 12_000, isPlaying: true });
});

test.each([
  [-10_000, 0],
  [10_000, 15_000],
  [60_000, 30_000],
])('skipping %i ms from 5 s lands at %i ms', async (offsetMs, expectedMs) => {
  const { playback, player } = await openRecording();
  await playback.seekTo(5_000);

  await playback.skipBy(offsetMs);

  expect(player.getState().positionMs).toBe(expectedMs);
});

test('ignores a position that the player reports before a seek completes', async () => {
  const { playback, adapters, getPositionMs } = await openRecording();
  await playback.play();

  void playback.seekTo(20_000);
  adapters.clock.advance(250);

  expect(getPositionMs()).toBe(20_000);
});

test('remembers the position of a pause after a relaunch', async () => {
  const { playback, player, adapters, recordingId, relaunch } = await openRecording();
  await playback.play();
  adapters.clock.advance(3_000);
  await playback.pause();

  await (await relaunch()).services.playback.open(recordingId);

  expect(player.getState().positionMs).toBe(3_000);
});

test('saves the position while playing', async () => {
  const { playback, adapters, services, recordingId } = await openRecording();
  await playback.play();

  adapters.clock.advance(12_000);

  expect(await services.recordings.getRecording(recordingId)).toMatchObject({ playbackPositionMs: 10_000 });
});

test('remembers the speed after a relaunch', async () => {
  const { playback, context, relaunch } = await openRecording();
  playback.setRate(1.5);

  const { services } = await relaunch();

  expect(context.store.get(services.playback.rateAtom)).toBe(1.5);
});

test('returns to the start when the recording ends', async () => {
  const { playback, player, adapters, waitUntilIdle } = await openRecording();
  await playback.play();
  adapters.clock.advance(30_000);

  player.finishTrack();
  await waitUntilIdle();

  expect(player.getState()).toMatchObject({ positionMs: 0, isPlaying: false });
});

test('continues at the same position when the file is replaced', async () => {
  const { playback, player, adapters, context, recordingId, waitUntilIdle } = await openRecording();
  await playback.open(recordingId, { startMs: 7_000, shouldPlay: true });
  const filePath = 'library/recordings/seekable.m4a';
  await adapters.fileStore.move(player.getState().track.path, filePath);
  await context.db.updateTable('recordings').set({ filePath }).execute();

  context.changes.emit({ topic: 'recordings', id: recordingId });
  await waitUntilIdle();

  expect(player.getState()).toMatchObject({ track: { path: filePath }, positionMs: 7_000, isPlaying: true });
});

test('unloads a deleted recording', async () => {
  const { playback, player, services, recordingId, waitUntilIdle } = await openRecording();
  await playback.play();

  await services.recordings.deleteRecording(recordingId, { deleteSource: false });
  await waitUntilIdle();

  expect(player.getState()).toMatchObject({ track: null, isPlaying: false });
});

test('pauses when a recording starts', async () => {
  const { playback, player, services, waitUntilIdle } = await openRecording();
  await playback.play();

  await services.recordings.recorder.start('Meeting');
  await waitUntilIdle();

  expect(player.getState().isPlaying).toBe(false);
});

test('the lock screen cannot start playback during a recording', async () => {
  const { player, services, waitUntilIdle } = await openRecording();
  await services.recordings.recorder.start('Meeting');
  await waitUntilIdle();

  await player.play();
  await waitUntilIdle();

  expect(player.getState().isPlaying).toBe(false);
});

test('pausing another recording leaves this one playing', async () => {
  const { playback, player } = await openRecording();
  await playback.play();

  await playback.pause('another-recording');

  expect(player.getState().isPlaying).toBe(true);
});

test('an error during playback sets the status to failed', async () => {
  const { playback, player, adapters, getState } = await openRecording();
  await playback.play();

  player.failTrack('Decoder failed');
  adapters.errorReporter.takeErrors();

  expect(getState()).toMatchObject({ status: 'failed', isPlaying: false });
});

describe('a file that cannot be loaded', () => {
  async function openMissingFile() {
    const testServices = await createTestServices({ hasModels: false });
    const { services, adapters, context } = testServices;
    const recordingId = await importRecording(testServices, await createWavFile());
    const { filePath } = await services.recordings.getRecording(recordingId);
    await adapters.fileStore.move(filePath, 'moved.wav');
    await services.playback.open(recordingId);
    adapters.errorReporter.takeErrors();
    return {
      ...testServices,
      recordingId,
      filePath,
      getState: () => context.store.get(services.playback.stateAtom),
    };
  }

  test('sets the status to failed', async () => {
    const { getState } = await openMissingFile();

    expect(getState().status).toBe('failed');
  });

  test('is loaded again by the next open', async () => {
    const { services, adapters, recordingId, filePath, getState } = await openMissingFile();
    await adapters.fileStore.move('moved.wav', filePath);

    await services.playback.open(recordingId);

    expect(getState().status).toBe('ready');
  });
});
