import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';
import type { Display } from '../display';

export const nativeDisplay: Display = {
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  keepAwake() {
    const tag = randomUUID();
    // Android rejects both calls if the activity has ended, which also ends the request.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
