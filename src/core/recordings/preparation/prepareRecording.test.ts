import { createTestServices } from '../../../../test/support/createTestServices';
import { createWavFile, importRecording } from '../../../../test/support/recordings';

test('lifts too_long when the decoded duration is within the free limit', async () => {
  const testServices = await createTestServices({ hasModels: false });
  const recordingId = await importRecording(testServices, await createWavFile());
  await testServices.context.db.deleteFrom('recordingWaveforms').execute();
  await testServices.context.db
    .updateTable('recordings')
    .set({ audioStatus: 'preparing', durationMs: 700_000, transcriptStatus: 'too_long' })
    .execute();

  const { services, waitUntilIdle } = await testServices.relaunch();
  await waitUntilIdle();

  expect(await services.recordings.getRecording(recordingId)).toMatchObject({ transcriptStatus: 'none' });
});
