import { createTestServices } from '../../../test/support/createTestServices';
import { seedTranscribedRecording } from '../../../test/support/recordings';

async function addTranscript() {
  const testServices = await createTestServices({ hasModels: false });
  const { transcripts, knowledge } = testServices.services;
  const { recordingId, paragraphs } = await seedTranscribedRecording(testServices, {
    title: 'Lecture 7',
    paragraphs: ['Sleep helps.', '', 'Naps help too.'],
  });
  const { categoryId } = (await knowledge.createCategory('Psychology')).value;
  const { sourceId } = (await transcripts.addToKnowledgeBase(recordingId, categoryId)).value;
  const saveFirstParagraph = (text) => transcripts.saveEdits(recordingId, { [paragraphs[0].id]: text });
  return { transcripts, knowledge, recordingId, categoryId, sourceId, saveFirstParagraph };
}

test('the snapshot anchors each passage at its time', async () => {
  const { knowledge, sourceId } = await addTranscript();

  expect(await knowledge.getSourceText(sourceId)).toEqual({
    body: 'Sleep helps.\n\nNaps help too.',
    anchors: [
      { offset: 0, startMs: 0 },
      { offset: 14, startMs: 10_000 },
    ],
  });
});

test('an edit makes the status out of date', async () => {
  const { transcripts, recordingId, saveFirstParagraph } = await addTranscript();

  await saveFirstParagraph('Sleep helps a lot.');

  expect(await transcripts.getKnowledgeStatus(recordingId)).toBe('out_of_date');
});

test('reverting the edit makes the status added again', async () => {
  const { transcripts, recordingId, saveFirstParagraph } = await addTranscript();
  await saveFirstParagraph('Sleep helps a lot.');

  await saveFirstParagraph('Sleep helps.');

  expect(await transcripts.getKnowledgeStatus(recordingId)).toBe('added');
});

test('an update changes the text of the same source', async () => {
  const { transcripts, knowledge, recordingId, sourceId, saveFirstParagraph } = await addTranscript();
  await saveFirstParagraph('Sleep helps a lot.');

  await transcripts.addToKnowledgeBase(recordingId);

  expect((await knowledge.getSourceText(sourceId)).body).toContain('Sleep helps a lot.');
});

test('an update keeps the category of the source', async () => {
  const { transcripts, knowledge, recordingId, categoryId, sourceId } = await addTranscript();

  await transcripts.addToKnowledgeBase(recordingId);

  expect(await knowledge.getSource(sourceId)).toMatchObject({ categoryId });
});

test('deleting the source makes the status not added', async () => {
  const { transcripts, knowledge, recordingId, sourceId } = await addTranscript();

  await knowledge.deleteSources([sourceId]);

  expect(await transcripts.getKnowledgeStatus(recordingId)).toBe('not_added');
});

test('refuses a transcript with no text', async () => {
  const testServices = await createTestServices({ hasModels: false });
  const { recordingId } = await seedTranscribedRecording(testServices, { paragraphs: [''] });

  const outcome = await testServices.services.transcripts.addToKnowledgeBase(recordingId);

  expect(outcome).toEqual({ ok: false, code: 'transcript_empty' });
});
