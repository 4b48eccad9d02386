import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { NodeAdapters } from '../../dev/node/createNodeAdapters';
import { App } from '../../src/app/App';
import type { Session } from '../../src/core/openSession';
import { registerCleanup } from './cleanups';
import {
  createTestAdapters,
  createTestServices,
  describeSession,
  type TestServices,
} from './createTestServices';

interface RenderAppOptions {
  adapters?: NodeAdapters;
  hasModels?: boolean;
  isFirstLaunch?: boolean;
  /** Prepares stored data in a session that ends before the app launches. */
  arrange?: (testServices: TestServices) => Promise<unknown>;
}

/** Launches the whole app on the Node adapters. */
export async function renderApp({
  adapters = createTestAdapters(),
  hasModels = true,
  isFirstLaunch = false,
  arrange,
}: RenderAppOptions = {}) {
  const earlierSession = await createTestServices({ adapters, hasModels });
  await arrange?.(earlierSession);
  await earlierSession.close();
  if (!isFirstLaunch) adapters.keyValueStore.set('isWelcomeComplete', 'true');

  const sessions: Session[] = [];
  const { unmount } = await render(
    <App adapters={adapters} onSessionOpen={(session) => sessions.push(session)} />,
  );
  registerCleanup(async () => {
    await unmount();
    await sessions.at(-1)?.close();
  });
  const session = await waitFor(() => {
    const [firstSession] = sessions;
    if (!firstSession) throw new Error('The session has not opened');
    return firstSession;
  });

  const user = userEvent.setup();
  return {
    ...describeSession(session, adapters),
    user,
    waitUntilIdle: () => act(session.context.tasks.waitUntilIdle),
    openTab: async (name: string) => user.press(await screen.findByRole('tab', { name })),
    pressButton: async (name: string | RegExp) => user.press(await screen.findByRole('button', { name })),
  };
}
