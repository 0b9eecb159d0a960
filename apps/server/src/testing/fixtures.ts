import { createThrowawayDatabase } from '@daily-routine/dev/database';
import { createFakeClock } from '@daily-routine/dev/fakes/clock';
import { createFakeAnalyticsClient } from '@daily-routine/dev/fakes/services/fake-analytics-client';
import { createFakeEmailSender } from '@daily-routine/dev/fakes/services/fake-email-sender';
import { createFakeMapsClient } from '@daily-routine/dev/fakes/services/fake-maps-client';
import { createFakePushSender } from '@daily-routine/dev/fakes/services/fake-push-sender';
import { sql } from 'kysely';
import { test as baseTest, inject } from 'vitest';
import type { ServerConfig } from '../config';
import { createServer } from '../create-server';
import type { Database } from '../database/database';
import { insertHousehold, insertUser } from './accounts';

/** A Monday, in winter, when Europe/London is on UTC. */
const TEST_START_TIME = '2027-01-11T10:00:00.000Z';

/** Every other table cascades from `households` or `users`. */
async function deleteAllRows(database: Database): Promise<void> {
  await sql`
    delete from audit_entries;
    delete from households;
    delete from users;
    delete from rate_limit_counters;
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
  `.execute(database);
}

/** Gives each test its own server and fakes, on an empty PostgreSQL database. */
export const test = baseTest
  .extend('templateDatabaseName', { scope: 'file' }, () => inject('templateDatabaseName'))
  .extend('databaseUrl', { scope: 'file' }, async ({ templateDatabaseName }, { onCleanup }) => {
    const { url, drop } = await createThrowawayDatabase(templateDatabaseName);
    onCleanup(drop);
    return url;
  })
  .extend('configOverrides', (): Partial<ServerConfig> => ({}))
  .extend('config', ({ databaseUrl, configOverrides }): ServerConfig => ({
    databaseUrl,
    secret: 'a-secret-that-only-the-tests-use',
    publicUrl: 'https://routine.example.org',
    logLevel: 'error',
    ...configOverrides,
  }))
  .extend('clock', () => createFakeClock(TEST_START_TIME))
  .extend('emailSender', () => createFakeEmailSender())
  .extend('pushSender', () => createFakePushSender())
  .extend('mapsClient', () => createFakeMapsClient())
  .extend('analyticsClient', () => createFakeAnalyticsClient())
  .extend(
    'dependencies',
    ({ config, clock, emailSender, pushSender, mapsClient, analyticsClient }) => {
      return { config, clock, emailSender, pushSender, mapsClient, analyticsClient };
    },
  )
  .extend('server', async ({ dependencies }, { onCleanup }) => {
    const server = await createServer(dependencies);
    onCleanup(() => server.close());
    await deleteAllRows(server.context.database);
    return server;
  })
  .extend('serverWithoutDatabase', async ({ dependencies, config }, { onCleanup }) => {
    const databaseUrl = new URL(config.databaseUrl);
    databaseUrl.pathname += '_missing';
    const server = await createServer({
      ...dependencies,
      config: { ...config, databaseUrl: databaseUrl.href, logLevel: 'silent' },
    });
    onCleanup(() => server.close());
    return server;
  })
  .extend('context', ({ server }) => server.context)
  .extend('database', ({ context }) => context.database)
  .extend('runJobs', ({ server }) => server.jobRunner.drainQueue)
  .extend('runCronJobs', ({ server }) => server.jobRunner.runCronJobs)
  .extend('household', ({ server }) => insertHousehold(server))
  .extend('admin', ({ server }) => insertUser(server, { role: 'admin', displayName: 'Morgan' }));
