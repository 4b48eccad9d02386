import { truncateSync } from 'node:fs';

import { createIdleApp, createRecordingApp } from '../../../../test/support/recorder';
import { listAudioFiles } from '../../../../test/support/recordingFiles';

describe('after a kill', () => {
  test('lists what was captured, also when the last frame is cut off', async () => {
    const app = await createRecordingApp();
    app.clock.advance(3_000);
    await app.close();
    const [path] = await listAudioFiles(app);
    truncateSync(
      app.adapters.fileStore.resolvePath(path),
      (await app.adapters.fileStore.getSizeBytes(path)) - 20,
    );

    const { services, waitUntilIdle } = await app.relaunch();
    await waitUntilIdle();

    expect(await services.recordings.listRecoveredRecordings()).toMatchObject([
      { id: app.id, audioStatus: 'ready', durationMs: 2_944 },
    ]);
  });

  test('finds a capture that was moved before its row was updated', async () => {
    const app = await createRecordingApp();
    app.clock.advance(3_000);
    await app.close();
    const [path] = await listAudioFiles(app);
    await app.adapters.fileStore.move(path, `library/recordings/${app.id}.aac`);

    const { services } = await app.relaunch();

    expect(await services.recordings.listRecoveredRecordings()).toMatchObject([{ id: app.id }]);
  });

  test('removes a recording that captured nothing', async () => {
    const app = await createRecordingApp();

    const { services } = await app.relaunch();

    expect(await services.recordings.getRecording(app.id)).toBeNull();
  });

  test('deletes a capture that has no row', async () => {
    const app = await createIdleApp();
    await app.microphone.prepareSession({ continuesInBackground: false });

    expect(await listAudioFiles(await app.relaunch())).toEqual([]);
  });
});
