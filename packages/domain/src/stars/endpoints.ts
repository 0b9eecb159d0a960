import * as v from 'valibot';
import { defineEndpoint, householdParamsSchema } from '../api/endpoint';
import { dateSchema, timestampSchema } from '../common/schemas';
import { ledgerEntrySchema } from './schemas';

export const LEDGER_PAGE_SIZE = 50;

const entryIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9:-]+$/, 'Expected a ledger entry id.'));

/** Parses the result of `getLedgerSortKey`. */
const cursorSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split('_')),
  v.strictTuple([dateSchema, timestampSchema, entryIdSchema]),
);

export const listLedgerEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/ledger-entries',
  summary: `List the star ledger, newest first, ${LEDGER_PAGE_SIZE} entries per page.`,
  access: 'member',
  params: householdParamsSchema,
  query: v.object({ beforeDate: v.optional(dateSchema), cursor: v.optional(cursorSchema) }),
  response: v.object({ entries: v.array(ledgerEntrySchema), nextCursor: v.nullable(v.string()) }),
});
