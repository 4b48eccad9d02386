import { act, screen } from '@testing-library/react-native';

import { createTestAdapters } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';

async function renderLockedApp(authenticationResult) {
  const adapters = createTestAdapters();
  adapters.keyValueStore.set('isLockEnabled', 'true');
  adapters.authenticator.setResult(authenticationResult);
  return renderApp({ adapters, hasModels: false });
}

test('hides the library until the user authenticates', async () => {
  const { adapters, pressButton } = await renderLockedApp('cancelled');
  expect(screen.queryByRole('tab', { name: 'Knowledge' })).toBeNull();

  adapters.authenticator.setResult('success');
  await pressButton('Unlock');

  expect(await screen.findByRole('tab', { name: 'Knowledge' })).toBeOnTheScreen();
});

test('locks again in the background', async () => {
  const { adapters } = await renderLockedApp('success');
  await screen.findByRole('tab', { name: 'Knowledge' });

  await act(() => adapters.appLifecycle.setState('background'));

  expect(screen.getByRole('heading', { name: 'Your library is locked' })).toBeOnTheScreen();
});

test('hides the app switcher picture when the lock is turned on', async () => {
  const { adapters, pressButton, user } = await renderApp({ hasModels: false });
  await pressButton('Settings');

  await user.press(await screen.findByRole('switch', { name: /Lock the app/ }));

  expect(adapters.authenticator.isAppSwitcherHidden()).toBe(true);
});

test('shows the empty library after "Erase everything"', async () => {
  const { pressButton, pressSheetButton } = await renderApp({
    hasModels: false,
    arrange: ({ services }) => services.knowledge.createNote({ title: 'Budget', body: '40,000 euros.' }),
  });
  await pressButton('Settings');
  await pressButton('Erase everything');
  await pressSheetButton('Erase everything?', 'Erase everything');

  expect(await screen.findByText('Add your first source.')).toBeOnTheScreen();
});

test('passes the appearance setting to the system views', async () => {
  const adapters = createTestAdapters();
  adapters.keyValueStore.set('appearance', '"dark"');

  await renderApp({ adapters, hasModels: false });

  expect(adapters.systemAppearance.getColorScheme()).toBe('dark');
});
