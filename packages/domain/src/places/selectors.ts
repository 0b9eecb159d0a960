import { sortByKey } from '../common/arrays';
import type { HouseholdState } from '../household/state';
import type { Place } from './schemas';

/** Returns undefined only if the household has no places. */
export function findHome(state: HouseholdState): Place | undefined {
  return state.places.find((place) => place.isHome);
}

/** Lists home first, then the other places by name. */
export function listPlaces(state: HouseholdState): Place[] {
  return sortByKey(state.places, (place) => (place.isHome ? '' : place.name.toLowerCase()));
}

/** Home can be deleted only when it is the last place. */
export function canDeletePlace(state: HouseholdState, place: Place): boolean {
  return !place.isHome || state.places.every(({ id }) => id === place.id);
}
