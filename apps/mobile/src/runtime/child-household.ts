import type { Client } from '@daily-routine/client/create-client';
import type { HouseholdClient } from '@daily-routine/client/household/household-client';
import type { VisibleState } from '@daily-routine/client/sync/replica';

/** Returns null on a parent's phone, and when nobody is signed in. */
export function getChildHousehold(client: Client): HouseholdClient | null {
  const { selected } = client.households.store.getState();
  return selected?.role === 'child' ? selected : null;
}

/** Returns null unless a child is signed in and their first snapshot has arrived. */
export function getChildVisibleState(client: Client): VisibleState | null {
  return getChildHousehold(client)?.store.getState().visible ?? null;
}

/**
 * Calls `listener` when the child's household changes, opens or closes. Returns the unsubscribe
 * function.
 */
export function subscribeToChildHousehold(client: Client, listener: () => void): () => void {
  let unsubscribeFromState = getChildHousehold(client)?.store.subscribe(listener);
  const unsubscribeFromHouseholds = client.households.store.subscribe(() => {
    unsubscribeFromState?.();
    unsubscribeFromState = getChildHousehold(client)?.store.subscribe(listener);
    listener();
  });
  return () => {
    unsubscribeFromHouseholds();
    unsubscribeFromState?.();
  };
}
