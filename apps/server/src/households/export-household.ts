import { collectionSchemas } from '@daily-routine/domain/household/state';
import { sql } from 'kysely';
import type { Database } from '../database/database';

const ROW_BATCH_SIZE = 1000;
const PHOTO_BATCH_SIZE = 50;

/** The tables that are exported with every column. Each has `householdId` and `id`. */
const tableNames = [...Object.keys(collectionSchemas), 'latestTransitions', 'photos'];

/** Reads the tables that also hold keys or tokens, so every exported column is named. */
async function loadAccounts(database: Database, householdId: string): Promise<object> {
  const household = await database
    .selectFrom('households')
    .select([
      'id',
      'name',
      'timeZone',
      'countryCode',
      'childPhone',
      'starBalance',
      'savingsGoalRewardId',
      'helpCard',
      'createdAt',
    ])
    .where('id', '=', householdId)
    .executeTakeFirstOrThrow();
  const memberships = database
    .selectFrom('householdMembers')
    .where('householdId', '=', householdId);
  const householdMembers = await memberships
    .innerJoin('users', 'users.id', 'householdMembers.userId')
    .select([
      'userId',
      'users.role',
      'displayName',
      'email',
      'active',
      'createdAt',
      'receivesRedemptions',
      'receivesAwaitingTasks',
    ])
    .orderBy('createdAt')
    .execute();
  const sessions = await memberships
    .innerJoin('sessions', 'sessions.userId', 'householdMembers.userId')
    .select([
      'sessions.userId',
      'clientKind',
      'deviceName',
      'createdAt',
      'lastContactAt',
      'notificationStatus',
      'locationStatus',
    ])
    .orderBy('createdAt')
    .execute();
  return { household, householdMembers, sessions };
}

async function* readBatches(
  database: Database,
  tableName: string,
  householdId: string,
): AsyncGenerator<object[]> {
  const batchSize = tableName === 'photos' ? PHOTO_BATCH_SIZE : ROW_BATCH_SIZE;
  let lastId: string | undefined;
  do {
    const { rows } = await sql<{ id: string }>`
      select * from ${sql.table(tableName)}
      where household_id = ${householdId} and ${lastId === undefined ? sql`true` : sql`id > ${lastId}`}
      order by id
      limit ${batchSize}
    `.execute(database);
    if (rows.length > 0) {
      yield rows;
    }
    lastId = rows[batchSize - 1]?.id;
  } while (lastId !== undefined);
}

/** Binary columns become base64. */
function serializeRow(row: object): string {
  const entries = Object.entries(row).map(([column, value]: [string, unknown]) => [
    column,
    Buffer.isBuffer(value) ? value.toString('base64') : value,
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** Yields one JSON object in pieces, so that memory use does not grow with the history. */
export async function* generateHouseholdExport(
  database: Database,
  householdId: string,
  now: string,
): AsyncGenerator<string> {
  const accounts = await loadAccounts(database, householdId);
  yield `{\n"exportedAt": "${now}"`;
  for (const [name, value] of Object.entries(accounts)) {
    yield `,\n"${name}": ${JSON.stringify(value)}`;
  }
  for (const tableName of tableNames) {
    yield `,\n"${tableName}": [`;
    let separator = '';
    for await (const rows of readBatches(database, tableName, householdId)) {
      yield `${separator}\n${rows.map(serializeRow).join(',\n')}`;
      separator = ',';
    }
    yield ']';
  }
  yield '\n}\n';
}
