import {
  askQuestion,
  BUDGET_NOTE,
  BUDGET_QUESTION,
  createCategory,
  createChatServices,
  getNewestTurn,
  getQuestionCount,
  listPrompts,
} from '../../../test/support/chat';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedTranscribedRecording } from '../../../test/support/recordings';
import { seedNote } from '../../../test/support/sources';
import { createExternalFile } from '../../../test/support/temporaryFiles';
import { PDFDocument } from 'pdf-lib';

const OFF_TOPIC_QUESTION = 'Where do penguins live?';

test('cites the sentence that supports the answer', async () => {
  const testServices = await createChatServices();

  const turn = await askQuestion(testServices, BUDGET_QUESTION);

  expect(turn).toMatchObject({
    status: 'answered',
    answer: 'The budget is 40,000 euros [1].',
    citedSourceIds: [testServices.sourceId],
    citations: [{ number: 1, excerpt: 'The budget is 40,000 euros.', startOffset: 27 }],
  });
});

test('cites page 7 for a fact on page 7', async () => {
  const testServices = await createTestServices();
  const pdf = await PDFDocument.create();
  const pageTexts = [
    ...Array(6).fill('This page describes the method.'),
    'The budget is 40,000 euros.',
    'The end.',
  ];
  pageTexts.forEach((text) => pdf.addPage().drawText(text, { x: 40, y: 400, size: 12 }));
  await testServices.services.knowledge.importFiles([
    await createExternalFile('plan.pdf', await pdf.save(), 'application/pdf'),
  ]);
  await testServices.waitUntilIdle();

  const { citations } = await askQuestion(testServices, BUDGET_QUESTION);

  expect(citations).toMatchObject([{ pageNumber: 7 }]);
});

test('cites the time of the sentence, not of its passage', async () => {
  const testServices = await createTestServices();
  const { recordingId } = await seedTranscribedRecording(testServices, {
    paragraphs: ['Hello.', 'The budget is small.'],
  });
  await testServices.services.knowledge.saveRecordingSource({
    recordingId,
    title: 'Meeting',
    body: 'Hello. The budget is small.',
    anchors: [
      { offset: 0, startMs: 0 },
      { offset: 7, startMs: 5000 },
    ],
  });

  const { citations } = await askQuestion(testServices, BUDGET_QUESTION);

  expect(citations).toMatchObject([{ startMs: 5000, source: { recordingId } }]);
});

test('stores no citation for a passage that was not in the prompt', async () => {
  const testServices = await createChatServices();
  testServices.adapters.languageModel.enqueueCompletion('It is 40,000 euros [1]. It will double [7].');

  const turn = await askQuestion(testServices, BUDGET_QUESTION);

  expect(turn).toMatchObject({
    answer: 'It is 40,000 euros [1]. It will double.',
    citations: [{ number: 1 }],
  });
});

test('marks an answer that reached the token limit', async () => {
  const testServices = await createChatServices();
  testServices.adapters.languageModel.enqueueCompletion('The budget [1] is', 'max_tokens');

  expect(await askQuestion(testServices, BUDGET_QUESTION)).toMatchObject({ status: 'truncated' });
});

test.each(['', '[1]'])('treats the output %j as a failure', async (output) => {
  const testServices = await createChatServices();
  testServices.adapters.languageModel.enqueueCompletion(output);

  expect(await askQuestion(testServices, BUDGET_QUESTION)).toMatchObject({ status: 'failed', citations: [] });
});

describe('nothing on the topic', () => {
  test('is answered without the model in an empty library', async () => {
    const testServices = await createTestServices();

    const turn = await askQuestion(testServices, BUDGET_QUESTION);

    expect(turn.status).toBe('nothing_found');
    expect(listPrompts(testServices)).toEqual([]);
  });

  test('offers the closest passages and no citation when the model declines', async () => {
    const testServices = await createChatServices();

    expect(await askQuestion(testServices, OFF_TOPIC_QUESTION)).toMatchObject({
      status: 'nothing_found',
      citations: [],
      citedSourceIds: [],
      closestPassages: [{ source: { title: 'Budget' } }],
    });
  });

  test('uses no quota', async () => {
    const testServices = await createChatServices();

    await askQuestion(testServices, OFF_TOPIC_QUESTION);

    expect(await getQuestionCount(testServices)).toBe(0);
  });

  test('is replaced by "Answer anyway"', async () => {
    const testServices = await createChatServices();
    const turn = await askQuestion(testServices, OFF_TOPIC_QUESTION);
    testServices.adapters.languageModel.enqueueCompletion('Mostly in Antarctica.');

    await testServices.services.chat.answerAnyway(turn);

    expect((await testServices.services.chat.listTurns(turn.threadId)).turns).toMatchObject([
      { status: 'answered', answer: 'Mostly in Antarctica.', citations: [], closestPassages: [] },
    ]);
  });
});

test('erases the excerpt of a deleted source and keeps its citation', async () => {
  const testServices = await createChatServices();
  const { threadId } = await askQuestion(testServices, BUDGET_QUESTION);

  await testServices.services.knowledge.deleteSources([testServices.sourceId]);

  expect((await getNewestTurn(testServices, threadId))?.citations).toMatchObject([
    { number: 1, source: null, excerpt: '' },
  ]);
});

test('locates a citation after an edit has moved its sentence', async () => {
  const testServices = await createChatServices();
  const { citations } = await askQuestion(testServices, BUDGET_QUESTION);
  await testServices.services.knowledge.updateSourceText(testServices.sourceId, {
    ...BUDGET_NOTE,
    body: `New. ${BUDGET_NOTE.body}`,
  });

  expect(await testServices.services.chat.locateCitation(citations[0]!)).toEqual({
    startOffset: 32,
    endOffset: 59,
  });
});

test("saves an answer as a note in the category of the thread's source", async () => {
  const testServices = await createTestServices();
  const categoryId = await createCategory(testServices, 'Client A');
  const sourceId = await seedNote(testServices, { ...BUDGET_NOTE, categoryId });
  const { threadId, answer } = await askQuestion(testServices, BUDGET_QUESTION, {
    scope: { kind: 'source', sourceId },
  });

  await testServices.services.chat.saveAnswerAsNote({ threadId, title: 'Saved', body: answer });

  const { sources } = await testServices.services.knowledge.listSources({ kind: 'category', categoryId });
  expect(sources).toMatchObject([{ title: 'Saved', kind: 'note' }, { title: 'Budget' }]);
});
