import type { createStore } from 'jotai/vanilla';

import type { Adapters } from '../../ports/Adapters';
import type { ContentDatabase } from '../database/ContentDatabase';
import type { DeviceDatabase } from '../database/DeviceDatabase';
import type { BackgroundTasks } from './backgroundTasks';
import type { ChangeEvents } from './changeEvents';

/** What every service is built on. */
export interface CoreContext {
  adapters: Adapters;
  /** The user's content. Backup, restore and "Erase everything" replace it. */
  db: ContentDatabase;
  /** Store transactions, usage counters and model status. */
  deviceDb: DeviceDatabase;
  /** Writes a consistent copy of `db` to a `FileStore` path that does not exist. */
  exportContentDatabase(path: string): Promise<void>;
  changes: ChangeEvents;
  /** Holds the values of the services' atoms. */
  store: ReturnType<typeof createStore>;
  tasks: BackgroundTasks;
}
