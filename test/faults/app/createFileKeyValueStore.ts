import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { KeyValueStore } from '../../../src/ports/KeyValueStore';

/** Keeps one file per key in `directory`, so that the values survive a kill. */
export function createFileKeyValueStore(directory: string): KeyValueStore {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => path.join(directory, key);
  return {
    get: (key) => (existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : undefined),
    set: (key, value) => writeFileSync(getPath(key), value),
    delete: (key) => rmSync(getPath(key), { force: true }),
  };
}
