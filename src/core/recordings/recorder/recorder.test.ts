import { createIdleApp, createRecordingApp } from '../../../../test/support/recorder';
import { listAudioFiles } from '../../../../test/support/recordingFiles';
import { findAutoStopReason } from './recorderState';

describe('starting', () => {
  test('stores the row before capture starts', async () => {
    const { context, microphone, recorder } = await createIdleApp();
    const { prepareSession } = microphone;
    let rowsAtStart;
    microphone.prepareSession = async (options) => ({
      ...(await prepareSession(options)),
      record: async () =>
        void (rowsAtStart = await context.db.selectFrom('recordings').selectAll().execute()),
    });

    await recorder.start('Meeting');

    expect(rowsAtStart).toMatchObject([{ audioStatus: 'capturing' }]);
  });

  test('asks for a session that continues in the background', async () => {
    const { microphone, recorder } = await createIdleApp();
    const prepareSession = jest.spyOn(microphone, 'prepareSession');

    await recorder.start('Meeting');

    expect(prepareSession).toHaveBeenCalledWith(expect.objectContaining({ continuesInBackground: true }));
  });

  test('makes one recording for two quick taps', async () => {
    const { recorder } = await createIdleApp();

    const [first, second] = await Promise.all([recorder.start('One'), recorder.start('Two')]);

    expect(second).toEqual({ ok: true, value: first.value });
  });

  test('fails when the microphone is denied', async () => {
    const { microphone, recorder } = await createIdleApp();
    microphone.setPermission('denied');

    expect(await recorder.start('Meeting')).toEqual({ ok: false, code: 'microphone_denied' });
  });

  test('fails at the storage reserve', async () => {
    const { adapters, recorder } = await createIdleApp();
    adapters.fileStore.setFreeBytes(500_100_000);

    expect(await recorder.start('Meeting')).toEqual({ ok: false, code: 'insufficient_storage' });
  });

  async function startWithBusyMicrophone() {
    const app = await createIdleApp();
    const { prepareSession } = app.microphone;
    app.microphone.prepareSession = async (options) => ({
      ...(await prepareSession(options)),
      record: () => Promise.reject(new Error('start failed')),
    });

    const outcome = await app.recorder.start('Meeting');
    return { app, outcome, reportedErrors: app.adapters.errorReporter.takeErrors() };
  }

  test('fails when the microphone is busy', async () => {
    const { outcome } = await startWithBusyMicrophone();

    expect(outcome).toEqual({ ok: false, code: 'microphone_unavailable' });
  });

  test('reports the error of a busy microphone', async () => {
    const { reportedErrors } = await startWithBusyMicrophone();

    expect(reportedErrors).toMatchObject([{ message: 'start failed' }]);
  });

  test('leaves no file when the microphone is busy', async () => {
    const { app } = await startWithBusyMicrophone();

    expect(await listAudioFiles(app)).toEqual([]);
  });
});

describe('while recording', () => {
  test('counts whole seconds', async () => {
    const { clock, getState } = await createRecordingApp();

    clock.advance(2_700);

    expect(getState()).toMatchObject({ phase: 'recording', durationMs: 2_000 });
  });

  test('keeps a bounded level history', async () => {
    const { clock, context, recorder } = await createRecordingApp();

    clock.advance(20_000);

    expect(context.store.get(recorder.levelsAtom)).toHaveLength(80);
  });

  test('does not list the recording yet', async () => {
    const { services } = await createRecordingApp();

    expect((await services.recordings.listRecordings()).recordings).toEqual([]);
  });

  test('notices an interruption that has no event', async () => {
    const { clock, getState, microphone } = await createRecordingApp();

    microphone.setSessionState('paused');
    clock.advance(100);

    expect(getState().phase).toBe('interrupted');
  });

  test('pauses again when the system restarts a recorder that the user paused', async () => {
    const { clock, microphone, recorder } = await createRecordingApp();
    await recorder.pause();

    microphone.setSessionState('recording');
    clock.advance(100);

    expect(microphone.getSessionState()).toBe('paused');
  });

  test.each([
    [4_900, false],
    [5_000, true],
  ])('after %i ms of zero input, isInputSilent is %s', async (durationMs, isInputSilent) => {
    const { clock, getState, microphone } = await createRecordingApp();

    microphone.setInputSilent(true);
    clock.advance(durationMs);

    expect(getState()).toMatchObject({ isInputSilent });
  });

  test('clears the zero input warning when sound returns', async () => {
    const { clock, getState, microphone } = await createRecordingApp();
    microphone.setInputSilent(true);
    clock.advance(6_000);

    microphone.setInputSilent(false);
    clock.advance(100);

    expect(getState().isInputSilent).toBe(false);
  });

  test('says how many minutes fit when storage is low', async () => {
    const { adapters, clock, getState, waitUntilIdle } = await createRecordingApp();

    adapters.fileStore.setFreeBytes(503_900_000);
    clock.advance(5_000);
    await waitUntilIdle();

    expect(getState().remainingStorageMinutes).toBe(5);
  });
});

