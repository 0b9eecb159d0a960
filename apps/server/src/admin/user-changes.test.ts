import { refreshSessionEndpoint } from '@daily-routine/domain/accounts/endpoints';
import {
  inviteAdminEndpoint,
  resendInvitationEndpoint,
  revokeSessionsEndpoint,
  setUserActiveEndpoint,
  updateUserEndpoint,
} from '@daily-routine/domain/admin/endpoints';
import { SOCKET_CLOSE_REAUTHENTICATE } from '@daily-routine/domain/realtime/messages';
import { describe, expect } from 'vitest';
import { test as authTest } from '../auth/testing/fixtures';
import { insertUser, type TestUser } from '../testing/accounts';
import { openAuthenticatedSocket } from '../testing/sockets';

const NEW_EMAIL = 'new@example.org';

const test = authTest.extend(
  'isSignedIn',
  ({ anonymous }) =>
    async ({ refreshToken }: TestUser) => {
      const response = await anonymous.send(refreshSessionEndpoint, { body: { refreshToken } });
      return response.statusCode === 200;
    },
);

function setActive(admin: TestUser, user: TestUser, active: boolean) {
  return admin.send(setUserActiveEndpoint, { params: { userId: user.id }, body: { active } });
}

function changeEmail(admin: TestUser, { id, displayName }: TestUser, email: string | null) {
  return admin.send(updateUserEndpoint, { params: { userId: id }, body: { displayName, email } });
}

describe('disabling an account', () => {
  test('closes its sockets', async ({ server, admin, household: { parent } }) => {
    const socket = await openAuthenticatedSocket(server, parent);

    await setActive(admin, parent, false);

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_REAUTHENTICATE);
  });

  test('ends its sessions permanently', async ({ admin, household: { parent }, isSignedIn }) => {
    await setActive(admin, parent, false);
    await setActive(admin, parent, true);

    expect(await isSignedIn(parent)).toBe(false);
  });

  test('can be undone', async ({ admin, household: { parent }, requestCode, submitCode }) => {
    await setActive(admin, parent, false);
    await setActive(admin, parent, true);

    expect((await submitCode(parent.email, await requestCode(parent.email))).statusCode).toBe(200);
  });

  test('is refused for the last administrator', async ({ admin }) => {
    expect((await setActive(admin, admin, false)).json().code).toBe('last_admin');
  });

  test('leaves one of two administrators who disable themselves at once', async ({
    server,
    admin,
  }) => {
    const otherAdmin = await insertUser(server, { role: 'admin' });

    const responses = await Promise.all(
      [admin, otherAdmin].map((user) => setActive(user, user, false)),
    );

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });
});

describe('changing an address', () => {
  test('emails the new address, the previous one and the parents', async ({
    admin,
    household: { child, parent },
    runJobs,
    emailSender,
  }) => {
    await changeEmail(admin, child, NEW_EMAIL);
    await runJobs();

    expect(emailSender.sentEmails.map((email) => email.to).sort()).toEqual([
      child.email,
      NEW_EMAIL,
      parent.email,
    ]);
  });

  test('ends the sessions of the previous address', async ({
    admin,
    household: { parent },
    isSignedIn,
  }) => {
    await changeEmail(admin, parent, NEW_EMAIL);

    expect(await isSignedIn(parent)).toBe(false);
  });

  test('revokes a code that was sent to the previous address', async ({
    admin,
    household: { parent },
    requestCode,
    submitCode,
  }) => {
    const code = await requestCode(parent.email);
    await changeEmail(admin, parent, NEW_EMAIL);

    expect((await submitCode(NEW_EMAIL, code)).json().code).toBe('invalid_code');
  });

  test('keeps a child who had none signed in', async ({
    database,
    admin,
    household: { child },
    isSignedIn,
  }) => {
    await database.updateTable('users').set({ email: null }).where('id', '=', child.id).execute();

    await changeEmail(admin, child, NEW_EMAIL);

    expect(await isSignedIn(child)).toBe(true);
  });

  test('to one in use is refused', async ({ admin, household: { child, parent } }) => {
    expect((await changeEmail(admin, child, parent.email)).json().field).toBe('email');
  });

  test('to none is refused for a parent', async ({ admin, household: { parent } }) => {
    expect((await changeEmail(admin, parent, null)).json().field).toBe('email');
  });
});

test('a renamed user stays signed in', async ({ admin, anonymous, household: { child } }) => {
  await admin.call(updateUserEndpoint, {
    params: { userId: child.id },
    body: { displayName: 'Sammy', email: child.email },
  });

  const { account } = await anonymous.call(refreshSessionEndpoint, {
    body: { refreshToken: child.refreshToken },
  });
  expect(account.displayName).toBe('Sammy');
});

test('revoking sessions signs out only that user', async ({
  admin,
  household: { child, parent },
  isSignedIn,
}) => {
  await admin.call(revokeSessionsEndpoint, { params: { userId: parent.id } });

  expect([await isSignedIn(parent), await isSignedIn(child)]).toEqual([false, true]);
});

test('an invitation can be sent again', async ({
  admin,
  household: { child },
  runJobs,
  emailSender,
}) => {
  await admin.call(resendInvitationEndpoint, { params: { userId: child.id } });
  await runJobs();

  expect(emailSender.sentEmails).toMatchObject([{ to: child.email }]);
});

test('a disabled account cannot be invited', async ({ admin, household: { child } }) => {
  await setActive(admin, child, false);

  const response = await admin.send(resendInvitationEndpoint, { params: { userId: child.id } });

  expect(response.json().code).toBe('cannot_invite');
});

test('an invited administrator can sign in', async ({ admin, requestCode, submitCode }) => {
  await admin.call(inviteAdminEndpoint, { body: { displayName: 'Kim', email: NEW_EMAIL } });

  const response = await submitCode(NEW_EMAIL, await requestCode(NEW_EMAIL), 'portal');

  expect(response.json().account.role).toBe('admin');
});
