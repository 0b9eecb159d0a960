import { expect } from 'vitest';
import { test } from '../testing/fixtures';
import { ensureAdmin } from './ensure-admin';
import { listAdmins } from './queries';

const newAdmin = { email: 'kim@example.org', displayName: 'Kim' };

test('running twice creates one administrator', async ({ database, clock }) => {
  await ensureAdmin(database, newAdmin, clock.getNow());
  await ensureAdmin(database, newAdmin, clock.getNow());

  expect(await listAdmins(database)).toMatchObject([newAdmin]);
});

test('a disabled administrator is enabled', async ({ database, clock, admin }) => {
  await database.updateTable('users').set({ active: false }).execute();

  await ensureAdmin(database, admin, clock.getNow());

  expect(await listAdmins(database)).toMatchObject([{ status: 'active' }]);
});

test('a parent is not made an administrator', async ({ database, clock, household }) => {
  await expect(ensureAdmin(database, household.parent, clock.getNow())).rejects.toThrow(
    'belongs to a parent',
  );
});
