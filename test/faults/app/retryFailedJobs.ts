import { pickFile } from './externalFiles';
import type { App } from './launchApp';

/** Does what the screens offer for each job that shows a failure. A job that failed silently stays undone. */
export async function retryFailedJobs(app: App): Promise<void> {
  const { db, tasks } = app.context;
  const { knowledge, transcription } = app.services;

  for (const { status, fileName } of await knowledge.listImports()) {
    if (status === 'failed') await knowledge.importFiles([await pickFile(app, fileName)]);
  }
  const images = db.selectFrom('sources').select('id').where('textStatus', '=', 'recognition_failed');
  for (const { id } of await images.execute()) await knowledge.retryImageText(id);
  const recordings = db.selectFrom('recordings').select('id').where('transcriptStatus', '=', 'failed');
  for (const { id } of await recordings.execute()) await transcription.enqueue(id);
  await tasks.waitUntilIdle();
}
