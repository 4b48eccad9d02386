import { createTestServices } from '../../../test/support/createTestServices';
import { seedTranscribedRecording } from '../../../test/support/recordings';
import { updateParagraph } from '../recordings/paragraphStore';
import { MAX_PARAGRAPH_LENGTH } from './saveEdits';

async function createTranscript() {
  const testServices = await createTestServices({ hasModels: false });
  const { recordingId, paragraphs } = await seedTranscribedRecording(testServices, {
    paragraphs: ['Sleep helps. Naps help too.', 'The hippo campus replays the day.'],
  });
  const [first, second] = paragraphs;
  return { ...testServices, transcripts: testServices.services.transcripts, recordingId, first, second };
}

test('changes only the text and the edited flag of the edited paragraph', async () => {
  const { transcripts, recordingId, first, second } = await createTranscript();

  await transcripts.saveEdits(recordingId, { [second.id]: 'The hippocampus replays the day.' });

  expect(await transcripts.listParagraphs(recordingId)).toEqual([
    first,
    { ...second, text: 'The hippocampus replays the day.', edited: true },
  ]);
});

test('does not mark a paragraph whose text is the same after trimming', async () => {
  const { transcripts, recordingId, first } = await createTranscript();

  await transcripts.saveEdits(recordingId, { [first.id]: ` ${first.text}\n` });

  expect((await transcripts.listParagraphs(recordingId))[0].edited).toBe(false);
});

test('a highlight after an edit gets the time of its own sentence', async () => {
  const { transcripts, services, context, recordingId, first } = await createTranscript();
  const segments = [
    { offset: 0, startMs: 0, endMs: 2_000 },
    { offset: 13, startMs: 3_000, endMs: 5_000 },
  ];
  await updateParagraph(context.db, first.id, { segments });

  await transcripts.saveEdits(recordingId, { [first.id]: 'Yes. Naps help too.' });
  await services.highlights.add({ paragraphId: first.id, range: { start: 5, end: 19 } });

  expect(await services.highlights.list(recordingId)).toMatchObject([
    { quote: 'Naps help too.', startMs: 3_000 },
  ]);
});

test('typing into an unclear passage clears its flag', async () => {
  const { transcripts, context, recordingId, first } = await createTranscript();
  await updateParagraph(context.db, first.id, { text: '', isUnclear: true });

  await transcripts.saveEdits(recordingId, { [first.id]: 'Good morning.' });

  expect((await transcripts.listParagraphs(recordingId))[0].isUnclear).toBe(false);
});

test('the recordings search finds the saved text', async () => {
  const { transcripts, services, recordingId, second } = await createTranscript();

  await transcripts.saveEdits(recordingId, { [second.id]: 'The amygdala replays the day.' });

  expect(await services.recordings.searchRecordings('amygdala')).toMatchObject([{ recordingId }]);
});

test('refuses a paragraph over the length limit', async () => {
  const { transcripts, recordingId, first } = await createTranscript();

  const outcome = await transcripts.saveEdits(recordingId, {
    [first.id]: 'a'.repeat(MAX_PARAGRAPH_LENGTH + 1),
  });

  expect(outcome).toEqual({ ok: false, code: 'paragraph_too_long' });
});

test.each(['queued', 'running'])('refuses edits while the status is %s', async (transcriptStatus) => {
  const { transcripts, context, recordingId, first } = await createTranscript();
  await context.db.updateTable('recordings').set({ transcriptStatus }).execute();

  const outcome = await transcripts.saveEdits(recordingId, { [first.id]: 'Changed.' });

  expect(outcome).toEqual({ ok: false, code: 'transcription_unfinished' });
});

describe('the draft', () => {
  test('holds the last text of each paragraph after a relaunch', async () => {
    const { transcripts, recordingId, first, second, relaunch } = await createTranscript();
    await transcripts.saveDraft(recordingId, { [first.id]: 'S', [second.id]: 'T' });
    await transcripts.saveDraft(recordingId, { [first.id]: 'Sl' });

    const { services } = await relaunch();

    expect(await services.transcripts.getDraft(recordingId)).toEqual({ [first.id]: 'Sl', [second.id]: 'T' });
  });

  test('is deleted by a save that follows a keystroke at once', async () => {
    const { transcripts, recordingId, first } = await createTranscript();
    const edits = { [first.id]: 'Changed.' };

    await Promise.all([transcripts.saveDraft(recordingId, edits), transcripts.saveEdits(recordingId, edits)]);

    expect(await transcripts.getDraft(recordingId)).toEqual({});
  });

  test('is deleted by a discard', async () => {
    const { transcripts, recordingId, first } = await createTranscript();
    await transcripts.saveDraft(recordingId, { [first.id]: 'Changed.' });

    await transcripts.discardDraft(recordingId);

    expect(await transcripts.getDraft(recordingId)).toEqual({});
  });
});

test('removes NUL from an edit', async () => {
  const { transcripts, recordingId, first } = await createTranscript();

  await transcripts.saveEdits(recordingId, { [first.id]: 'Sleep\0 helps a lot.' });

  expect((await transcripts.listParagraphs(recordingId))[0].text).toBe('Sleep helps a lot.');
});
