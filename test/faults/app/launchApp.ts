import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { createNodeAdapters, type NodeAdapters } from '../../../dev/node/createNodeAdapters';
import { openSession, type Session } from '../../../src/core/openSession';
import { createFaultInjector, type FaultInjector } from '../injection/createFaultInjector';
import { interceptEngines } from '../injection/interceptEngines';
import { interceptFileStore } from '../injection/interceptFileStore';
import { interceptSql } from '../injection/interceptSql';
import { createFileKeyValueStore } from './createFileKeyValueStore';

export interface App extends Session {
  adapters: NodeAdapters;
  /** Holds the files that the user picks or saves, outside the app's storage. */
  externalDirectory: string;
}

export function getStorageDirectory(directory: string): string {
  return path.join(directory, 'storage');
}

function createAdapters(directory: string, injector: FaultInjector): NodeAdapters {
  const adapters = createNodeAdapters(getStorageDirectory(directory));
  // The fakes hold these two objects, so they change in place. The store account is in the key-value store.
  Object.assign(adapters.keyValueStore, createFileKeyValueStore(path.join(directory, 'keyValueStore')));
  Object.assign(adapters.fileStore, interceptFileStore({ ...adapters.fileStore }, injector));
  return Object.assign(adapters, interceptEngines(adapters, injector), {
    openSqlConnection: interceptSql(adapters, injector),
  });
}

/** Starts the real services. Everything that outlives the process is in `directory`. */
export async function launchApp(directory: string, injector = createFaultInjector()): Promise<App> {
  const externalDirectory = path.join(directory, 'external');
  mkdirSync(externalDirectory, { recursive: true });
  const adapters = createAdapters(directory, injector);
  return { ...(await openSession(adapters)), adapters, externalDirectory };
}

/** Replaces the session of `app`, as the interface does after a restore or an erase. */
export async function reopenSession(app: App): Promise<void> {
  await app.close();
  Object.assign(app, await openSession(app.adapters));
}
