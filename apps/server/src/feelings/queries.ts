import type { LogCursor } from '@daily-routine/domain/feelings/endpoints';
import type { LogFilters } from '@daily-routine/domain/feelings/log-filters';
import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import type { DateRange } from '@daily-routine/domain/insights/date-range';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { DB } from '../database/tables.generated';

interface PageOptions {
  /** The last entry of the previous page. */
  cursor?: LogCursor;
  limit: number;
}

function normalizeSearchText(text: Expression<unknown>): RawBuilder<string> {
  return sql`replace(lower(${text}), '’', '''')`;
}

/** The SQL form of `matchesLogFilters`. */
function selectEntries(
  database: Database,
  householdId: string,
  { startDate, endDate, emotions, intensities, tag, search }: LogFilters,
): SelectQueryBuilder<DB, 'logEntries', LogEntry> {
  let query = database.selectFrom('logEntries').selectAll().where('householdId', '=', householdId);
  if (startDate !== undefined) {
    query = query.where('date', '>=', startDate);
  }
  if (endDate !== undefined) {
    query = query.where('date', '<=', endDate);
  }
  if (emotions !== undefined) {
    query = query.where('emotion', 'in', emotions);
  }
  if (intensities !== undefined) {
    query = query.where('intensity', 'in', intensities);
  }
  if (tag !== undefined) {
    query = query.where(sql<boolean>`${tag} = any(tags)`);
  }
  if (search !== undefined) {
    // Unlike `like`, `strpos` gives no meaning to %, _ or a backslash.
    const note = normalizeSearchText(sql.ref('note'));
    query = query.where(sql<boolean>`strpos(${note}, ${normalizeSearchText(sql.val(search))}) > 0`);
  }
  return query;
}

/** Lists entries newest first. The keyset is the `log_entries_by_date` index, so no page sorts. */
export function listLogEntries(
  database: Database,
  householdId: string,
  filters: LogFilters,
  { cursor, limit }: PageOptions,
): Promise<LogEntry[]> {
  let query = selectEntries(database, householdId, filters);
  if (cursor !== undefined) {
    const { date, createdAt, id } = cursor;
    query = query.where(sql<boolean>`(date, created_at, id) < (${date}, ${createdAt}, ${id})`);
  }
  return query
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export function listEntriesWithNotes(
  database: Database,
  householdId: string,
  range: DateRange,
): Promise<LogEntry[]> {
  return selectEntries(database, householdId, range)
    .where('note', '<>', '')
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
}
