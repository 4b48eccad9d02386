import { cpSync } from 'node:fs';

import { sql } from 'kysely';

import type { App } from './launchApp';

/**
 * Closes `app` and copies `sourceDirectory` with each database as a single file. The Node driver keeps a closed
 * database's write-ahead log until the garbage collector finalizes its statements.
 */
export async function closeAndCopy(
  app: App,
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  await app.context.tasks.waitUntilIdle();
  const checkpoint = sql`PRAGMA wal_checkpoint(TRUNCATE)`;
  await checkpoint.execute(app.context.db);
  await checkpoint.execute(app.context.deviceDb);
  await app.close();
  cpSync(sourceDirectory, outputDirectory, { recursive: true, filter: (path) => !/-(wal|shm)$/.test(path) });
}
