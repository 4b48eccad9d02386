import {
  askQuestion,
  BUDGET_QUESTION,
  createChatServices,
  getNewestTurn,
  getQuestionCount,
  startHeldAnswer,
} from '../../../test/support/chat';
import { consumeQuota } from '../../../test/support/quota';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';

const getProgress = ({ context, services }: TestServices, threadId: string) =>
  context.store.get(services.chat.progressAtom)[threadId];

describe('while the answer is generated', () => {
  test('the passages are published before the first word', async () => {
    const testServices = await createChatServices();

    const { threadId } = await startHeldAnswer(testServices);

    expect(getProgress(testServices, threadId)).toMatchObject({
      phase: 'reading',
      text: '',
      passages: [{ sourceTitle: 'Budget' }],
    });
  });

  test('words that arrive within the interval are published together', async () => {
    const testServices = await createChatServices();
    const { threadId } = await startHeldAnswer(testServices, 4);
    const firstText = getProgress(testServices, threadId)?.text;

    testServices.adapters.clock.advance(80);

    expect([firstText, getProgress(testServices, threadId)?.text]).toEqual(['The', 'The budget is 40,000']);
  });

  test('the screen is kept awake', async () => {
    const testServices = await createChatServices();

    await startHeldAnswer(testServices);

    expect(testServices.adapters.keepAwake.activeTags.size).toBe(1);
  });

  test('closing the session lets the screen sleep again', async () => {
    const testServices = await createChatServices();
    await startHeldAnswer(testServices);

    await testServices.close();

    expect([...testServices.adapters.keepAwake.activeTags]).toEqual([]);
  });

  test('a second question in the thread is refused', async () => {
    const testServices = await createChatServices();
    const { threadId } = await startHeldAnswer(testServices);

    const outcome = await testServices.services.chat.askQuestion({ text: 'And?', threadId });

    expect(outcome).toEqual({ ok: false, code: 'answer_in_progress' });
  });

  test('stopping keeps the text so far', async () => {
    const testServices = await createChatServices();
    const { threadId, outcome } = await startHeldAnswer(testServices, 3);

    testServices.services.chat.stopAnswer(threadId);

    expect(await outcome).toMatchObject({ value: { status: 'stopped', answer: 'The budget is' } });
  });

  test('leaving the app restarts the answer on return', async () => {
    const testServices = await createChatServices();
    const { outcome, releaseModel } = await startHeldAnswer(testServices, 3);

    testServices.adapters.appLifecycle.setState('background');
    releaseModel();
    testServices.adapters.appLifecycle.setState('active');

    expect(await outcome).toMatchObject({
      value: { status: 'answered', answer: 'The budget is 40,000 euros [1].' },
    });
  });

  test('a kill leaves the question with an interrupted answer', async () => {
    const testServices = await createChatServices();
    const { threadId } = await startHeldAnswer(testServices, 3);

    // The first session stays suspended, so it writes nothing more.
    const nextLaunch = await createTestServices({ adapters: testServices.adapters, hasModels: false });

    expect(await getNewestTurn(nextLaunch, threadId)).toMatchObject({
      question: BUDGET_QUESTION,
      status: 'interrupted',
    });
  });

  test('deleting the source stops the answer and stores no excerpt', async () => {
    const testServices = await createChatServices();
    testServices.adapters.languageModel.enqueueCompletion('Large [1] and growing');
    const { outcome } = await startHeldAnswer(testServices, 3);

    await testServices.services.knowledge.deleteSources([testServices.sourceId]);

    expect(await outcome).toMatchObject({
      value: { status: 'stopped', citations: [{ source: null, excerpt: '' }] },
    });
  });

  test('deleting the thread ends the answer', async () => {
    const testServices = await createChatServices();
    const { threadId, outcome } = await startHeldAnswer(testServices);

    await testServices.services.chat.deleteThread(threadId);

    expect(await outcome).toEqual({ ok: false, code: 'thread_deleted' });
  });
});

test('retrying replaces a failed answer', async () => {
  const testServices = await createChatServices();
  testServices.adapters.languageModel.failNextCompletion();
  const failedTurn = await askQuestion(testServices, BUDGET_QUESTION);
  testServices.adapters.errorReporter.takeErrors();

  await testServices.services.chat.retryAnswer(failedTurn);

  expect((await testServices.services.chat.listTurns(failedTurn.threadId)).turns).toMatchObject([
    { status: 'answered' },
  ]);
});

describe('quota', () => {
  test('counts an answered question', async () => {
    const testServices = await createChatServices();

    await askQuestion(testServices, BUDGET_QUESTION);

    expect(await getQuestionCount(testServices)).toBe(1);
  });

  test('does not count a failed answer', async () => {
    const testServices = await createChatServices();
    testServices.adapters.languageModel.failNextCompletion();

    await askQuestion(testServices, BUDGET_QUESTION);

    expect(testServices.adapters.errorReporter.takeErrors()).toHaveLength(1);
    expect(await getQuestionCount(testServices)).toBe(0);
  });

  test('returns the last question when its answer is stopped', async () => {
    const testServices = await createChatServices();
    await consumeQuota(testServices.services.billing, 'chatQuestions', 9);
    const { threadId, outcome, releaseModel } = await startHeldAnswer(testServices);
    testServices.services.chat.stopAnswer(threadId);
    await outcome;
    releaseModel();

    expect(await askQuestion(testServices, BUDGET_QUESTION)).toMatchObject({ status: 'answered' });
  });

  test('admits one of two simultaneous questions when one is left', async () => {
    const testServices = await createChatServices();
    await consumeQuota(testServices.services.billing, 'chatQuestions', 9);
    const submitQuestion = () => testServices.services.chat.askQuestion({ text: BUDGET_QUESTION });

    const outcomes = await Promise.all([submitQuestion(), submitQuestion()]);

    expect(outcomes).toMatchObject([{ ok: true }, { code: 'quota_exceeded' }]);
  });

  test('stores nothing for a blocked question', async () => {
    const testServices = await createChatServices();
    await consumeQuota(testServices.services.billing, 'chatQuestions', 10);

    await testServices.services.chat.askQuestion({ text: BUDGET_QUESTION });

    expect((await testServices.services.chat.listThreads()).threads).toEqual([]);
  });
});

test('stores nothing without the language model', async () => {
  const { services } = await createTestServices({ hasModels: false });

  const outcome = await services.chat.askQuestion({ text: BUDGET_QUESTION });

  expect(outcome).toEqual({ ok: false, code: 'model_missing' });
  expect((await services.chat.listThreads()).threads).toEqual([]);
});
