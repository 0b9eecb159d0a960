import { findChild, listParents } from '@daily-routine/domain/household/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { useStore } from 'zustand';
import { useClient } from '../client-context';
import type { VisibleState } from '../sync/replica';
import type { HouseholdClient, SubmitMutation } from './household-client';

/** Returns null if nobody is signed in, or the account has no household. */
export function useOptionalHouseholdClient(): HouseholdClient | null {
  return useStore(useClient().households.store, ({ selected }) => selected);
}

export function useAllHouseholdClients(): HouseholdClient[] {
  return useStore(useClient().households.store, ({ all }) => all);
}

/** Returns the selected household. */
export function useHouseholdClient(): HouseholdClient {
  const household = useOptionalHouseholdClient();
  if (household === null) {
    throw new Error('useHouseholdClient requires a signed-in account that has a household');
  }
  return household;
}

/** False until the first snapshot arrives. The hooks below it require true. */
export function useIsHouseholdLoaded(): boolean {
  return useStore(useHouseholdClient().store, ({ visible }) => visible !== null);
}

export function useHouseholdState(): HouseholdState {
  return useStore(useHouseholdClient().store, ({ visible }) => requireLoaded(visible).state);
}

/** Returns the household's local date, and renders again at its midnight. */
export function useToday(): string {
  return useStore(useHouseholdClient().store, ({ visible }) => requireLoaded(visible).today);
}

export function useSubmitMutation(): SubmitMutation {
  return useHouseholdClient().submitMutation;
}

export function useChildName(): string {
  return findChild(useHouseholdState())?.displayName ?? 'Your child';
}

export function useParentNames(): string[] {
  return listParents(useHouseholdState()).map((parent) => parent.displayName);
}

/** Returns the contacts and help card that a child's phone keeps after its session has ended. */
export function useSignedOutHelpState(): HouseholdState | null {
  return useStore(useClient().households.store, ({ signedOutHelpState }) => signedOutHelpState);
}

function requireLoaded(visible: VisibleState | null): VisibleState {
  if (visible === null) {
    throw new Error('The household state was read before useIsHouseholdLoaded returned true');
  }
  return visible;
}
