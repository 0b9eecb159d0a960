import { sql, type RawBuilder } from 'kysely';

/** Selects the alerts that belong in a snapshot whose history starts at `startDate`. */
export function buildAlertSnapshotFilter(startDate: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`received_at >= ${startDate}`;
}
