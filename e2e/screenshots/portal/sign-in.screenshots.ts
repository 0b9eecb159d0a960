import { test } from '../../support/fixtures';
import { getCodeInput, signIn, submitEmail } from '../../support/sign-in';
import { capturePortal } from '../support/capture-portal';
import { failRequests } from '../support/requests';

test('email and code', async ({ openPortal }) => {
  const portal = await openPortal(null);
  await portal.getByLabel('Email address').waitFor();
  await capturePortal(portal, 'email');

  await submitEmail(portal, 'mum at example');
  await capturePortal(portal, 'invalid-email');

  await submitEmail(portal, 'mum@example.org');
  await getCodeInput(portal).waitFor();
  await capturePortal(portal, 'code');

  await getCodeInput(portal).fill('000000');
  await portal.getByRole('alert').waitFor();
  await capturePortal(portal, 'wrong-code');
});

test('a child', async ({ openPortal, server, household }) => {
  const portal = await openPortal(null);
  await signIn(portal, server, household.child.email);
  await portal.getByRole('alert').waitFor();
  await capturePortal(portal, 'child-account');
});

test('no household', async ({ openPortal, createUser }) => {
  const portal = await openPortal(await createUser('parent', 'Mum'));
  await portal.getByText('Nearly there').waitFor();
  await capturePortal(portal, 'no-household');
});

test('unreachable server', async ({ openPortal }) => {
  const portal = await openPortal(null);
  await failRequests(portal, /\/api\//);
  await portal.reload();
  await portal.getByRole('alert').waitFor();
  await capturePortal(portal, 'unreachable');
});
