import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import type { Envelope } from '@daily-routine/domain/sync/schemas';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { HouseholdSession } from '../auth/session';
import type { ServerContext } from '../context';
import { createDatabase } from '../database/database';
import { SERVER_QUERY_TIMEOUTS } from '../database/pool';
import type { Feature } from '../feature';
import { registerEndpoint } from '../http/register-endpoint';
import { applyMutations } from './apply-mutations';
import { getSnapshotScope, loadSerializedHousehold } from './load-household';
import type { MutationResult } from './mutation-results';
import { recordContact } from './record-contact';
import { createSnapshotLoader } from './snapshot-loader';

const CONNECTION_COUNT = 8;

interface SyncResult {
  version: string;
  results: MutationResult[];
  /** JSON text. */
  state?: string;
}

function registerRoutes(server: FastifyInstance, context: ServerContext): void {
  const { config, clock, logger } = context;
  // Syncs have their own pool, so that an alert never waits behind a backlog of them.
  const pool = createDatabase(
    config.databaseUrl,
    { ...SERVER_QUERY_TIMEOUTS, max: CONNECTION_COUNT },
    (error) => logger.warn({ err: error }, 'Database connection for sync failed'),
  );
  server.addHook('onClose', () => pool.destroy());
  const loadSnapshot = createSnapshotLoader(pool);

  /** Holds one connection throughout, so that a write waits in the pool's queue only once. */
  function applyAndLoad(session: HouseholdSession, mutations: Envelope[]): Promise<SyncResult> {
    return pool.connection().execute(async (database) => {
      const results = await applyMutations({ ...context, database }, session, mutations);
      const scope = getSnapshotScope(clock.getNow());
      return { ...(await loadSerializedHousehold(database, session.householdId, scope)), results };
    });
  }

  async function loadIfChanged(
    session: HouseholdSession,
    version: string | null,
  ): Promise<SyncResult> {
    if (version === session.householdVersion) {
      return { version, results: [] };
    }
    return { ...(await loadSnapshot(session, clock.getNow())), results: [] };
  }

  registerEndpoint(server, syncEndpoint, async ({ body, session, reply }) => {
    const { version, state, results } =
      body.mutations.length > 0
        ? await applyAndLoad(session, body.mutations)
        : await loadIfChanged(session, body.version);

    const now = clock.getNow();
    await recordContact(context.database, session, version, now);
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
