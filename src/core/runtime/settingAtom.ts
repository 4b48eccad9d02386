import { type, type Type } from 'arktype';
import { atom, type WritableAtom } from 'jotai/vanilla';

import type { KeyValueStore } from '../../ports/KeyValueStore';

export type SettingAtom<Value> = WritableAtom<Value, [Value], void>;

const parseJson = type('string.json.parse');

/** Creates an atom that is persisted as JSON under `key`. A stored value that fails `schema` is ignored. */
export function createSettingAtom<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: Type<Value>,
  defaultValue: NoInfer<Value>,
): SettingAtom<Value> {
  const storedValue: unknown = parseJson(keyValueStore.get(key));
  const isValid = !(storedValue instanceof type.errors) && schema.allows(storedValue);
  const valueAtom = atom(isValid ? (storedValue as Value) : defaultValue);
  return atom(
    (get) => get(valueAtom),
    (_get, set, value: Value) => {
      keyValueStore.set(key, JSON.stringify(value));
      set(valueAtom, value);
    },
  );
}
