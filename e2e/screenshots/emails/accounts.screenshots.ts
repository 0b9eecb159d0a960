import { requestCodeEndpoint } from '@daily-routine/domain/accounts/endpoints';
import {
  addMemberEndpoint,
  inviteAdminEndpoint,
  removeParentEndpoint,
  updateUserEndpoint,
} from '@daily-routine/domain/admin/endpoints';
import { test } from '../../support/fixtures';
import { DEMO_AFTERNOON } from '../../support/portal-data';
import { captureEmails } from '../support/capture-email';

// Only a user who has signed in is told about a change to their own account.
test.use(DEMO_AFTERNOON);

test('account emails', async ({ page, server, demo }) => {
  const { admin, parent, child, dad } = demo;
  const params = { householdId: demo.id };
  await admin.call(requestCodeEndpoint, { body: { email: parent.email } });
  await admin.call(inviteAdminEndpoint, {
    body: { displayName: 'Robin', email: 'robin@example.org' },
  });
  await admin.call(addMemberEndpoint, {
    params,
    body: { role: 'parent', displayName: 'Grandad', email: 'grandad@example.org' },
  });
  await admin.call(updateUserEndpoint, {
    params: { userId: child.id },
    body: { displayName: 'Sam', email: 'sam.taylor@example.org' },
  });
  await admin.call(updateUserEndpoint, {
    params: { userId: parent.id },
    body: { displayName: 'Mum', email: 'jo.taylor@example.org' },
  });
  await admin.call(removeParentEndpoint, { params: { ...params, userId: dad.id } });

  await captureEmails(page, server, {
    'sign-in-code': /sign-in code/,
    'parent-invitation': /invitation to Daily Routine/,
    'child-invitation': /app is ready/,
    'administrator-invitation': /invitation to manage/,
    'member-joined': /has joined/,
    'member-address-changed': /^Sam.s email address/,
    'own-address-changed': /^Your Daily Routine email address/,
    'parent-removed': /removed from/,
  });
});
