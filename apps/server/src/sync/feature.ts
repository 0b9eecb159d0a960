import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ServerContext } from '../context';
import { createDatabase } from '../database/database';
import { SERVER_QUERY_TIMEOUTS } from '../database/pool';
import type { Feature } from '../feature';
import { registerEndpoint } from '../http/register-endpoint';
import { applyMutations } from './apply-mutations';
import { getSnapshotScope, loadSerializedHousehold } from './load-household';
import { recordContact } from './record-contact';

const CONNECTION_COUNT = 8;

function registerRoutes(server: FastifyInstance, serverContext: ServerContext): void {
  const { config, clock, logger } = serverContext;
  // Syncs have their own pool, so that an alert never waits behind a backlog of them.
  const database = createDatabase(
    config.databaseUrl,
    { ...SERVER_QUERY_TIMEOUTS, max: CONNECTION_COUNT },
    (error) => logger.warn({ err: error }, 'Database connection for sync failed'),
  );
  server.addHook('onClose', () => database.destroy());
  const context = { ...serverContext, database };

  registerEndpoint(server, syncEndpoint, async ({ body, session, reply }) => {
    const hasMutations = body.mutations.length > 0;
    const results = hasMutations ? await applyMutations(context, session, body.mutations) : [];

    const now = clock.getNow();
    const isUpToDate = !hasMutations && body.version === session.householdVersion;
    const { version, state } = isUpToDate
      ? { version: session.householdVersion, state: undefined }
      : await loadSerializedHousehold(database, session.householdId, getSnapshotScope(now));

    await recordContact(database, session, version, now);
    if (state !== undefined && version !== body.version) {
      appendState(reply, state);
    }
    return { version, serverTime: now, results };
  });
}

/**
 * Adds PostgreSQL's JSON text to the response as `state`. The query selects exactly the schema's
 * fields, and parsing and validating them again would cost more than the rest of the request.
 */
function appendState(reply: FastifyReply, stateJson: string): void {
  reply
    .type('application/json; charset=utf-8')
    .serializer((response) => `${JSON.stringify(response).slice(0, -1)},"state":${stateJson}}`);
}

export const syncFeature: Feature = { registerRoutes };
