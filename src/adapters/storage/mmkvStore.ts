import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../../ports/KeyValueStore';

export function createMmkvStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    get: (key) => storage.getString(key),
    set: (key, value) => storage.set(key, value),
    delete: (key) => void storage.remove(key),
  };
}
