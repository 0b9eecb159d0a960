import { useStore } from 'zustand';
import { useHouseholdClient } from '../household/hooks';

/** True on a child's phone between a correct PIN and the next lock. */
export function useIsParentModeUnlocked(): boolean {
  return useStore(
    useHouseholdClient().parentAccess.store,
    ({ parentModeKey }) => parentModeKey !== null,
  );
}
