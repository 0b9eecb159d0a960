import type { Households } from '@daily-routine/client/household/households';

const STORAGE_KEY = 'selected-household-id';

/** Keeps this tab on the same child after a reload. Only the household's id is stored. */
export function persistSelectedHousehold(households: Households): void {
  const storedId = sessionStorage.getItem(STORAGE_KEY);
  if (storedId !== null) {
    households.selectHousehold(storedId);
  }
  households.store.subscribe(({ selected }) => {
    if (selected !== null) {
      sessionStorage.setItem(STORAGE_KEY, selected.householdId);
    }
  });
}
