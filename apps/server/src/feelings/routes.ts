import {
  listLogEntriesEndpoint,
  listLogNotesEndpoint,
  LOG_PAGE_SIZE,
} from '@daily-routine/domain/feelings/endpoints';
import { getEntrySortKey } from '@daily-routine/domain/feelings/selectors';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { splitPage } from '../database/paging';
import { registerEndpoint } from '../http/register-endpoint';
import { listEntriesWithNotes, listLogEntries } from './queries';

export function registerFeelingRoutes(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, listLogEntriesEndpoint, async ({ params, query }) => {
    const { cursor, ...filters } = query;
    const limit = LOG_PAGE_SIZE + 1;
    const rows = await listLogEntries(database, params.householdId, filters, { cursor, limit });
    const [entries, nextCursor] = splitPage(rows, LOG_PAGE_SIZE, getEntrySortKey);
    return { entries, nextCursor };
  });

  registerEndpoint(server, listLogNotesEndpoint, async ({ params, query }) => ({
    entries: await listEntriesWithNotes(database, params.householdId, query),
  }));
}
