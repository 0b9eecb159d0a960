import {
  listLogEntriesEndpoint,
  listLogNotesEndpoint,
  LOG_PAGE_SIZE,
} from '@daily-routine/domain/feelings/endpoints';
import { getEntrySortKey } from '@daily-routine/domain/feelings/selectors';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { listEntriesWithNotes, listLogEntries } from './queries';

export function registerFeelingRoutes(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, listLogEntriesEndpoint, async ({ params, query }) => {
    const { cursor, ...filters } = query;
    // One extra row shows whether another page follows.
    const limit = LOG_PAGE_SIZE + 1;
    const rows = await listLogEntries(database, params.householdId, filters, { cursor, limit });
    const entries = rows.slice(0, LOG_PAGE_SIZE);
    const lastEntry = entries.at(-1);
    const hasNextPage = lastEntry !== undefined && rows.length === limit;
    return { entries, nextCursor: hasNextPage ? getEntrySortKey(lastEntry) : null };
  });

  registerEndpoint(server, listLogNotesEndpoint, async ({ params, query }) => ({
    entries: await listEntriesWithNotes(database, params.householdId, query),
  }));
}
