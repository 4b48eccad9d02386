import { screen } from '@testing-library/react-native';

import { BUDGET_QUESTION } from '../support/chat';
import { openNewChat, submitQuestion } from '../support/chatScreen';
import { seedTranscribedRecording } from '../support/recordings';
import { renderApp } from '../support/renderApp';

test('check 8: a recording is cited only after it is added to the knowledge base', async () => {
  const app = await renderApp({
    arrange: (testServices) =>
      seedTranscribedRecording(testServices, {
        title: 'Kickoff',
        paragraphs: ['Welcome, everyone.', 'The budget is 40,000 euros.'],
      }),
  });
  await openNewChat(app);
  await submitQuestion(app, BUDGET_QUESTION);
  expect(await screen.findByText('Your knowledge base holds nothing on this topic.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Kickoff/ })).not.toBeOnTheScreen();
  await app.pressButton('Back');

  await app.openTab('Recordings');
  await app.pressButton(/^Kickoff/);
  await app.pressButton('Add to knowledge base');
  await app.user.press(await screen.findByRole('radio', { name: 'General' }));
  await screen.findByText('In knowledge base');
  await app.pressButton('Back');
  await openNewChat(app);
  await submitQuestion(app, BUDGET_QUESTION);

  expect(await screen.findByRole('button', { name: 'Source 1: Kickoff, 0:05' })).toBeOnTheScreen();
});
