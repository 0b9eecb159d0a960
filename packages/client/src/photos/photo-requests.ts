import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { computeSignature } from '@daily-routine/domain/credentials/keys';
import {
  deletePhotoEndpoint,
  formatPhotoAction,
  getPhotoPath,
  listPhotosEndpoint,
  uploadPhotoEndpoint,
} from '@daily-routine/domain/photos/endpoints';
import { formatQueryString, type ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/errors';
import type { HouseholdClient } from '../household/household-client';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns undefined outside parent mode. A parent's own session needs no signature. */
function signAction({ parentAccess }: HouseholdClient, action: string): string | undefined {
  const { parentModeKey } = parentAccess.store.getState();
  return parentModeKey === null ? undefined : computeSignature(parentModeKey.key, action);
}

export async function fetchPhotoIds(api: ApiClient, householdId: string): Promise<string[]> {
  const { photoIds } = await api.callEndpoint(listPhotosEndpoint, { params: { householdId } });
  return photoIds;
}

/** On Android, expo/fetch resolves with the part that has arrived when a download is interrupted. */
async function readCompleteBody(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentLength = Number(response.headers.get('content-length'));
  if (bytes.byteLength < contentLength) {
    throw new Error(
      `Truncated body: byteLength=${bytes.byteLength}, contentLength=${contentLength}`,
    );
  }
  return bytes;
}

/** Returns the JPEG's bytes, or null if the photo has been deleted. */
export async function downloadPhoto(
  api: ApiClient,
  householdId: string,
  photoId: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  try {
    return await api.sendRequest({
      method: 'GET',
      path: getPhotoPath(householdId, photoId),
      readBody: readCompleteBody,
    });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

export async function uploadPhoto(
  api: ApiClient,
  household: HouseholdClient,
  photoId: string,
  body: BodyInit,
): Promise<void> {
  const parentSignature = signAction(household, formatPhotoAction('upload', photoId));
  await api.sendRequest({
    method: uploadPhotoEndpoint.method,
    path: getPhotoPath(household.householdId, photoId) + formatQueryString({ parentSignature }),
    headers: { 'content-type': 'application/octet-stream' },
    body,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    readBody: (response) => response.text(),
  });
}

export async function deletePhoto(
  api: ApiClient,
  household: HouseholdClient,
  photoId: string,
): Promise<void> {
  await api.callEndpoint(deletePhotoEndpoint, {
    params: { householdId: household.householdId, photoId },
    query: { parentSignature: signAction(household, formatPhotoAction('delete', photoId)) },
  });
}
