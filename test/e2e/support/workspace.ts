import type { Page } from '@playwright/test';

import type { createAppDriver } from './appDriver';
import { getButton } from './buttons';

export const LECTURE_TITLE = 'Lecture 7: Memory and sleep';

export interface WorkspaceFixtures {
  app: ReturnType<typeof createAppDriver>;
  page: Page;
}

/** Imports the sample lecture, transcribes it unless told not to, and returns its id. */
export async function importLecture(
  app: WorkspaceFixtures['app'],
  { isTranscribed = true } = {},
): Promise<string> {
  await app.open({ start: 'models' });
  return app.evaluate(
    async ({ services, context, fetchSampleFile }, options) => {
      const [result] = await services.recordings.importFiles(
        [await fetchSampleFile('lecture')],
        'imported_audio',
      );
      if (!result?.ok) throw new Error(`Importing the lecture failed with code (${result?.code})`);
      await services.recordings.renameRecording(result.value, options.title);
      if (options.isTranscribed) await services.transcription.enqueue(result.value);
      await context.tasks.waitUntilIdle();
      return result.value;
    },
    { title: LECTURE_TITLE, isTranscribed },
  );
}

export async function openWorkspace(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await getButton(page, new RegExp(`^${LECTURE_TITLE}`)).click();
  await page.getByRole('slider', { name: 'Playback position' }).waitFor();
}

export async function openTranscribedLecture({ app, page }: WorkspaceFixtures): Promise<string> {
  const recordingId = await importLecture(app);
  await openWorkspace(page);
  return recordingId;
}
