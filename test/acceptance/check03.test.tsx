import { screen } from '@testing-library/react-native';

import { BUDGET_NOTE, BUDGET_QUESTION, getQuestionCount } from '../support/chat';
import { consumeQuota } from '../support/quota';
import { openNewChat, submitQuestion } from '../support/chatScreen';
import { renderApp } from '../support/renderApp';
import { seedNote } from '../support/sources';

test('check 3: an eleventh free question opens the Paywall and the counter stays at 10', async () => {
  const app = await renderApp({
    async arrange(testServices) {
      await seedNote(testServices, BUDGET_NOTE);
      await consumeQuota(testServices.services.billing, 'chatQuestions', 10);
    },
  });
  await openNewChat(app);

  await submitQuestion(app, BUDGET_QUESTION);

  expect(await screen.findByText(/You have used today's 10 free questions/)).toBeOnTheScreen();
  expect(await getQuestionCount(app)).toBe(10);
});
