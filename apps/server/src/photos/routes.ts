import {
  deletePhotoEndpoint,
  formatPhotoAction,
  getPhotoPath,
  listPhotosEndpoint,
  photoParamsSchema,
  uploadPhotoEndpoint,
} from '@daily-routine/domain/photos/endpoints';
import { MAX_PHOTO_BYTES } from '@daily-routine/domain/photos/limits';
import { errorCodes, type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { ForbiddenError } from '../http/errors';
import { registerEndpoint } from '../http/register-endpoint';
import type { Actor } from '../sync/mutation-effect';
import { isValidPinSignature } from '../sync/pin-signature';
import { encodePhoto } from './encode-photo';
import { PhotoRefusedError } from './photo-refused-error';
import { deletePhoto, insertPhoto, listPhotoIds, loadPhoto } from './queries';

const MAX_UPLOADS_PER_MINUTE = 30;
/** Counted apart from other requests, so that fetching every photo cannot delay a sync. */
const MAX_DOWNLOADS_PER_MINUTE = 600;

/** @throws ForbiddenError unless `actor` is a parent, or `signature` is the PIN's signature of `body`. */
async function requireParentAuthority(
  context: ServerContext,
  actor: Actor,
  body: string,
  signature: string | undefined,
): Promise<void> {
  if (actor.role === 'parent') {
    return;
  }
  if (signature === undefined) {
    throw new ForbiddenError("A child's session must send parentSignature.");
  }
  if (!(await isValidPinSignature(context, actor.householdId, { body, signature }))) {
    throw new ForbiddenError('parentSignature does not match the PIN.', 'invalid_signature');
  }
}

export function registerPhotoRoutes(server: FastifyInstance, context: ServerContext): void {
  // The format is read from the file itself, whatever content type the request declares.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  // An error thrown here goes on to the server's own error handler.
  server.setErrorHandler((error) => {
    const isTooLarge = error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE;
    throw isTooLarge ? new PhotoRefusedError('photo_too_large') : error;
  });

  registerEndpoint(server, listPhotosEndpoint, async ({ params }) => ({
    photoIds: await listPhotoIds(context.database, params.householdId),
  }));

  registerEndpoint(
    server,
    uploadPhotoEndpoint,
    async ({ params: { photoId }, query, session, request }) => {
      const action = formatPhotoAction('upload', photoId);
      await requireParentAuthority(context, session, action, query.parentSignature);
      if (!Buffer.isBuffer(request.body)) {
        throw new PhotoRefusedError('not_a_photo');
      }
      await insertPhoto(context, session, { id: photoId, jpeg: await encodePhoto(request.body) });
      return {};
    },
    { bodyLimit: MAX_PHOTO_BYTES, rateLimit: { max: MAX_UPLOADS_PER_MINUTE } },
  );

  registerEndpoint(server, deletePhotoEndpoint, async ({ params: { photoId }, query, session }) => {
    const action = formatPhotoAction('delete', photoId);
    await requireParentAuthority(context, session, action, query.parentSignature);
    await deletePhoto(context, session, photoId);
    return {};
  });

  server.route<{ Params: { householdId: string; photoId: string } }>({
    method: 'GET',
    url: getPhotoPath(':householdId', ':photoId'),
    config: { access: 'member', rateLimit: { max: MAX_DOWNLOADS_PER_MINUTE } },
    schema: { summary: 'Get a photo as a JPEG.', params: photoParamsSchema },
    async handler({ params }, reply) {
      const jpeg = await loadPhoto(context.database, params.householdId, params.photoId);
      return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(jpeg);
    },
  });
}
