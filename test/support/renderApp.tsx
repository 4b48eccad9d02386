import { act, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';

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

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/**
 * Renders the app without waiting for its session. SQLite and the background tasks update the screens between a
 * test's steps, outside any `act` scope, so React schedules those updates itself, as it does on a phone.
 */
export async function mountApp(adapters: NodeAdapters): Promise<Session[]> {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const sessions: Session[] = [];
  const { unmount } = await render(
    <App adapters={adapters} onSessionOpen={(session) => sessions.push(session)} />,
  );
  registerCleanup(async () => {
    await unmount();
    await sessions.at(-1)?.close();
  });
  return sessions;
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

  const sessions = await mountApp(adapters);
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
    pressButton: async (name: string | RegExp) =>
      user.press(await screen.findByRole('button', { name, disabled: false })),
    /** For a button whose name also occurs on the screen under the sheet. */
    async pressSheetButton(sheetTitle: string, name: string) {
      const sheet = await screen.findByLabelText(sheetTitle);
      await user.press(within(sheet).getByRole('button', { name }));
    },
  };
}
