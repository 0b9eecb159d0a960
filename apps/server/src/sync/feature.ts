import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import { registerEndpoint } from '../http/register-endpoint';
import { applyMutations } from './apply-mutations';
import { getSnapshotScope, loadHousehold } from './load-household';
import { recordContact } from './record-contact';

function registerRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, clock } = context;

  registerEndpoint(server, syncEndpoint, async ({ body, session, reply }) => {
    const hasMutations = body.mutations.length > 0;
    const results = hasMutations ? await applyMutations(context, session, body.mutations) : [];

    const now = clock.getNow();
    const isUpToDate = !hasMutations && body.version === session.householdVersion;
    const { version, state } = isUpToDate
      ? { version: session.householdVersion, state: undefined }
      : await loadHousehold(database, session.householdId, getSnapshotScope(now));

    await recordContact(database, session, version, now);
    // The query selects exactly the schema's fields, and they were validated when they were written.
    // Parsing a snapshot again would cost more than loading it.
    reply.type('application/json; charset=utf-8').serializer(JSON.stringify);
    return {
      version,
      serverTime: now,
      results,
      state: version === body.version ? undefined : state,
    };
  });
}

export const syncFeature: Feature = { registerRoutes };
