import { existsSync } from 'node:fs';
import path from 'node:path';
import { systemClock } from '@daily-routine/domain/common/clock';
import type * as v from 'valibot';
import type { ServerDependencies } from './context';
import { createServer } from './create-server';
import { migrateDatabase } from './database/migrate';
import { disabledAnalyticsClient } from './services/analytics-client';
import { createExpoPushSender } from './services/expo-push-sender';
import { createMixpanelClient } from './services/mixpanel-client';
import { createSmtpEmailSender } from './services/smtp-email-sender';
import { createTomTomClient } from './services/tomtom/tomtom-client';
import { loadVariables, parseEnvironment, serverEnvironmentSchema } from './startup/environment';
import { exitWithError } from './startup/exit-with-error';
import { registerGracefulShutdown } from './startup/graceful-shutdown';

const PORTAL_DIRECTORY = path.join(import.meta.dirname, '../../portal/dist');

function createDependencies(
  environment: v.InferOutput<typeof serverEnvironmentSchema>,
): ServerDependencies {
  const { MIXPANEL_TOKEN, MIXPANEL_HOST } = environment;
  return {
    config: {
      databaseUrl: environment.DATABASE_URL,
      secret: environment.AUTH_SECRET,
      publicUrl: environment.PUBLIC_URL,
      logLevel: environment.LOG_LEVEL,
      trustedProxies: environment.TRUSTED_PROXIES,
      maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
      portalDirectory: PORTAL_DIRECTORY,
    },
    clock: systemClock,
    emailSender: createSmtpEmailSender({
      smtpUrl: environment.SMTP_URL,
      from: environment.EMAIL_FROM,
    }),
    pushSender: createExpoPushSender({ accessToken: environment.EXPO_ACCESS_TOKEN }),
    mapsClient: createTomTomClient({
      apiKey: environment.TOMTOM_API_KEY,
      tileKey: environment.TOMTOM_TILE_KEY,
      baseUrl: environment.TOMTOM_BASE_URL,
    }),
    analyticsClient: MIXPANEL_TOKEN
      ? createMixpanelClient({ token: MIXPANEL_TOKEN, host: MIXPANEL_HOST, clock: systemClock })
      : disabledAnalyticsClient,
  };
}

async function startServer(): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema, loadVariables());
  if (!existsSync(PORTAL_DIRECTORY)) {
    throw new Error('The portal is not built. Run `npm run build`.');
  }
  await migrateDatabase(environment.DATABASE_URL);
  const server = await createServer(createDependencies(environment));
  // graphile-worker leaves some promises unhandled when its connections drop repeatedly. Node would
  // then end every process at once, although the workers restart by themselves.
  process.on('unhandledRejection', (error) => {
    server.log.error({ err: error }, 'Unhandled rejection');
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });
  await server.jobRunner.start();
  registerGracefulShutdown(server);
}

await startServer().catch((error: unknown) => exitWithError('Cannot start the server', error));
