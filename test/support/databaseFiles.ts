import { readFileSync } from 'node:fs';

import { CONTENT_DATABASE_PATH } from '../../src/core/runtime/storagePaths';
import type { TestServices } from './createTestServices';

/** Returns the bytes of the content database and its write-ahead log, one character each. */
export function readDatabaseFiles({ adapters }: TestServices): string {
  const path = adapters.fileStore.resolvePath(CONTENT_DATABASE_PATH);
  return readFileSync(path, 'latin1') + readFileSync(`${path}-wal`, 'latin1');
}
