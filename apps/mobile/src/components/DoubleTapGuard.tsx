import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 350;
const GUARD_SIZE = 64;

const guardStore = createStore<{ left: number; top: number } | null>(() => null);

/** Blocks touches around the position of `event` for `DOUBLE_TAP_INTERVAL_MS`. */
export function blockDoubleTap({ nativeEvent }: GestureResponderEvent): void {
  const position = {
    left: nativeEvent.pageX - GUARD_SIZE / 2,
    top: nativeEvent.pageY - GUARD_SIZE / 2,
  };
  // A press from a screen reader or a keyboard has no position.
  if (Number.isNaN(position.left)) {
    return;
  }
  guardStore.setState(position, true);
  setTimeout(() => {
    if (guardStore.getState() === position) {
      guardStore.setState(null, true);
    }
  }, DOUBLE_TAP_INTERVAL_MS);
}

/**
 * Absorbs the second half of a double tap, which would otherwise press whatever the first half put
 * under the finger: the next step, the next task's Approve, or a sheet's confirmation. Render it
 * last in each native window.
 */
export function DoubleTapGuard(): ReactElement | null {
  const position = useStore(guardStore);
  return position && <View aria-hidden collapsable={false} style={[styles.guard, position]} />;
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE },
});
