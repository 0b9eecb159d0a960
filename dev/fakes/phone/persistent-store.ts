import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Holds state that belongs to the operating system, and so outlives the app's process. */
export function createPersistentStore<State extends object>(
  systemStorage: KeyValueStorage,
  name: string,
  initialState: State,
): StoreApi<State> {
  const key = `fake-phone.${name}`;
  const savedState = JSON.parse(systemStorage.getItem(key) ?? '{}') as Partial<State>;
  const store = createStore<State>(() => ({ ...initialState, ...savedState }));

  function saveState(): void {
    systemStorage.setItem(key, JSON.stringify(store.getState()));
  }

  saveState();
  store.subscribe(saveState);
  return store;
}
