import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../dependencies';

/** The version of every stored value. Changing a stored shape needs a new version and a migration. */
const FORMAT_VERSION = 1;

const recordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.literal(FORMAT_VERSION), value: v.unknown() }),
);

export type StorageFailure = 'write_failed' | 'unreadable';

/** Validated JSON values on top of `KeyValueStorage`. No method throws. */
export interface JsonStorage {
  /**
   * Returns null if `key` is absent or unreadable. An unreadable value is reported in
   * `failureStore`, and is moved to an `unreadable/` key before anything overwrites it.
   */
  readValue<Value>(key: string, schema: v.GenericSchema<unknown, Value>): Value | null;
  /** Returns false, and reports it in `failureStore`, if the write failed. */
  writeValue(key: string, value: unknown): boolean;
  /** Returns false, and reports it in `failureStore`, if the removal failed. */
  removeValue(key: string): boolean;
  listKeys(prefix: string): string[];
  /** The latest failure that the user has not dismissed. */
  failureStore: StoreApi<{ failure: StorageFailure | null }>;
}

export function createJsonStorage(storage: KeyValueStorage, createUuid: () => string): JsonStorage {
  const failureStore: JsonStorage['failureStore'] = createStore<{ failure: StorageFailure | null }>(
    () => ({ failure: null }),
  );
  /** The keys that still hold a value which could not be read. */
  const unreadableKeys = new Set<string>();

  function attemptWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch {
      failureStore.setState({ failure: 'write_failed' });
      return false;
    }
  }

  function preserveUnreadableValue(key: string): void {
    const text = unreadableKeys.has(key) ? storage.getItem(key) : null;
    if (text !== null) {
      storage.setItem(`unreadable/${key}/${createUuid()}`, text);
      storage.removeItem(key);
    }
    unreadableKeys.delete(key);
  }

  return {
    failureStore,
    readValue(key, schema) {
      try {
        const text = storage.getItem(key);
        return text === null ? null : v.parse(schema, v.parse(recordSchema, text).value);
      } catch (error) {
        failureStore.setState({ failure: 'unreadable' });
        unreadableKeys.add(key);
        // A read that threw may succeed at the next start, so that value is left where it is.
        if (v.isValiError(error)) {
          attemptWrite(() => preserveUnreadableValue(key));
        }
        return null;
      }
    },
    writeValue: (key, value) =>
      attemptWrite(() => {
        preserveUnreadableValue(key);
        storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
      }),
    removeValue: (key) => attemptWrite(() => storage.removeItem(key)),
    listKeys(prefix) {
      try {
        return storage.listKeys().filter((key) => key.startsWith(prefix));
      } catch {
        failureStore.setState({ failure: 'unreadable' });
        return [];
      }
    },
  };
}
