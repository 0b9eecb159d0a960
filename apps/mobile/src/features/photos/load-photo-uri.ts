import type { ApiClient } from '@daily-routine/client/api/api-client';
import { downloadPhoto } from '@daily-routine/client/photos/photo-requests';
import type { PhotoCache } from '../../platform/photo-cache';

/** Returns the URI of the cached photo, after downloading it if needed. Null if it was deleted. */
export async function loadPhotoUri(
  photoCache: PhotoCache,
  api: ApiClient,
  householdId: string,
  photoId: string,
): Promise<string | null> {
  const cachedUri = photoCache.getUri(photoId);
  if (cachedUri !== null) {
    return cachedUri;
  }
  const bytes = await downloadPhoto(api, householdId, photoId);
  return bytes === null ? null : photoCache.save(photoId, bytes);
}
