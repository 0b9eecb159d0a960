import type { ColorSchemePreference, Display } from '@daily-routine/mobile/src/platform/display';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface DisplayState {
  colorScheme: ColorSchemePreference;
  keepAwakeCount: number;
}

export interface FakeDisplay extends Display {
  store: StoreApi<DisplayState>;
}

export function createFakeDisplay(): FakeDisplay {
  const store = createStore<DisplayState>(() => ({ colorScheme: 'system', keepAwakeCount: 0 }));

  function changeKeepAwakeCount(delta: number): void {
    store.setState(({ keepAwakeCount }) => ({ keepAwakeCount: keepAwakeCount + delta }));
  }

  return {
    store,
    setColorScheme: (colorScheme) => store.setState({ colorScheme }),
    keepAwake() {
      changeKeepAwakeCount(1);
      return () => changeKeepAwakeCount(-1);
    },
  };
}
