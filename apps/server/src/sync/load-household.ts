import { addDays } from '@daily-routine/domain/common/dates';
import { householdSchema } from '@daily-routine/domain/household/schemas';
import {
  collectionSchemas,
  HISTORY_DAY_COUNT,
  type CollectionName,
  type HouseholdState,
} from '@daily-routine/domain/household/state';
import type { ServerHousehold } from '@daily-routine/domain/sync/process-batch';
import { sql, type RawBuilder } from 'kysely';
import { buildAlertSnapshotFilter } from '../alerts/snapshot-filter';
import type { Database } from '../database/database';
import { executePrepared } from '../database/prepared-statements';
import { NotFoundError } from '../http/errors';
import { buildJsonObject, buildSelectList, listColumns } from './row-json';

/** The part of a household's history to load, besides its settings and open items. */
export interface HistoryScope {
  startDate: string;
  /** Tasks to load even if they were deleted before `startDate`. */
  taskIds: string[];
  /** Log entries to load even if they are older than `startDate`. */
  logEntryIds?: string[];
}

interface StoredHousehold<State> extends Pick<ServerHousehold, 'keys'> {
  version: string;
  state: State;
}

const startDate = sql`scope.start_date`;

// A comparison with a timestamp starts a day early, which covers every zone's offset.
const historyFilters: Partial<Record<CollectionName, RawBuilder<unknown>>> = {
  tasks: sql`deleted_at is null or deleted_at >= ${startDate} - 1 or id = any(scope.task_ids)`,
  taskInstances: sql`date >= ${startDate} or state = 'awaiting'`,
  daysOff: sql`end_date >= ${startDate}`,
  ledgerEntries: sql`date >= ${startDate}`,
  redemptions: sql`decided_at is null or decided_at >= ${startDate} - 1`,
  logEntries: sql`date >= ${startDate} or id = any(scope.log_entry_ids)`,
  alerts: buildAlertSnapshotFilter(startDate),
};

const collectionPairs = (Object.keys(collectionSchemas) as CollectionName[]).map(
  (collection) => sql`${sql.lit(collection)}, (
    select coalesce(json_agg(fields order by id), '[]') from (
      select ${buildSelectList(listColumns(collection))} from ${sql.table(collection)}
      where household_id = households.id and (${historyFilters[collection] ?? sql`true`})
    ) as fields
  )`,
);

const stateJson = sql`json_build_object(
  'household', ${buildJsonObject(Object.keys(householdSchema.entries))},
  'members', (
    select coalesce(json_agg(${buildJsonObject(['id', 'role', 'displayName'])} order by created_at, id), '[]')
    from users
    where active and id in (select user_id from household_members where household_id = households.id)
  ),
  ${sql.join(collectionPairs)}
)`;

/** The text of `stateJson`, which has no parameters and takes milliseconds to compile. */
let stateJsonText: string | undefined;

/** Returns the scope of a snapshot at `now`, which is complete in every time zone. */
export function getSnapshotScope(now: string): HistoryScope {
  return { startDate: addDays(now.slice(0, 10), -HISTORY_DAY_COUNT - 1), taskIds: [] };
}

export async function loadHousehold(
  database: Database,
  householdId: string,
  scope: HistoryScope,
): Promise<StoredHousehold<HouseholdState>> {
  const household = await loadSerializedHousehold(database, householdId, scope);
  return { ...household, state: JSON.parse(household.state) as HouseholdState };
}

/** Loads `state` as JSON text. It is one statement, so `state` and `version` are consistent. */
export async function loadSerializedHousehold(
  database: Database,
  householdId: string,
  scope: HistoryScope,
): Promise<StoredHousehold<string>> {
  stateJsonText ??= stateJson.compile(database).sql;
  const query = sql<StoredHousehold<string>>`
    select version, credential_keys as keys, ${sql.raw(stateJsonText)}::text as state
    from households, lateral (
      -- After downtime the history starts earlier, so that every unclosed day is in it.
      select
        least(${scope.startDate}::date, closed_through_date) as start_date,
        ${scope.taskIds}::uuid[] as task_ids,
        ${scope.logEntryIds ?? []}::uuid[] as log_entry_ids
    ) as scope
    where id = ${householdId}
  `;
  const [household] = await executePrepared(database, query);
  if (household === undefined) {
    throw new NotFoundError(`Household not found: householdId=${householdId}`);
  }
  return household;
}
