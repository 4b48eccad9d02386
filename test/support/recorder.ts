import { createTestServices } from './createTestServices';

export async function createIdleApp() {
  const app = await createTestServices({ hasModels: false });
  const { recorder } = app.services.recordings;
  return {
    ...app,
    recorder,
    clock: app.adapters.clock,
    microphone: app.adapters.audioRecorder,
    getState: () => app.context.store.get(recorder.stateAtom),
    getAutoStop: () => app.context.store.get(recorder.autoStopAtom),
  };
}

export async function createRecordingApp() {
  const app = await createIdleApp();
  const outcome = await app.recorder.start('Meeting');
  if (!outcome.ok) throw new Error(`Starting the recorder failed with code (${outcome.code})`);
  const id = outcome.value;
  async function stopAndPrepare() {
    await app.recorder.stop();
    await app.waitUntilIdle();
    return app.services.recordings.getRecording(id);
  }
  return { ...app, id, stopAndPrepare };
}
