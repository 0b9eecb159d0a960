import type { KeyValueStorage, SecureStorage } from '../dependencies';

/** Storage that lasts as long as the page, so that a shared computer keeps no household data. */
export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

/** Presents `storage` through the asynchronous `SecureStorage` interface. */
export function adaptToSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: async (key) => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async (key) => storage.removeItem(key),
  };
}
