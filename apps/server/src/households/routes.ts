import { Readable } from 'node:stream';
import { householdParamsSchema } from '@daily-routine/domain/api/endpoint';
import {
  getHouseholdExportPath,
  renameMemberEndpoint,
} from '@daily-routine/domain/household/endpoints';
import type { FastifyInstance } from 'fastify';
import { getHouseholdSession } from '../auth/access-control';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { generateHouseholdExport } from './export-household';
import { renameMember } from './rename-member';

export function registerHouseholdRoutes(
  server: FastifyInstance,
  { database, clock }: ServerContext,
): void {
  registerEndpoint(server, renameMemberEndpoint, async ({ session, params, body }) => {
    await database
      .transaction()
      .execute((transaction) =>
        renameMember(transaction, session, params.userId, body.displayName),
      );
    return {};
  });

  server.route({
    method: 'GET',
    url: getHouseholdExportPath(':householdId'),
    config: { access: 'parent' },
    schema: {
      summary: "Download all of the household's data as JSON.",
      params: householdParamsSchema,
    },
    handler(request, reply) {
      // For HEAD, Fastify would read the whole export from the database and discard it.
      if (request.method === 'HEAD') {
        return reply.send();
      }
      const { householdId } = getHouseholdSession(request);
      const json = generateHouseholdExport(database, householdId, clock.getNow());
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="daily-routine.json"')
        .header('cache-control', 'no-store')
        .send(Readable.from(json, { objectMode: false }));
    },
  });
}
