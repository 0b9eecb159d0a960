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

function registerRoutes(server: FastifyInstance, context: ServerContext): void {
  const { config, clock, logger } = context;
  // Syncs have their own pool, so that an alert never waits behind a backlog of them.
  const pool = createDatabase(
    config.databaseUrl,
    { ...SERVER_QUERY_TIMEOUTS, max: CONNECTION_COUNT },
    (error) => logger.warn({ err: error }, 'Database connection for sync failed'),
  );
  server.addHook('onClose', () => pool.destroy());

  registerEndpoint(server, syncEndpoint, async ({ body, session, reply }) => {
    const hasMutations = body.mutations.length > 0;
    if (!hasMutations && body.version === session.householdVersion) {
      const now = clock.getNow();
      await recordContact(pool, session, body.version, now);
      return { version: body.version, serverTime: now, results: [] };
    }

    // One connection for all steps, so that a sync does not queue again while it holds a snapshot.
    return pool.connection().execute(async (database) => {
      const results = hasMutations
        ? await applyMutations({ ...context, database }, session, body.mutations)
        : [];
      const now = clock.getNow();
      const scope = getSnapshotScope(now);
      const { version, state } = await loadSerializedHousehold(
        database,
        session.householdId,
        scope,
      );
      await recordContact(database, session, version, now);
      if (version !== body.version) {
        appendState(reply, state);
      }
      return { version, serverTime: now, results };
    });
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
