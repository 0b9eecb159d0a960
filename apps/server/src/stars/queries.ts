import type { EndpointResponse, ParsedEndpointRequest } from '@daily-routine/domain/api/endpoint';
import {
  LEDGER_PAGE_SIZE,
  type listLedgerEntriesEndpoint,
} from '@daily-routine/domain/stars/endpoints';
import { getLedgerSortKey } from '@daily-routine/domain/stars/selectors';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { splitPage } from '../database/paging';

type LedgerEndpoint = typeof listLedgerEntriesEndpoint;

/** Pages by keyset on the table's index, so that a new entry never shifts a later page. */
export async function loadLedgerPage(
  database: Database,
  { params, query: { beforeDate, cursor } }: ParsedEndpointRequest<LedgerEndpoint>,
): Promise<EndpointResponse<LedgerEndpoint>> {
  let query = database
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('householdId', '=', params.householdId)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  if (beforeDate !== undefined) {
    query = query.where('date', '<', beforeDate);
  }
  if (cursor !== undefined) {
    query = query.where(sql<boolean>`(date, created_at, id) < (${sql.join(cursor)})`);
  }
  const rows = await query.limit(LEDGER_PAGE_SIZE + 1).execute();
  const [entries, nextCursor] = splitPage(rows, LEDGER_PAGE_SIZE, getLedgerSortKey);
  return { entries, nextCursor };
}
