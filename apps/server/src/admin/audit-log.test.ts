import * as endpoints from '@daily-routine/domain/admin/endpoints';
import { expect } from 'vitest';
import { insertHousehold, type TestUser } from '../testing/accounts';
import { test } from '../testing/fixtures';

async function listEntries(admin: TestUser, search = '') {
  return (await admin.call(endpoints.listAuditEntriesEndpoint, { query: { search } })).entries;
}

test('every action is recorded', async ({ admin }) => {
  const { id: householdId } = await admin.call(endpoints.createHouseholdEndpoint, {
    body: { name: 'Li', timeZone: 'Europe/London', countryCode: 'GB' },
  });
  await admin.call(endpoints.renameHouseholdEndpoint, {
    params: { householdId },
    body: { name: 'Lee' },
  });
  const { id: userId } = await admin.call(endpoints.addMemberEndpoint, {
    params: { householdId },
    body: { role: 'parent', displayName: 'Jo', email: 'jo@example.org' },
  });
  const params = { userId };
  await admin.call(endpoints.resendInvitationEndpoint, { params });
  await admin.call(endpoints.updateUserEndpoint, {
    params,
    body: { displayName: 'Joe', email: 'joe@example.org' },
  });
  await admin.call(endpoints.setUserActiveEndpoint, { params, body: { active: false } });
  await admin.call(endpoints.setUserActiveEndpoint, { params, body: { active: true } });
  await admin.call(endpoints.revokeSessionsEndpoint, { params });
  await admin.call(endpoints.removeParentEndpoint, { params: { householdId, userId } });
  await admin.call(endpoints.deleteHouseholdEndpoint, {
    params: { householdId },
    body: { confirmation: 'Lee' },
  });
  await admin.call(endpoints.inviteAdminEndpoint, {
    body: { displayName: 'Kim', email: 'kim@example.org' },
  });

  const entries = await listEntries(admin);

  expect(entries.map((entry) => entry.action).reverse()).toEqual([
    'household_created',
    'household_renamed',
    'member_added',
    'invitation_resent',
    'email_changed',
    'user_renamed',
    'user_disabled',
    'user_enabled',
    'sessions_revoked',
    'parent_removed',
    'household_deleted',
    'admin_added',
  ]);
});

test('an entry names the actor, the person and their household', async ({
  admin,
  household,
  clock,
}) => {
  await admin.call(endpoints.revokeSessionsEndpoint, { params: { userId: household.child.id } });

  expect(await listEntries(admin)).toMatchObject([
    {
      createdAt: clock.getNow(),
      actorName: 'Morgan',
      targetName: 'Sam',
      householdId: household.id,
    },
  ]);
});

test("a household's entries exclude those of another with the same name", async ({
  server,
  admin,
  household,
}) => {
  const otherHousehold = await insertHousehold(server);
  await admin.call(endpoints.revokeSessionsEndpoint, { params: { userId: household.child.id } });
  await admin.call(endpoints.revokeSessionsEndpoint, {
    params: { userId: otherHousehold.child.id },
  });

  const { entries } = await admin.call(endpoints.listAuditEntriesEndpoint, {
    query: { householdId: household.id },
  });

  expect(entries).toMatchObject([{ householdId: household.id }]);
});

test('a refused action is not recorded', async ({ admin }) => {
  await admin.send(endpoints.setUserActiveEndpoint, {
    params: { userId: admin.id },
    body: { active: false },
  });

  expect(await listEntries(admin)).toEqual([]);
});

test('a search finds the entries about one person', async ({
  admin,
  household: { child, parent },
}) => {
  await admin.call(endpoints.revokeSessionsEndpoint, { params: { userId: child.id } });
  await admin.call(endpoints.revokeSessionsEndpoint, { params: { userId: parent.id } });

  expect(await listEntries(admin, parent.email)).toMatchObject([{ targetName: 'Alex' }]);
});

test("a deleted household leaves its name, but not its members' names", async ({
  admin,
  household: { child, params },
}) => {
  await admin.call(endpoints.revokeSessionsEndpoint, { params: { userId: child.id } });

  await admin.call(endpoints.deleteHouseholdEndpoint, {
    params,
    body: { confirmation: 'Taylor family' },
  });

  expect((await listEntries(admin)).at(-1)).toMatchObject({
    householdId: null,
    householdName: 'Taylor family',
    targetName: null,
  });
});
