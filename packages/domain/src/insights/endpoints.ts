import { defineEndpoint, householdParamsSchema } from '../api/endpoint';
import { dateRangeSchema, MAX_RANGE_DAY_COUNT } from './date-range';
import { insightsSchema } from './schemas';

export const getInsightsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/insights',
  summary: `Count the feelings and task outcomes of a range of up to ${MAX_RANGE_DAY_COUNT} days.`,
  access: 'member',
  params: householdParamsSchema,
  query: dateRangeSchema,
  response: insightsSchema,
});

export type CsvExportName = 'feelings' | 'tasks';

/** The route takes the parameters of `logFiltersSchema`. `tasks` applies only the two dates. */
export function getCsvExportPath(householdId: string, name: CsvExportName): `/api/${string}` {
  return `/api/households/${householdId}/exports/${name}.csv`;
}
