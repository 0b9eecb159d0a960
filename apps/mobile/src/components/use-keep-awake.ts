import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePlatform } from '../platform/platform-context';

/** Keeps the display on while `isActive` and the caller's screen is focused. */
export function useKeepAwake(isActive = true): void {
  const { display } = usePlatform();
  useFocusEffect(
    useCallback(() => (isActive ? display.keepAwake() : undefined), [display, isActive]),
  );
}
