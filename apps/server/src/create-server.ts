import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import Fastify, { type FastifyInstance } from 'fastify';
import { registerAccessControl } from './auth/access-control';
import { createAccessTokens } from './auth/access-tokens';
import type { ServerContext, ServerDependencies } from './context';
import { createDatabase } from './database/database';
import { SERVER_QUERY_TIMEOUTS } from './database/pool';
import { features } from './feature-list';
import { handleError } from './http/handle-error';
import { registerHttpPlugins } from './http/plugins';
import { registerPortal } from './http/portal';
import { registerSchemaCompilers } from './http/validation';
import { createJobRunner, type JobRunner } from './jobs/job-runner';
import { RequestLogController } from './logging/request-log-controller';
import { logSerializers } from './logging/serializers';
import { registerRealtime } from './realtime/register-realtime';

const BODY_LIMIT_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
    jobRunner: JobRunner;
  }
}

/**
 * Builds the server on a migrated database. The caller then calls `listen` and `jobRunner.start`.
 * `close` stops both and releases every database connection.
 */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, clock } = dependencies;
  const server: FastifyInstance = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers },
    logController: new RequestLogController(),
    trustProxy: config.trustedProxies ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  const context: ServerContext = {
    ...dependencies,
    logger: server.log,
    accessTokens: await createAccessTokens(config.secret, clock),
    database: createDatabase(config.databaseUrl, SERVER_QUERY_TIMEOUTS, (error) => {
      server.log.warn({ err: error }, 'Database connection failed');
    }),
  };

  server.decorate('context', context);
  server.decorate('jobRunner', createJobRunner(context, features));
  server.addHook('onClose', async () => {
    await server.jobRunner.stop();
    await context.database.destroy();
  });

  server.setErrorHandler(handleError);
  registerSchemaCompilers(server);
  await registerHttpPlugins(server, context);
  registerAccessControl(server, context);
  await registerPortal(server, config.portalDirectory);
  await registerRealtime(server, context);
  for (const feature of features) {
    // A plugin per feature keeps its hooks and content type parsers away from the other features.
    await server.register(async (scope) => feature.registerRoutes?.(scope, context));
  }
  return server;
}
