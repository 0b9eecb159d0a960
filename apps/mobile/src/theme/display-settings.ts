import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import type { JsonStorage } from '@daily-routine/client/storage/json-storage';
import { createContext, useContext } from 'react';
import * as v from 'valibot';
import { createStore, useStore, type StoreApi } from 'zustand';

const STORAGE_KEY = 'display-settings';

const displaySettingsSchema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  isMuted: v.fallback(v.boolean(), false),
  textSize: v.fallback(v.picklist(['standard', 'large', 'larger', 'largest']), 'standard'),
  isMotionReduced: v.fallback(v.boolean(), false),
  hasHaptics: v.fallback(v.boolean(), true),
  showsOneTask: v.fallback(v.boolean(), false),
  hidesStars: v.fallback(v.boolean(), false),
});
export type DisplaySettings = v.InferOutput<typeof displaySettingsSchema>;

const storedSettingsSchema = v.pipe(v.string(), v.parseJson(), displaySettingsSchema);

interface DisplaySettingsState {
  settings: DisplaySettings;
  updateSettings(changes: Partial<DisplaySettings>): void;
}

export type DisplaySettingsStore = StoreApi<DisplaySettingsState>;

/** The settings belong to the device, so they also apply before sign-in and in parent mode. */
export function createDisplaySettingsStore(
  storage: KeyValueStorage,
  failureStore: JsonStorage['failureStore'],
): DisplaySettingsStore {
  const stored = v.safeParse(storedSettingsSchema, storage.getItem(STORAGE_KEY));
  return createStore((set, get) => ({
    settings: stored.success ? stored.output : v.getFallbacks(displaySettingsSchema),
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        storage.setItem(STORAGE_KEY, JSON.stringify(settings));
      } catch {
        failureStore.setState({ failure: 'write_failed' });
      }
    },
  }));
}

export const DisplaySettingsContext = createContext<DisplaySettingsStore | null>(null);

export function useDisplaySettings(): DisplaySettingsState {
  const store = useContext(DisplaySettingsContext);
  if (store === null) {
    throw new Error('useDisplaySettings requires a DisplaySettingsContext provider');
  }
  return useStore(store);
}
