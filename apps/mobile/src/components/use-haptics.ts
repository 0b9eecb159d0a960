import { useCallback } from 'react';
import type { HapticKind } from '../platform/haptics';
import { usePlatform } from '../platform/platform-context';
import { useDisplaySettings } from '../theme/display-settings';

/** Returns a function that plays a haptic, unless the display settings turn haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
  const { haptics } = usePlatform();
  const { hasHaptics } = useDisplaySettings().settings;
  return useCallback(
    (kind) => {
      if (hasHaptics) {
        haptics.play(kind);
      }
    },
    [haptics, hasHaptics],
  );
}
