import { defineEndpoint } from '@daily-routine/domain/api/endpoint';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Feature } from '../feature';
import { UnavailableError } from '../http/errors';
import { registerEndpoint } from '../http/register-endpoint';

const healthResponseSchema = v.object({ status: v.string() });

const livenessEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/health/live',
  summary: 'Answer while the process is running.',
  access: 'public',
  response: healthResponseSchema,
});

const readinessEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/health/ready',
  summary: 'Answer 503 unless the process can query the database and receive its notifications.',
  access: 'public',
  response: healthResponseSchema,
});

export const healthFeature: Feature = {
  registerRoutes(server, { database }) {
    async function checkReadiness(): Promise<{ status: string }> {
      if (!server.isReceivingNotifications()) {
        throw new UnavailableError('The LISTEN connection is down.');
      }
      await sql`select 1`.execute(database).catch(() => {
        throw new UnavailableError('The database is unreachable.');
      });
      return { status: 'ok' };
    }

    registerEndpoint(server, livenessEndpoint, async () => ({ status: 'ok' }), {
      rateLimit: false,
    });
    registerEndpoint(server, readinessEndpoint, checkReadiness, { rateLimit: false });
  },
};
