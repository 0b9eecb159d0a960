import type { AppState, AppStatus } from '@daily-routine/mobile/src/platform/app-state';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { subscribeToValue } from './subscribe-to-value';

export interface FakeAppState extends AppState {
  store: StoreApi<{ status: AppStatus }>;
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const store = createStore<{ status: AppStatus }>(() => ({ status: 'foreground' }));
  return {
    store,
    setStatus: (status) => store.setState({ status }),
    getStatus: () => store.getState().status,
    subscribe: (listener) => subscribeToValue(store, ({ status }) => status, listener),
  };
}
