import type { KeyValueStore } from '../../src/ports/KeyValueStore';

export function createLocalStorageStore(): KeyValueStore {
  return {
    get: (key) => localStorage.getItem(key) ?? undefined,
    set: (key, value) => localStorage.setItem(key, value),
    delete: (key) => localStorage.removeItem(key),
  };
}
