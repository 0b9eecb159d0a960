import { Readable } from 'node:stream';
import { householdParamsSchema } from '@daily-routine/domain/api/endpoint';
import { logFiltersSchema, type LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { getCsvExportPath, type CsvExportName } from '@daily-routine/domain/insights/endpoints';
import { stringify, type Options } from 'csv-stringify/sync';
import type { FastifyInstance } from 'fastify';
import { getHouseholdSession } from '../auth/access-control';
import type { Database } from '../database/database';

type CsvRow = (string | number)[];

export interface CsvExport {
  name: CsvExportName;
  header: string[];
  /** Yields the rows in batches, so that memory use does not grow with the length of the history. */
  readBatches(
    database: Database,
    householdId: string,
    filters: LogFilters,
  ): AsyncIterable<CsvRow[]>;
}

const spreadsheetOptions: Options = {
  record_delimiter: 'windows',
  // Otherwise a field with a lone line feed is not quoted, and a spreadsheet splits its row.
  quoted_string: true,
  escape_formulas: true,
};

async function* generateCsv(
  header: string[],
  batches: AsyncIterable<CsvRow[]>,
): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  yield stringify([header], { ...spreadsheetOptions, bom: true });
  for await (const rows of batches) {
    yield stringify(rows, spreadsheetOptions);
  }
}

export function registerCsvRoute(
  server: FastifyInstance,
  database: Database,
  { name, header, readBatches }: CsvExport,
): void {
  server.route<{ Querystring: LogFilters }>({
    method: 'GET',
    url: getCsvExportPath(':householdId', name),
    config: { access: 'parent' },
    schema: { params: householdParamsSchema, querystring: logFiltersSchema },
    handler(request, reply) {
      const { householdId } = getHouseholdSession(request);
      const csv = generateCsv(header, readBatches(database, householdId, request.query));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}.csv"`)
        .header('cache-control', 'no-store')
        .send(Readable.from(csv, { objectMode: false }));
    },
  });
}
