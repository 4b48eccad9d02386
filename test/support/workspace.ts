import { screen } from '@testing-library/react-native';

import { seedTranscribedRecording } from './recordings';
import { renderApp, type RenderedApp } from './renderApp';

const LECTURE_PARAGRAPHS = [
  'Both groups learned the same forty word pairs in the evening.',
  'The group that slept recalled a fifth more. Sleep is not a pause in learning, it is the second half of it.',
  'During slow-wave sleep the hippo campus replays the day.',
];

export async function openLecture({ openTab, pressButton }: RenderedApp): Promise<void> {
  await openTab('Recordings');
  await pressButton(/Lecture 7/);
}

/** Launches the app and opens a recording whose paragraphs start at 0:00, 0:05 and 0:10. */
export async function renderWorkspace() {
  const app = await renderApp({
    arrange: (testServices) =>
      seedTranscribedRecording(testServices, { title: 'Lecture 7', paragraphs: LECTURE_PARAGRAPHS }),
  });
  await openLecture(app);
  await screen.findByRole('tab', { name: 'Transcript' });
  await app.waitUntilIdle();
  const { id: recordingId } = await app.context.db
    .selectFrom('recordings')
    .select('id')
    .executeTakeFirstOrThrow();
  return { ...app, recordingId };
}
