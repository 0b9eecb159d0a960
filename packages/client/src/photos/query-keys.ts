import { getHistoryQueryKey } from '../api/query-client';

export function getPhotoIdsQueryKey(householdId: string): string[] {
  return [...getHistoryQueryKey(householdId), 'photo-ids'];
}

export const photoUrisQueryKey = ['photo-uri'];

/** The key of a photo's displayable URI, which is null once the photo has been deleted. */
export function getPhotoUriQueryKey(photoId: string): string[] {
  return [...photoUrisQueryKey, photoId];
}
