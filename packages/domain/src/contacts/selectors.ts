import { sortByKey } from '../common/arrays';
import type { HouseholdState } from '../household/state';
import type { Contact } from './schemas';

/** Lists the contacts in priority order. "Call parent" dials the first. */
export function listContacts(state: HouseholdState): Contact[] {
  return sortByKey(state.contacts, (contact) => contact.priority);
}
