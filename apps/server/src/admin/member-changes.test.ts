import {
  createChildCodeEndpoint,
  refreshSessionEndpoint,
  signInChildEndpoint,
} from '@daily-routine/domain/accounts/endpoints';
import {
  addMemberEndpoint,
  createHouseholdEndpoint,
  getHouseholdEndpoint,
  removeParentEndpoint,
} from '@daily-routine/domain/admin/endpoints';
import { SOCKET_CLOSE_REAUTHENTICATE } from '@daily-routine/domain/realtime/messages';
import { describe, expect } from 'vitest';
import { test as authTest } from '../auth/testing/fixtures';
import { openAuthenticatedSocket } from '../testing/sockets';

const test = authTest.extend('emptyHouseholdParams', async ({ admin }) => {
  const body = { name: 'Okafor family', timeZone: 'Europe/London', countryCode: 'GB' };
  return { householdId: (await admin.call(createHouseholdEndpoint, { body })).id };
});

const newParent = { role: 'parent', displayName: 'Jo', email: 'jo@example.org' } as const;
const newChild = { role: 'child', displayName: 'Ada', email: '' } as const;

describe('adding a member', () => {
  test('emails them an invitation with a link', async ({
    admin,
    emptyHouseholdParams: params,
    runJobs,
    emailSender,
    config,
  }) => {
    await admin.call(addMemberEndpoint, { params, body: newParent });
    await runJobs();

    expect(emailSender.sentEmails).toMatchObject([
      { to: newParent.email, text: expect.stringContaining(config.publicUrl) },
    ]);
  });

  test('emails the existing parents', async ({ admin, household, runJobs, emailSender }) => {
    await admin.call(addMemberEndpoint, { params: household.params, body: newParent });
    await runJobs();

    expect(emailSender.sentEmails).toContainEqual(
      expect.objectContaining({
        to: household.parent.email,
        subject: 'Jo has joined Taylor family',
      }),
    );
  });

  test('shows them as invited until they sign in', async ({
    admin,
    emptyHouseholdParams: params,
    requestCode,
    submitCode,
  }) => {
    const getStatus = async () =>
      (await admin.call(getHouseholdEndpoint, { params })).members[0]?.status;
    await admin.call(addMemberEndpoint, { params, body: newParent });
    const statusBefore = await getStatus();

    await submitCode(newParent.email, await requestCode(newParent.email));

    expect([statusBefore, await getStatus()]).toEqual(['invited', 'active']);
  });

  test('accepts a child without an address', async ({ admin, emptyHouseholdParams: params }) => {
    await admin.call(addMemberEndpoint, { params, body: newChild });

    expect((await admin.call(getHouseholdEndpoint, { params })).members).toMatchObject([
      { role: 'child', email: null, invitedAt: null },
    ]);
  });

  test('refuses a parent without an address', async ({ admin, household: { params } }) => {
    const response = await admin.send(addMemberEndpoint, {
      params,
      body: { ...newParent, email: null },
    });

    expect(response.json()).toMatchObject({ code: 'invalid_input', field: 'email' });
  });

  test('refuses the second of two children added at once', async ({
    admin,
    emptyHouseholdParams: params,
  }) => {
    const addChild = () => admin.send(addMemberEndpoint, { params, body: newChild });

    const responses = await Promise.all([addChild(), addChild()]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  test('refuses a parent who is already a member', async ({
    admin,
    household: { params, parent },
  }) => {
    const response = await admin.send(addMemberEndpoint, {
      params,
      body: { ...newParent, email: parent.email },
    });

    expect(response.json()).toMatchObject({ code: 'invalid_input', field: 'email' });
  });

  test("refuses an administrator's address", async ({ admin, household: { params } }) => {
    const response = await admin.send(addMemberEndpoint, {
      params,
      body: { ...newParent, email: admin.email },
    });

    expect(response.json()).toMatchObject({ code: 'invalid_input', field: 'email' });
  });

  test('gives an existing parent a second household', async ({
    admin,
    anonymous,
    household: { parent },
    emptyHouseholdParams: params,
  }) => {
    await admin.call(addMemberEndpoint, { params, body: { ...newParent, email: parent.email } });

    const { account } = await anonymous.call(refreshSessionEndpoint, {
      body: { refreshToken: parent.refreshToken },
    });
    expect(account.households).toHaveLength(2);
  });

  test("makes an existing parent's sockets reauthenticate", async ({
    server,
    admin,
    household: { parent },
    emptyHouseholdParams: params,
  }) => {
    const socket = await openAuthenticatedSocket(server, parent);

    await admin.call(addMemberEndpoint, { params, body: { ...newParent, email: parent.email } });

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_REAUTHENTICATE);
  });
});

describe('removing a parent', () => {
  test('ends their sessions', async ({ admin, household: { params, parent } }) => {
    await admin.call(removeParentEndpoint, { params: { ...params, userId: parent.id } });

    expect((await parent.send(createChildCodeEndpoint, { params })).json().code).toBe(
      'session_ended',
    );
  });

  test('closes their sockets', async ({ server, admin, household: { params, parent } }) => {
    const socket = await openAuthenticatedSocket(server, parent);

    await admin.call(removeParentEndpoint, { params: { ...params, userId: parent.id } });

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_REAUTHENTICATE);
  });

  test('leaves them without the household when they sign in again', async ({
    admin,
    household: { params, parent },
    requestCode,
    submitCode,
  }) => {
    await admin.call(removeParentEndpoint, { params: { ...params, userId: parent.id } });

    const response = await submitCode(parent.email, await requestCode(parent.email));

    expect(response.json().account.households).toEqual([]);
  });

  test('revokes a code that they displayed for the child', async ({
    admin,
    anonymous,
    household: { params, parent },
  }) => {
    const { code } = await parent.call(createChildCodeEndpoint, { params });
    await admin.call(removeParentEndpoint, { params: { ...params, userId: parent.id } });

    const response = await anonymous.send(signInChildEndpoint, {
      body: { email: parent.email, code, clientKind: 'phone', deviceName: 'Phone' },
    });

    expect(response.json().code).toBe('invalid_code');
  });

  test('does not accept the child', async ({ admin, household: { params, child } }) => {
    const response = await admin.send(removeParentEndpoint, {
      params: { ...params, userId: child.id },
    });

    expect(response.statusCode).toBe(404);
  });
});
