import type { SplashScreen } from '@daily-routine/mobile/src/platform/splash-screen';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeSplashScreen extends SplashScreen {
  store: StoreApi<{ isVisible: boolean }>;
}

export function createFakeSplashScreen(): FakeSplashScreen {
  const store = createStore<{ isVisible: boolean }>(() => ({ isVisible: true }));
  return { store, hide: () => store.setState({ isVisible: false }) };
}
