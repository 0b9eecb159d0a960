import * as v from 'valibot';
import { defineEndpoint, emptyResponseSchema, householdParamsSchema } from '../api/endpoint';
import { hex256Schema, uuidSchema } from '../common/schemas';

export const photoParamsSchema = v.object({
  ...householdParamsSchema.entries,
  photoId: uuidSchema,
});

/** A child's session must send the PIN's signature of `formatPhotoAction`. */
const signatureQuerySchema = v.object({ parentSignature: v.optional(hex256Schema) });

/** A GET of this path returns the photo as a JPEG. */
export function getPhotoPath(householdId: string, photoId: string): `/api/${string}` {
  return `/api/households/${householdId}/photos/${photoId}`;
}

/**
 * Returns the text that `parentSignature` signs. It omits the file, which is too slow to hash in
 * JavaScript on a phone; an upload never replaces a stored photo.
 */
export function formatPhotoAction(action: 'upload' | 'delete', photoId: string): string {
  return `${action} photo:${photoId}`;
}

export const listPhotosEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/photos',
  summary: "List the ids of the household's photos, newest first.",
  access: 'member',
  params: householdParamsSchema,
  response: v.object({ photoIds: v.array(uuidSchema) }),
});

export const uploadPhotoEndpoint = defineEndpoint({
  method: 'PUT',
  path: getPhotoPath(':householdId', ':photoId'),
  summary: 'Store the image file in the request body. A repeated photoId changes nothing.',
  access: 'member',
  params: photoParamsSchema,
  query: signatureQuerySchema,
  response: emptyResponseSchema,
});

export const deletePhotoEndpoint = defineEndpoint({
  ...uploadPhotoEndpoint,
  method: 'DELETE',
  summary: 'Delete a photo. Clients show a fallback picture wherever it is still referred to.',
});
