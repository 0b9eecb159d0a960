import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { StartupErrorScreen } from './StartupErrorScreen';

const RETRY_INTERVAL_MS = 5000;

type StartupState = { status: 'loading' | 'failed' } | { status: 'ready'; App: ComponentType };

/**
 * Runs `loadApp` at once, because a background launch mounts no component, and again until it
 * succeeds. It fails while the keychain is locked, which lasts until the phone's first unlock.
 */
export function createRootComponent(loadApp: () => Promise<ComponentType>): ComponentType {
  const store = createStore<StartupState>(() => ({ status: 'loading' }));
  let isLoading = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptLoad(): Promise<void> {
    if (isLoading || store.getState().status === 'ready') {
      return;
    }
    isLoading = true;
    clearTimeout(retryTimer);
    try {
      store.setState({ status: 'ready', App: await loadApp() });
    } catch (error) {
      console.error('Failed to start the app', error);
      store.setState({ status: 'failed' });
      retryTimer = setTimeout(() => void attemptLoad(), RETRY_INTERVAL_MS);
    } finally {
      isLoading = false;
    }
  }

  void SplashScreen.preventAutoHideAsync();
  AppState.addEventListener('change', () => void attemptLoad());
  void attemptLoad();

  return function Root(): ReactElement | null {
    const state = useStore(store);
    if (state.status === 'ready') {
      return <state.App />;
    }
    // The splash screen covers the loading state.
    return state.status === 'failed' ? (
      <StartupErrorScreen onRetry={() => void attemptLoad()} />
    ) : null;
  };
}
