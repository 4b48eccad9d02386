import { createTestServices } from '../../../test/support/createTestServices';
import { seedTranscribedRecording } from '../../../test/support/recordings';
import { readTranscript } from '../../../test/support/transcription';

const OLD_TEXT = 'Old opening. The exam is in March.';

/** The recording lasts 10 s, and its second paragraph, from 5 s, is highlighted. */
async function createTranscript() {
  const session = await createTestServices();
  const { transcription, highlights } = session.services;
  const { recordingId, paragraphs } = await seedTranscribedRecording(session, {
    paragraphs: ['Old opening.', 'The exam is in March.'],
  });
  await highlights.add({ paragraphId: paragraphs[1].id });
  return {
    ...session,
    recordingId,
    read: () => readTranscript(session, recordingId),
    async transcribeAgain(segments) {
      session.adapters.speechRecognizer.enqueueRecognition({ language: 'en', segments });
      await transcription.enqueue(recordingId);
      await session.waitUntilIdle();
    },
  };
}

const createSegments = (secondText) => [
  { startMs: 0, endMs: 1000, text: 'New opening.' },
  { startMs: 6000, endMs: 9000, text: secondText },
];

test('keeps the old transcript while the new one is made', async () => {
  const { adapters, services, recordingId, read } = await createTranscript();
  const { held } = adapters.speechRecognizer.holdRecognitions();

  await services.transcription.enqueue(recordingId);
  await held;

  expect(await read()).toMatchObject({ status: 'running', text: OLD_TEXT });
});

test('leaves only the new paragraphs when it is done', async () => {
  const { context, transcribeAgain } = await createTranscript();

  await transcribeAgain(createSegments('New ending.'));

  const rows = await context.db.selectFrom('paragraphs').select('text').orderBy('index').execute();
  expect(rows).toEqual([{ text: 'New opening.' }, { text: 'New ending.' }]);
});

test('returns to the old transcript when it is cancelled', async () => {
  const { adapters, services, recordingId, read } = await createTranscript();
  adapters.speechRecognizer.holdRecognitions();
  await services.transcription.enqueue(recordingId);

  await services.transcription.cancel(recordingId);

  expect(await read()).toMatchObject({ status: 'done', text: OLD_TEXT });
});

test('returns to the old transcript when the failed job is discarded', async () => {
  const { adapters, services, recordingId, read, waitUntilIdle } = await createTranscript();
  adapters.speechRecognizer.failNextRecognition();
  await services.transcription.enqueue(recordingId);
  await waitUntilIdle();
  adapters.errorReporter.takeErrors();

  await services.transcription.cancel(recordingId);

  expect(await read()).toMatchObject({ status: 'done', text: OLD_TEXT });
});

test.each([
  ['The exam is in March.', false],
  ['The exam is in May.', true],
])('attaches a highlight to the paragraph at its time, "%s"', async (text, isChanged) => {
  const { services, recordingId, read, transcribeAgain } = await createTranscript();

  await transcribeAgain(createSegments(text));

  const { paragraphs } = await read();
  expect(await services.highlights.list(recordingId)).toMatchObject([
    { paragraphId: paragraphs[1].id, isChanged },
  ]);
});

test('keeps a highlight when the new transcript is empty', async () => {
  const { services, recordingId, transcribeAgain } = await createTranscript();

  await transcribeAgain([]);

  expect(await services.highlights.list(recordingId)).toMatchObject([
    { quote: 'The exam is in March.', isChanged: true },
  ]);
});
