import { getOutcomeValue } from '../../dev/getOutcomeValue';
import type { Turn } from '../../src/core/chat/Turn';
import type { SearchScope } from '../../src/core/search/SearchScope';
import { createTestServices, type TestServices } from './createTestServices';
import { waitUntil } from './models';
import { seedNote } from './sources';

export const BUDGET_NOTE = {
  title: 'Budget',
  body: 'The project starts in May. The budget is 40,000 euros.',
};
export const BUDGET_QUESTION = 'How large is the budget?';

interface Target {
  threadId?: string;
  scope?: SearchScope;
}

export async function createCategory({ services }: TestServices, name: string): Promise<string> {
  return getOutcomeValue(await services.knowledge.createCategory(name)).categoryId;
}

/** Starts the services with the models and `BUDGET_NOTE`. */
export async function createChatServices() {
  const testServices = await createTestServices();
  return { ...testServices, sourceId: await seedNote(testServices, BUDGET_NOTE) };
}

export async function askQuestion(
  { services }: TestServices,
  text: string,
  target: Target = {},
): Promise<Turn> {
  return getOutcomeValue(await services.chat.askQuestion({ text, ...target }));
}

/** Asks in one thread, one question after another. */
export async function askQuestions(testServices: TestServices, texts: string[]): Promise<Turn[]> {
  const turns: Turn[] = [];
  for (const text of texts)
    turns.push(await askQuestion(testServices, text, { threadId: turns[0]?.threadId }));
  return turns;
}

/** Asks, and resolves while the model is suspended before the word at `wordIndex`. */
export async function startHeldAnswer(testServices: TestServices, wordIndex = 0, text = BUDGET_QUESTION) {
  const { adapters, services } = testServices;
  const releaseModel = adapters.languageModel.holdCompletions(wordIndex);
  const requestCount = adapters.languageModel.requests.length;
  let threadId = '';
  const outcome = services.chat.askQuestion({ text, onStored: (id) => (threadId = id) });
  await waitUntil(() => adapters.languageModel.requests.length > requestCount);
  return { threadId, outcome, releaseModel };
}

export async function getNewestTurn({ services }: TestServices, threadId: string): Promise<Turn | undefined> {
  return (await services.chat.listTurns(threadId)).turns[0];
}

export function listPrompts({ adapters }: TestServices): string[] {
  return adapters.languageModel.requests.map(({ messages }) => messages.map(({ text }) => text).join('\n'));
}

export async function getQuestionCount({ services }: TestServices): Promise<number> {
  return (await services.billing.getDailyUsage()).chatQuestions;
}

export async function grantPermanentPro({ adapters, services }: TestServices): Promise<void> {
  adapters.purchaseGateway.grantPermanent();
  await services.billing.restorePurchases();
}
