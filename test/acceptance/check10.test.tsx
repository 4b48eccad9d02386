import { screen } from '@testing-library/react-native';

import { openNewChat } from '../support/chatScreen';
import { renderApp } from '../support/renderApp';
import { submitText } from '../support/translateScreen';

test('check 10: in airplane mode, text is translated and web search shows "Needs internet."', async () => {
  const app = await renderApp({
    arrange: async ({ adapters }) => adapters.networkMonitor.setStatus('offline'),
  });

  await submitText(app, 'Where is the train station?');
  await screen.findByRole('button', { name: 'Copy translation' });
  expect(screen.getByText('¿Dónde está la estación de tren?')).toBeOnTheScreen();

  await openNewChat(app);
  await app.user.press(await screen.findByRole('checkbox', { name: 'Search web' }));
  expect(await screen.findByText('Needs internet.')).toBeOnTheScreen();
});
