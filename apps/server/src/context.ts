import type { Clock } from '@daily-routine/domain/common/clock';
import type { FastifyBaseLogger } from 'fastify';
import type { AccessTokens } from './auth/access-tokens';
import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { AnalyticsClient } from './services/analytics-client';
import type { EmailSender } from './services/email-sender';
import type { MapsClient } from './services/maps-client';
import type { PushSender } from './services/push-sender';

/** What an entry point injects. */
export interface ServerDependencies {
  config: ServerConfig;
  clock: Clock;
  emailSender: EmailSender;
  pushSender: PushSender;
  mapsClient: MapsClient;
  analyticsClient: AnalyticsClient;
}

/** What routes and jobs work with. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  logger: FastifyBaseLogger;
  accessTokens: AccessTokens;
}
