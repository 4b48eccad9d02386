import { screen, waitFor } from '@testing-library/react-native';

import { BUDGET_NOTE, grantPermanentPro } from '../support/chat';
import { openNewChat, submitQuestion } from '../support/chatScreen';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { seedNote } from '../support/sources';

const QUESTIONS = Array.from({ length: 20 }, (_, index) => `How large is the budget? (${index + 1})`);

async function submitQuestions(app: RenderedApp) {
  for (const question of QUESTIONS) {
    await submitQuestion(app, question);
    await waitFor(() => screen.getAllByText(question));
    await app.waitUntilIdle();
  }
}

test('check 12: a permanent Pro user asks 20 questions and none is blocked', async () => {
  const app = await renderApp({
    async arrange(testServices) {
      await seedNote(testServices, BUDGET_NOTE);
      await grantPermanentPro(testServices);
    },
  });
  await openNewChat(app);

  await submitQuestions(app);

  const answers = await app.context.db
    .selectFrom('chatMessages')
    .select('status')
    .where('role', '=', 'assistant')
    .execute();
  expect(answers).toEqual(Array(20).fill({ status: 'answered' }));
  expect(screen.queryByText('Keep going with Pro')).not.toBeOnTheScreen();
}, 180_000);
