import type { ListQuery } from '@daily-routine/domain/admin/endpoints';
import {
  ADMIN_PAGE_SIZE,
  type ManagedHousehold,
  type ManagedUser,
} from '@daily-routine/domain/admin/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { User } from '../accounts/memberships';
import type { Database } from '../database/database';
import { NotFoundError } from '../http/errors';
import { createContainsPattern, getPageOffset } from './list-query';

export type HouseholdDetails = Omit<ManagedHousehold, 'members'>;

const householdColumns = ['id', 'name', 'timeZone', 'countryCode', 'createdAt'] as const;

const managedUserColumns = [
  'users.id',
  'users.role',
  'users.displayName',
  'users.email',
  'users.invitedAt',
  sql<ManagedUser['status']>`case
    when not users.active then 'disabled'
    when users.first_signed_in_at is null then 'invited'
    else 'active'
  end`.as('status'),
  sql<number>`(select count(*) from sessions where user_id = users.id)`.as('sessionCount'),
  sql<number>`(select count(*) from household_members where user_id = users.id)`.as(
    'householdCount',
  ),
] as const;

export function loadUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError(`User not found: userId=${userId}`));
}

export function findUserByEmail(
  database: Database,
  email: string | null,
): Promise<User | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function listAdmins(database: Database): Promise<ManagedUser[]> {
  return database
    .selectFrom('users')
    .select(managedUserColumns)
    .where('role', '=', 'admin')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function loadHouseholdDetails(
  database: Database,
  householdId: string,
): Promise<HouseholdDetails> {
  return database
    .selectFrom('households')
    .select(householdColumns)
    .where('id', '=', householdId)
    .executeTakeFirstOrThrow(
      () => new NotFoundError(`Household not found: householdId=${householdId}`),
    );
}

export function listUserHouseholds(
  database: Database,
  userId: string,
): Promise<HouseholdDetails[]> {
  return database
    .selectFrom('households')
    .innerJoin('householdMembers', 'householdMembers.householdId', 'households.id')
    .select(householdColumns)
    .where('householdMembers.userId', '=', userId)
    .orderBy('id')
    .execute();
}

export async function loadManagedHousehold(
  database: Database,
  householdId: string,
): Promise<ManagedHousehold> {
  const household = await loadHouseholdDetails(database, householdId);
  return { ...household, members: await listManagedMembers(database, [householdId]) };
}

export async function listHouseholds(
  database: Database,
  { search, page }: ListQuery,
): Promise<{ households: ManagedHousehold[]; totalCount: number }> {
  const matches = database
    .selectFrom('households')
    .$if(search !== '', (query) => query.where(buildSearchCondition(search)));
  const [{ totalCount }, pageRows] = await Promise.all([
    matches.select((eb) => eb.fn.countAll<number>().as('totalCount')).executeTakeFirstOrThrow(),
    matches
      .select(householdColumns)
      .orderBy('createdAt', 'desc')
      .orderBy('id')
      .limit(ADMIN_PAGE_SIZE)
      .offset(getPageOffset(page))
      .execute(),
  ]);
  const householdIds = pageRows.map((household) => household.id);
  const members = await listManagedMembers(database, householdIds);
  const households = pageRows.map((household) => ({
    ...household,
    members: members.filter((member) => member.householdId === household.id),
  }));
  return { households, totalCount };
}

function buildSearchCondition(search: string): Expression<SqlBool> {
  const pattern = createContainsPattern(search);
  return sql`(households.name ilike ${pattern} or households.id in (
    select household_id from household_members join users on users.id = user_id
    where users.display_name ilike ${pattern} or users.email ilike ${pattern}
  ))`;
}

function listManagedMembers(
  database: Database,
  householdIds: string[],
): Promise<(ManagedUser & { householdId: string })[]> {
  return database
    .selectFrom('householdMembers')
    .innerJoin('users', 'users.id', 'householdMembers.userId')
    .select([...managedUserColumns, 'householdMembers.householdId'])
    .where('householdMembers.householdId', '=', (eb) => eb.fn.any(eb.val(householdIds)))
    .orderBy('users.createdAt')
    .orderBy('users.id')
    .execute();
}
