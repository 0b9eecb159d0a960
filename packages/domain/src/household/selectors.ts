import { getLocalDate } from '../common/dates';
import type { Member } from './schemas';
import type { CollectionName, HouseholdState, Row } from './state';

/** Returns the date of `timestamp` in the household's time zone. */
export function getHouseholdDate(state: HouseholdState, timestamp: string): string {
  return getLocalDate(timestamp, state.household.timeZone);
}

export function findRow<Name extends CollectionName>(
  state: HouseholdState,
  collection: Name,
  id: string,
): Row<Name> | undefined {
  const rows: Row<Name>[] = state[collection];
  return rows.find((row) => row.id === id);
}

/** Returns undefined until an administrator has registered the child. */
export function findChild(state: HouseholdState): Member | undefined {
  return state.members.find((member) => member.role === 'child');
}

export function listParents(state: HouseholdState): Member[] {
  return state.members.filter((member) => member.role === 'parent');
}
