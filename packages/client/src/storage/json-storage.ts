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

/** Validated JSON values on top of `KeyValueStorage`. */
export interface JsonStorage {
  /** Returns null if `key` is absent. An unreadable value is moved to an `unreadable/` key. */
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

  function attemptWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch {
      failureStore.setState({ failure: 'write_failed' });
      return false;
    }
  }

  return {
    failureStore,
    readValue(key, schema) {
      const text = storage.getItem(key);
      if (text === null) {
        return null;
      }
      const record = v.safeParse(recordSchema, text);
      const value = record.success ? v.safeParse(schema, record.output.value) : record;
      if (value.success) {
        return value.output;
      }
      failureStore.setState({ failure: 'unreadable' });
      attemptWrite(() => {
        storage.setItem(`unreadable/${key}/${createUuid()}`, text);
        storage.removeItem(key);
      });
      return null;
    },
    writeValue: (key, value) =>
      attemptWrite(() =>
        storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })),
      ),
    removeValue: (key) => attemptWrite(() => storage.removeItem(key)),
    listKeys: (prefix) => storage.listKeys().filter((key) => key.startsWith(prefix)),
  };
}
