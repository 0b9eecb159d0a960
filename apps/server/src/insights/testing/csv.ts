import { getCsvExportPath, type CsvExportName } from '@daily-routine/domain/insights/endpoints';
import type { TestHousehold } from '../../testing/accounts';

/** Matches a quoted or bare field of RFC 4180, and the separator that ends it. */
const FIELD_PATTERN = /(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/gy;

export async function downloadCsv(
  household: TestHousehold,
  name: CsvExportName,
  query: object = {},
): Promise<string> {
  const route = { method: 'GET', path: getCsvExportPath(household.id, name) } as const;
  return (await household.parent.send(route, { query })).body;
}

/** Returns the rows after the header. */
export function parseCsvRows(csv: string): string[][] {
  const rows: string[][] = [];
  let row: string[] = [];
  for (const [, quoted, bare, separator] of csv.replace('\uFEFF', '').matchAll(FIELD_PATTERN)) {
    row.push(quoted?.replaceAll('""', '"') ?? bare ?? '');
    if (separator !== ',') {
      rows.push(row);
      row = [];
    }
  }
  return rows.slice(1);
}
