import type { HapticKind, Haptics } from '@daily-routine/mobile/src/platform/haptics';
import type { Speech } from '@daily-routine/mobile/src/platform/speech';
import type { Toast, ToastKind } from '@daily-routine/mobile/src/platform/toast';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeSpeech extends Speech {
  store: StoreApi<{ spokenTexts: string[] }>;
}

/** Records each text, which then ends at once. */
export function createFakeSpeech(): FakeSpeech {
  const store = createStore<{ spokenTexts: string[] }>(() => ({ spokenTexts: [] }));
  return {
    store,
    speak: async (text) =>
      store.setState(({ spokenTexts }) => ({ spokenTexts: [...spokenTexts, text] })),
    stop: () => undefined,
  };
}

export interface FakeHaptics extends Haptics {
  store: StoreApi<{ playedKinds: HapticKind[] }>;
}

export function createFakeHaptics(): FakeHaptics {
  const store = createStore<{ playedKinds: HapticKind[] }>(() => ({ playedKinds: [] }));
  return {
    store,
    play: (kind) => store.setState(({ playedKinds }) => ({ playedKinds: [...playedKinds, kind] })),
  };
}

interface FakeToastState {
  toasts: { title: string; kind: ToastKind }[];
}

export interface FakeToast extends Toast {
  store: StoreApi<FakeToastState>;
}

export function createFakeToast(): FakeToast {
  const store = createStore<FakeToastState>(() => ({ toasts: [] }));
  return {
    store,
    show: (title, kind = 'success') =>
      store.setState(({ toasts }) => ({ toasts: [...toasts, { title, kind }] })),
  };
}
