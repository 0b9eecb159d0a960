import { computeInsights } from '@daily-routine/domain/insights/compute-insights';
import { getInsightsEndpoint } from '@daily-routine/domain/insights/endpoints';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { feelingsCsvExport, tasksCsvExport } from './csv-exports';
import { loadHistory } from './queries';
import { registerCsvRoute } from './register-csv-route';

export function registerInsightRoutes(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, getInsightsEndpoint, async ({ params, query: range }) =>
    computeInsights(await loadHistory(database, params.householdId, range), range),
  );

  registerCsvRoute(server, database, feelingsCsvExport);
  registerCsvRoute(server, database, tasksCsvExport);
}
