import type { ServerConfig } from '@daily-routine/server/src/config';
import { createServer } from '@daily-routine/server/src/create-server';
import { disabledAnalyticsClient } from '@daily-routine/server/src/services/analytics-client';
import { createSmtpEmailSender } from '@daily-routine/server/src/services/smtp-email-sender';
import { createTomTomClient } from '@daily-routine/server/src/services/tomtom/tomtom-client';
import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { createControlServer } from './control/control-server';
import { getLocalUrl, LOOPBACK_HOST, LOOPBACK_ORIGIN_PATTERN } from './environment';
import type { FakeClock } from './fakes/clock';
import { createFakePushSender, type FakePushSender } from './fakes/services/fake-push-sender';
import { startFakeTomTom, type FakeTomTom } from './fakes/services/tomtom/start-fake-tomtom';
import { startSmtpInbox, type SmtpInbox } from './inbox/smtp-inbox';

interface DevServerOptions {
  config: Pick<ServerConfig, 'databaseUrl' | 'publicUrl' | 'portalDirectory'>;
  clock: FakeClock;
  ports: Record<'api' | 'inbox' | 'maps', number>;
  /** With keys, maps come from the real TomTom service instead of the fake. */
  tomTomKeys?: { apiKey: string; tileKey: string };
}

export interface DevServer {
  apiServer: FastifyInstance;
  apiUrl: string;
  /** The origin of the inbox page and of the control routes. */
  controlUrl: string;
  clock: FakeClock;
  inbox: SmtpInbox;
  pushSender: FakePushSender;
  tomTom: FakeTomTom;
  close(): Promise<void>;
}

/** Starts the real server, on a migrated database, with a fake for each external service. */
export async function startDevServer({
  config,
  clock,
  ports,
  tomTomKeys,
}: DevServerOptions): Promise<DevServer> {
  const inbox = await startSmtpInbox(clock);
  const tomTom = await startFakeTomTom({ port: ports.maps });
  const pushSender = createFakePushSender();

  const apiServer = await createServer({
    config: { ...config, secret: 'a-secret-for-development-servers-only', logLevel: 'warn' },
    clock,
    pushSender,
    analyticsClient: disabledAnalyticsClient,
    emailSender: createSmtpEmailSender({
      smtpUrl: inbox.smtpUrl,
      from: 'Daily Routine <hello@example.org>',
    }),
    mapsClient: createTomTomClient(
      tomTomKeys ?? { apiKey: 'fake', tileKey: 'fake', baseUrl: tomTom.url },
    ),
  });
  await allowPreviewOrigin(apiServer);
  const apiUrl = await listenOnLoopback(apiServer, ports.api);
  await apiServer.jobRunner.start();

  const controlServer = await createControlServer({
    apiUrl,
    portalUrl: config.publicUrl,
    clock,
    inbox,
    pushSender,
    runCronJobs: apiServer.jobRunner.runCronJobs,
  });
  const controlUrl = await listenOnLoopback(controlServer, ports.inbox);

  return {
    apiServer,
    apiUrl,
    controlUrl,
    clock,
    inbox,
    pushSender,
    tomTom,
    async close() {
      await Promise.all([controlServer.close(), tomTom.close(), apiServer.close()]);
      await inbox.close();
    },
  };
}

/** A phone needs no CORS, but its preview is a page on another origin. */
async function allowPreviewOrigin(apiServer: FastifyInstance): Promise<void> {
  await apiServer.register(fastifyCors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date', 'retry-after'],
  });
  // Access control answers before the plugin's hook runs, and the preview must read its 401.
  apiServer.addHook('onSend', async ({ headers: { origin } }, reply) => {
    if (origin !== undefined && LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      reply.header('access-control-allow-origin', origin);
    }
  });
}

/** Returns the URL of `server`. A `port` of 0 selects an ephemeral port. */
export async function listenOnLoopback(server: FastifyInstance, port: number): Promise<string> {
  const address = await server.listen({ host: LOOPBACK_HOST, port });
  return getLocalUrl(Number(new URL(address).port));
}