describe('ending', () => {
  test('saves one seekable file', async () => {
    const app = await createRecordingApp();
    app.clock.advance(4_000);

    const recording = await app.stopAndPrepare();

    expect(recording).toMatchObject({
      title: 'Meeting',
      audioStatus: 'ready',
      filePath: expect.stringMatching(/\.m4a$/),
    });
    expect(await listAudioFiles(app)).toEqual([recording.filePath]);
  });

  test('leaves the paused time out', async () => {
    const { clock, recorder, stopAndPrepare } = await createRecordingApp();
    clock.advance(2_000);
    await recorder.pause();
    clock.advance(9_000);
    await recorder.resume();
    clock.advance(1_000);

    expect((await stopAndPrepare()).durationMs).toBeCloseTo(3_000, -2);
  });

  test('keeps the audio before and after a call', async () => {
    const { clock, microphone, recorder, stopAndPrepare } = await createRecordingApp();
    clock.advance(2_000);
    microphone.setSessionState('paused');
    clock.advance(30_000);
    await recorder.resume();
    clock.advance(1_000);

    expect((await stopAndPrepare()).durationMs).toBeCloseTo(3_000, -2);
  });

  test('keeps a bookmark at its position', async () => {
    const { clock, id, recorder, services, stopAndPrepare } = await createRecordingApp();
    clock.advance(1_250);
    await recorder.addBookmark();

    await stopAndPrepare();

    expect(await services.recordings.listBookmarks(id)).toMatchObject([{ positionMs: 1_250 }]);
  });

  test('removes a recording that captured nothing', async () => {
    const app = await createRecordingApp();

    expect(await app.recorder.stop()).toEqual({ ok: false, code: 'nothing_recorded' });
    expect(await listAudioFiles(app)).toEqual([]);
  });

  test('discards the row and the file', async () => {
    const app = await createRecordingApp();
    app.clock.advance(2_000);

    await app.recorder.discard();

    expect(await app.services.recordings.getRecording(app.id)).toBeNull();
    expect(await listAudioFiles(app)).toEqual([]);
  });

  test('stops and saves before the storage reserve', async () => {
    const { adapters, clock, getAutoStop, id, services, waitUntilIdle } = await createRecordingApp();

    adapters.fileStore.setFreeBytes(500_100_000);
    clock.advance(5_000);
    await waitUntilIdle();

    expect(getAutoStop()).toEqual({ recordingId: id, reason: 'storage' });
    expect(await services.recordings.getRecording(id)).toMatchObject({ audioStatus: 'ready' });
  });

  test("saves when the notification's Stop ends the recorder", async () => {
    const { clock, id, microphone, services, waitUntilIdle } = await createRecordingApp();
    clock.advance(3_000);

    microphone.setSessionState('stopped');
    clock.advance(100);
    await waitUntilIdle();

    expect((await services.recordings.getRecording(id)).durationMs).toBeCloseTo(3_000, -2);
  });

  test.each([
    [35_998_000, null],
    [35_999_000, 'duration_limit'],
  ])('at %i ms the reason to stop is %s', (durationMs, reason) => {
    expect(findAutoStopReason({ state: 'recording', durationMs, levelDb: -20 })).toBe(reason);
  });
});
