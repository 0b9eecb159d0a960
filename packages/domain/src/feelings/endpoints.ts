import * as v from 'valibot';
import { defineEndpoint, householdParamsSchema } from '../api/endpoint';
import { dateSchema, timestampSchema, uuidSchema } from '../common/schemas';
import { dateRangeSchema } from '../insights/date-range';
import { logFiltersSchema } from './log-filters';
import { logEntrySchema } from './schemas';

export const LOG_PAGE_SIZE = 50;

/** Parses the result of `getEntrySortKey`. */
const cursorSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split('_')),
  v.strictTuple([dateSchema, timestampSchema, uuidSchema]),
  v.transform(([date, createdAt, id]) => ({ date, createdAt, id })),
);
export type LogCursor = v.InferOutput<typeof cursorSchema>;

/** Open to the child's session, because parent mode on the child's phone uses it. */
export const listLogEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/log-entries',
  summary: `List the entries that match the filters, newest first, ${LOG_PAGE_SIZE} per page.`,
  access: 'member',
  params: householdParamsSchema,
  query: v.object({ ...logFiltersSchema.entries, cursor: v.optional(cursorSchema) }),
  response: v.object({ entries: v.array(logEntrySchema), nextCursor: v.nullable(v.string()) }),
});

export const listLogNotesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/log-notes',
  summary: 'List the entries of a date range that have a note, oldest first, for the report.',
  access: 'parent',
  params: householdParamsSchema,
  query: dateRangeSchema,
  response: v.object({ entries: v.array(logEntrySchema) }),
});
