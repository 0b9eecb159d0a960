import * as v from 'valibot';
import { uuidSchema } from '../common/schemas';
import { deleteRow, putRow } from '../household/changes';
import { findRow } from '../household/selectors';
import type { HouseholdState } from '../household/state';
import { editRow } from '../sync/edit-row';
import { acceptMutation, defineMutator, rejectMutation, type MutatorResult } from '../sync/mutator';
import { MAX_PLACE_COUNT, placeFieldsSchema } from './schemas';
import { canDeletePlace, findHome } from './selectors';

export const PLACE_LIMIT_MESSAGE = `A phone can watch up to ${MAX_PLACE_COUNT} places. Delete one to add another.`;
export const HOME_REQUIRED_MESSAGE = 'One place must be home. Mark another place as home first.';

/** Extends or rejects `result`, which sets `isHome` on `placeId`, so that exactly one home remains. */
function enforceSingleHome(
  state: HouseholdState,
  placeId: string,
  isHome: boolean | undefined,
  result: MutatorResult,
): MutatorResult {
  if (result.status === 'rejected' || isHome === undefined) {
    return result;
  }
  const home = findHome(state);
  if (home === undefined || home.id === placeId) {
    return isHome ? result : rejectMutation('home_required', HOME_REQUIRED_MESSAGE);
  }
  return isHome
    ? acceptMutation(putRow('places', { ...home, isHome: false }), ...result.changes)
    : result;
}

const createPlace = defineMutator({
  label: 'Adding a place',
  requiredRole: 'parent',
  input: v.object({ placeId: uuidSchema, fields: placeFieldsSchema }),
  apply(state, { placeId, fields }, { createdAt }) {
    const existingPlace = findRow(state, 'places', placeId);
    if (existingPlace === undefined && state.places.length >= MAX_PLACE_COUNT) {
      return rejectMutation('limit_reached', PLACE_LIMIT_MESSAGE);
    }
    const result = existingPlace
      ? editRow('places', existingPlace, fields, createdAt)
      : acceptMutation(putRow('places', { id: placeId, ...fields, updatedAt: createdAt }));
    return enforceSingleHome(state, placeId, fields.isHome, result);
  },
});

const updatePlace = defineMutator({
  label: 'Editing a place',
  requiredRole: 'parent',
  input: v.object({ placeId: uuidSchema, fields: v.partial(placeFieldsSchema) }),
  apply(state, { placeId, fields }, { createdAt }) {
    const place = findRow(state, 'places', placeId);
    if (place === undefined) {
      return rejectMutation('not_found', 'This place has been deleted.');
    }
    return enforceSingleHome(
      state,
      placeId,
      fields.isHome,
      editRow('places', place, fields, createdAt),
    );
  },
});

const deletePlace = defineMutator({
  label: 'Deleting a place',
  requiredRole: 'parent',
  input: v.object({ placeId: uuidSchema }),
  apply(state, { placeId }) {
    const place = findRow(state, 'places', placeId);
    if (place === undefined) {
      return acceptMutation();
    }
    if (!canDeletePlace(state, place)) {
      return rejectMutation('home_required', HOME_REQUIRED_MESSAGE);
    }
    return acceptMutation(deleteRow('places', placeId));
  },
});

export const placeMutators = { createPlace, updatePlace, deletePlace };
