import { captureAudio } from '../app/actions';
import type { App } from '../app/launchApp';
import type { Scenario, Step } from '../Scenario';

const CAPTURE_MS = 3_000;
/** A recording ends at a whole AAC frame. */
const TOLERANCE_MS = 100;

const captureStep: Step = { name: 'capture audio', run: (app) => captureAudio(app, CAPTURE_MS) };
const bookmarkStep: Step = {
  name: 'add a bookmark',
  run: ({ services }) => services.recordings.recorder.addBookmark(),
};
const steps: Step[] = [
  { name: 'start', run: ({ services }) => services.recordings.recorder.start('Interview') },
  captureStep,
  bookmarkStep,
  captureStep,
  { name: 'stop', run: ({ services }) => services.recordings.recorder.stop() },
];

/** An interrupted recording cannot continue. It must hold what was captured, in a seekable file. */
async function findViolations({ context, services }: App, acknowledgedStepCount: number): Promise<string[]> {
  const countAcknowledged = (step: Step) =>
    steps.slice(0, acknowledgedStepCount).filter((candidate) => candidate === step).length;
  const capturedMs = countAcknowledged(captureStep) * CAPTURE_MS;
  const [recording, ...duplicates] = await context.db.selectFrom('recordings').selectAll().execute();
  if (!recording) return capturedMs > 0 ? [`The recording of capturedMs (${capturedMs}) is lost`] : [];

  const { id, audioStatus, durationMs, filePath } = recording;
  const bookmarkCount = (await services.recordings.listBookmarks(id)).length;
  return [
    duplicates.length > 0 && 'The recording is listed more than once',
    audioStatus !== 'ready' && `audioStatus is ${audioStatus}`,
    !filePath.endsWith('.m4a') && `filePath (${filePath}) was not remuxed`,
    durationMs < capturedMs - TOLERANCE_MS &&
      `durationMs (${durationMs}) is below capturedMs (${capturedMs})`,
    durationMs > capturedMs + CAPTURE_MS && `durationMs (${durationMs}) exceeds what was captured`,
    bookmarkCount < countAcknowledged(bookmarkStep) && 'The bookmark is lost',
  ].filter((violation) => violation !== false);
}

export const recording: Scenario = { name: 'recording', steps, findViolations };
