import type { StoreApi } from 'zustand/vanilla';

/** Calls `listener` when the result of `selectValue` changes. Returns the unsubscribe function. */
export function subscribeToValue<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): () => void {
  return store.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState)) {
      listener(selectValue(state));
    }
  });
}
