import { createStore } from 'jotai/vanilla';

import type { Adapters } from '../ports/Adapters';
import { applyStagedLibrary } from './backup/stagedLibrary';
import { createServices, type Services } from './createServices';
import type { ContentTables } from './database/ContentDatabase';
import type { DeviceTables } from './database/DeviceDatabase';
import { CONTENT_MIGRATIONS, DEVICE_MIGRATIONS } from './database/migrations/migrations';
import { openDatabase } from './database/openDatabase';
import { createBackgroundTasks } from './runtime/backgroundTasks';
import { createChangeEvents } from './runtime/changeEvents';
import type { CoreContext } from './runtime/CoreContext';
import { CONTENT_DATABASE_PATH, DEVICE_DATABASE_PATH, TEMPORARY_DIRECTORY } from './runtime/storagePaths';

/** The running services, from launch until the library is replaced or the process ends. */
export interface Session {
  context: CoreContext;
  services: Services;
  /** Stops background work and closes the databases. */
  close(): Promise<void>;
}

async function openContext(adapters: Adapters, store: CoreContext['store']): Promise<CoreContext> {
  const deviceConnection = await adapters.openSqlConnection(DEVICE_DATABASE_PATH);
  const deviceDb = await openDatabase<DeviceTables>(deviceConnection, DEVICE_MIGRATIONS);
  try {
    const contentConnection = await adapters.openSqlConnection(CONTENT_DATABASE_PATH);
    const db = await openDatabase<ContentTables>(contentConnection, CONTENT_MIGRATIONS);
    return {
      adapters,
      db,
      deviceDb,
      // Holding Kysely's connection keeps the export out of any open transaction.
      exportContentDatabase: (path) => db.connection().execute(() => contentConnection.exportTo(path)),
      changes: createChangeEvents(),
      store,
      tasks: createBackgroundTasks(adapters.errorReporter),
    };
  } catch (error) {
    await deviceDb.destroy();
    throw error;
  }
}

async function closeContext({ tasks, db, deviceDb }: CoreContext): Promise<void> {
  await tasks.shutDown();
  await db.destroy();
  await deviceDb.destroy();
}

export async function openSession(adapters: Adapters, store = createStore()): Promise<Session> {
  await applyStagedLibrary(adapters.fileStore);
  await adapters.fileStore.delete(TEMPORARY_DIRECTORY);
  await adapters.fileStore.deleteCachedCopies();
  const context = await openContext(adapters, store);
  try {
    const services = await createServices(context);
    let closing: Promise<void> | undefined;
    return { context, services, close: () => (closing ??= closeContext(context)) };
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}
