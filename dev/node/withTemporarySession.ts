import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openSession, type Session } from '../../src/core/openSession';
import { createNodeAdapters, type NodeAdapters } from './createNodeAdapters';

/** Runs `operation` on the real services and an empty library. Rejects if a background task reported an error. */
export async function withTemporarySession<Result>(
  operation: (session: Session, adapters: NodeAdapters) => Promise<Result>,
  overrides: Partial<NodeAdapters> = {},
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'knowledge-base-'));
  const adapters = { ...createNodeAdapters(directory), ...overrides };
  const session = await openSession(adapters);
  try {
    const result = await operation(session, adapters);
    const [error] = adapters.errorReporter.takeErrors();
    if (error !== undefined) throw new Error('A background task reported an error', { cause: error });
    return result;
  } finally {
    await session.close();
    await rm(directory, { recursive: true, force: true });
  }
}
