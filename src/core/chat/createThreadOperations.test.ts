import {
  askQuestion,
  askQuestions,
  BUDGET_QUESTION,
  createChatServices,
  grantPermanentPro,
} from '../../../test/support/chat';
import { createTestServices } from '../../../test/support/createTestServices';

const createQuestions = (length: number) => Array.from({ length }, (_, index) => `Question ${index}?`);

test.each([
  ['What is\n the budget?', 'What is the budget?'],
  ['budget '.repeat(20), `${'budget '.repeat(11).trim()}…`],
])('titles a thread from the question %j', async (question, title) => {
  const testServices = await createChatServices();

  const { threadId } = await askQuestion(testServices, question);

  expect(await testServices.services.chat.getThread(threadId)).toMatchObject({ title });
});

test('keeps a new title after another question', async () => {
  const testServices = await createChatServices();
  const { threadId } = await askQuestion(testServices, BUDGET_QUESTION);
  await testServices.services.chat.renameThread(threadId, ' Money ');

  await askQuestion(testServices, 'When does the project start?', { threadId });

  expect(await testServices.services.chat.getThread(threadId)).toMatchObject({ title: 'Money' });
});

test.each([' ', 'a'.repeat(81)])('refuses the title %j', async (title) => {
  const testServices = await createChatServices();
  const { threadId } = await askQuestion(testServices, BUDGET_QUESTION);

  expect(await testServices.services.chat.renameThread(threadId, title)).toEqual({
    ok: false,
    code: 'thread_title_invalid',
  });
});

test('deletes the messages and citations with their thread', async () => {
  const testServices = await createChatServices();
  const { db } = testServices.context;
  const { threadId } = await askQuestion(testServices, BUDGET_QUESTION);

  await testServices.services.chat.deleteThread(threadId);

  expect(await db.selectFrom('chatMessages').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('citations').selectAll().execute()).toEqual([]);
});

test('lists the most recently used thread first', async () => {
  const testServices = await createChatServices();
  const first = await askQuestion(testServices, 'First?');
  await askQuestion(testServices, 'Second?');
  testServices.adapters.clock.advance(1000);

  await askQuestion(testServices, 'Third?', { threadId: first.threadId });

  expect((await testServices.services.chat.listThreads()).threads).toMatchObject([
    { title: 'First?' },
    { title: 'Second?' },
  ]);
});

test('pages threads of the same time with no gap or duplicate', async () => {
  const testServices = await createTestServices();
  const { chat } = testServices.services;
  await grantPermanentPro(testServices);
  const questions = createQuestions(45);
  await Promise.all(questions.map((question) => askQuestion(testServices, question)));

  const firstPage = await chat.listThreads();
  const secondPage = await chat.listThreads(firstPage.nextCursor);

  expect([...firstPage.threads, ...secondPage.threads].map(({ title }) => title).sort()).toEqual(
    questions.sort(),
  );
});

test('pages turns from the newest to the oldest', async () => {
  const testServices = await createTestServices();
  const { chat } = testServices.services;
  const questions = createQuestions(20);
  const { threadId } = (await askQuestions(testServices, questions))[0]!;

  const firstPage = await chat.listTurns(threadId);
  const secondPage = await chat.listTurns(threadId, firstPage.nextCursor);

  expect([...firstPage.turns, ...secondPage.turns].map(({ question }) => question)).toEqual(
    questions.reverse(),
  );
});

test('a question does not bring back a thread that is deleted before it is stored', async () => {
  const testServices = await createChatServices();
  const { chat } = testServices.services;
  const { threadId } = await askQuestion(testServices, BUDGET_QUESTION);

  await Promise.all([chat.askQuestion({ text: 'Why?', threadId }), chat.deleteThread(threadId)]);

  expect(await chat.getThread(threadId)).toBeNull();
});
