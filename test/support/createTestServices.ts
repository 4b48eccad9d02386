import { createNodeAdapters, type NodeAdapters } from '../../dev/node/createNodeAdapters';
import { installModels } from '../../dev/samples/installModels';
import { openSession, type Session } from '../../src/core/openSession';
import { registerCleanup } from './cleanups';
import { createTemporaryDirectory } from './temporaryFiles';

export interface TestServices extends Session {
  adapters: NodeAdapters;
  /** Resolves when no background task is running. */
  waitUntilIdle(): Promise<void>;
  /** Closes this session and opens another on the same files. */
  relaunch(): Promise<TestServices>;
}

/** Creates adapters for one test. The test fails if it leaves a reported error that it did not take. */
export function createTestAdapters(): NodeAdapters {
  const adapters = createNodeAdapters(createTemporaryDirectory());
  registerCleanup(() => {
    const [error] = adapters.errorReporter.takeErrors();
    if (error !== undefined) throw new Error('An unexpected error was reported', { cause: error });
  });
  return adapters;
}

export function describeSession(session: Session, adapters: NodeAdapters): TestServices {
  return {
    ...session,
    adapters,
    waitUntilIdle: session.context.tasks.waitUntilIdle,
    async relaunch() {
      await session.close();
      return createTestServices({ adapters, hasModels: false });
    },
  };
}

/** Starts the real services on real SQLite. `hasModels` downloads the required model sets first. */
export async function createTestServices({
  adapters = createTestAdapters(),
  hasModels = true,
} = {}): Promise<TestServices> {
  const session = await openSession(adapters);
  registerCleanup(session.close);
  if (hasModels) await installModels(session);
  return describeSession(session, adapters);
}
