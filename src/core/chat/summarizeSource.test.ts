import { askQuestion, createChatServices, getQuestionCount, listPrompts } from '../../../test/support/chat';
import { seedNote } from '../../../test/support/sources';

const FACTS = Array.from({ length: 500 }, (_, index) => `Experiment ${index} tested the recall of students.`);

async function createLongSource(body = FACTS.join(' ')) {
  const testServices = await createChatServices();
  const sourceId = await seedNote(testServices, { title: 'Lecture 7: Memory', body });
  return { ...testServices, sourceId, scope: { kind: 'source', sourceId } as const };
}

test('sends every sentence of the source to the model', async () => {
  const testServices = await createLongSource();

  await askQuestion(testServices, 'Summarize this source', { scope: testServices.scope });

  const allPrompts = listPrompts(testServices).join();
  expect(FACTS.filter((fact) => !allPrompts.includes(fact))).toEqual([]);
});

test('writes one paragraph per section', async () => {
  const testServices = await createLongSource();

  const { answer } = await askQuestion(testServices, 'Summarize this source', { scope: testServices.scope });

  expect(listPrompts(testServices).length).toBeGreaterThan(1);
  expect(answer.split('\n\n')).toHaveLength(listPrompts(testServices).length);
});

test('numbers the citations across the sections', async () => {
  const testServices = await createLongSource();

  const { answer, citations } = await askQuestion(testServices, 'Summarize this source', {
    scope: testServices.scope,
  });

  expect(answer.match(/\[\d+\]/g)).toEqual(citations.map(({ number }) => `[${number}]`));
});

test('counts as one question', async () => {
  const testServices = await createLongSource();

  await askQuestion(testServices, 'Summarize this source', { scope: testServices.scope });

  expect(await getQuestionCount(testServices)).toBe(1);
});

test('quotes a section that the model declined', async () => {
  const testServices = await createLongSource();
  testServices.adapters.languageModel.enqueueCompletion('NO_ANSWER');

  const { answer } = await askQuestion(testServices, 'Summarize this source', { scope: testServices.scope });

  expect(answer.split('\n\n')[0]).toBe(`> ${FACTS[0]} [1]`);
});

test('summarizes the source that the question names', async () => {
  const testServices = await createLongSource();

  await askQuestion(testServices, 'Summarize lecture 7');

  const allPrompts = listPrompts(testServices).join();
  expect(FACTS.filter((fact) => !allPrompts.includes(fact))).toEqual([]);
});

test('refuses a source over the section limit without running the model', async () => {
  const testServices = await createLongSource('記憶は睡眠の間に強くなる。'.repeat(14_000));

  const turn = await askQuestion(testServices, '要約して', { scope: testServices.scope });

  expect(turn.status).toBe('source_too_long');
  expect(listPrompts(testServices)).toEqual([]);
});
