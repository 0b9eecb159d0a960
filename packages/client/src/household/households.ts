import type { Account } from '@daily-routine/domain/accounts/schemas';
import { emptyCollections, type HouseholdState } from '@daily-routine/domain/household/state';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getHouseholdKeyPrefix, getSnapshotKey } from '../sync/storage-keys';
import { storedStateSchema } from '../sync/stored-schemas';
import { createHouseholdClient, type HouseholdClient } from './household-client';
import type { ClientServices } from './household-context';

const SELECTED_HOUSEHOLD_KEY = 'selected-household';
const SIGNED_OUT_HELP_KEY = 'signed-out-help';

interface HouseholdsState {
  /** All of them sync, so that an alert from any child is seen and no outbox waits. */
  all: HouseholdClient[];
  selected: HouseholdClient | null;
  /** After a child's session ends: a state that holds only the contacts and the help card. */
  signedOutHelpState: HouseholdState | null;
}

/** The signed-in user's households. */
export interface Households {
  store: StoreApi<HouseholdsState>;
  selectHousehold(householdId: string): void;
  /** Opens the households of `account` and closes all others. */
  setAccount(account: Account | null): void;
}

export function createHouseholds(services: ClientServices): Households {
  const { storage } = services;
  const store = createStore<HouseholdsState>(() => ({
    all: [],
    selected: null,
    signedOutHelpState: storage.readValue(SIGNED_OUT_HELP_KEY, storedStateSchema),
  }));
  let selectedId = storage.readValue(SELECTED_HOUSEHOLD_KEY, v.string());

  function setHouseholds(all: HouseholdClient[]): void {
    const selected = all.find(({ householdId }) => householdId === selectedId) ?? all[0] ?? null;
    store.setState({ all, selected });
  }

  function openHousehold({ userId, role }: Account, householdId: string): HouseholdClient {
    const keyPrefix = getHouseholdKeyPrefix(userId, householdId);
    return (
      store.getState().all.find((household) => household.keyPrefix === keyPrefix) ??
      createHouseholdClient({ ...services, userId, role, householdId, keyPrefix })
    );
  }

  /** Erases the snapshot. The queues stay in storage for the user's next sign-in. */
  function closeHousehold(household: HouseholdClient): void {
    household.dispose();
    const state = household.store.getState().visible?.state;
    if (household.role === 'child' && state !== undefined) {
      const signedOutHelpState = extractHelpState(state);
      storage.writeValue(SIGNED_OUT_HELP_KEY, signedOutHelpState);
      store.setState({ signedOutHelpState });
    }
    storage.removeValue(getSnapshotKey(household.keyPrefix));
  }

  /** The same child keeps it, because their session can end again before a snapshot arrives. */
  function eraseOtherUsersHelpState(openHouseholds: HouseholdClient[]): void {
    const helpState = store.getState().signedOutHelpState;
    const isOtherUser = openHouseholds.some(
      ({ role, householdId }) => role !== 'child' || householdId !== helpState?.household.id,
    );
    if (helpState !== null && isOtherUser) {
      storage.removeValue(SIGNED_OUT_HELP_KEY);
      store.setState({ signedOutHelpState: null });
    }
  }

  return {
    store,
    selectHousehold(householdId) {
      selectedId = householdId;
      storage.writeValue(SELECTED_HOUSEHOLD_KEY, householdId);
      setHouseholds(store.getState().all);
    },
    setAccount(account) {
      const previous = store.getState().all;
      const all = account?.households.map(({ id }) => openHousehold(account, id)) ?? [];
      previous.filter((household) => !all.includes(household)).forEach(closeHousehold);
      eraseOtherUsersHelpState(all);
      setHouseholds(all);
    },
  };
}

function extractHelpState({ household, members, contacts }: HouseholdState): HouseholdState {
  return {
    ...emptyCollections,
    household: { ...household, starBalance: 0, pin: null, card: null, savingsGoalRewardId: null },
    members,
    contacts,
  };
}
