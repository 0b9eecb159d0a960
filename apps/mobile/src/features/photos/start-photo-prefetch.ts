import type { Client } from '@daily-routine/client/create-client';
import type { HouseholdClient } from '@daily-routine/client/household/household-client';
import { fetchPhotoIds } from '@daily-routine/client/photos/photo-requests';
import { getPhotoUriQueryKey, photoUrisQueryKey } from '@daily-routine/client/photos/query-keys';
import { listReferencedPhotoIds } from '@daily-routine/domain/photos/references';
import type { Platform } from '../../platform/platform';
import { createRuntimeService, type RuntimeService } from '../../runtime/runtime-service';
import { loadPhotoUri } from './load-photo-uri';

/** Calls `listener` when a household opens, closes or changes. Returns the unsubscribe function. */
function subscribeToHouseholds({ households }: Client, listener: () => void): () => void {
  const subscribeToStates = (): (() => void)[] =>
    households.store.getState().all.map(({ store }) => store.subscribe(listener));

  let stateSubscriptions = subscribeToStates();
  const unsubscribeFromHouseholds = households.store.subscribe(() => {
    stateSubscriptions.forEach((unsubscribe) => unsubscribe());
    stateSubscriptions = subscribeToStates();
    listener();
  });
  return () => {
    unsubscribeFromHouseholds();
    stateSubscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/**
 * Keeps every photo that the state refers to on the phone, so that it shows offline. Erases a
 * photo that has been deleted, and all of them when the session ends.
 */
export function startPhotoPrefetch({ photoCache }: Platform, client: Client): RuntimeService {
  const { api, households, queryClient } = client;

  /** Includes a photo that has been picked in a form but is not in the state yet. */
  function listDisplayedPhotoIds(): string[] {
    return queryClient
      .getQueriesData({ queryKey: photoUrisQueryKey })
      .filter(([, uri]) => uri !== null)
      .map(([queryKey]) => String(queryKey.at(-1)));
  }

  /** Returns the ids of the household's photos that may stay in the cache. */
  async function prefetchPhotos({ householdId, store }: HouseholdClient): Promise<string[]> {
    const state = store.getState().visible?.state;
    const referencedIds = state === undefined ? [] : listReferencedPhotoIds(state);
    if (referencedIds.length === 0) {
      return listDisplayedPhotoIds();
    }
    const existingIds = await fetchPhotoIds(api, householdId);
    for (const photoId of referencedIds) {
      const uri = existingIds.includes(photoId)
        ? await loadPhotoUri(photoCache, api, householdId, photoId)
        : null;
      // Updates the images that are already on screen.
      queryClient.setQueriesData({ queryKey: getPhotoUriQueryKey(photoId) }, uri);
    }
    return [...existingIds, ...listDisplayedPhotoIds()];
  }

  async function updateCache(): Promise<void> {
    const retainedIds = await Promise.all(households.store.getState().all.map(prefetchPhotos));
    photoCache.removeAllExcept(retainedIds.flat());
  }

  return createRuntimeService(updateCache, [(listener) => subscribeToHouseholds(client, listener)]);
}
