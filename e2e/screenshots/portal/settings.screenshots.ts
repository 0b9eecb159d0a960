import { test } from '../../support/fixtures';
import { parentPages } from '../../support/portal-pages';
import { capturePortal } from '../support/capture-portal';
import { describePortalPages } from '../support/describe-portal-pages';
import { failRequests } from '../support/requests';

describePortalPages(parentPages.settings);

test('errors', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/pin-and-card' });
  await portal.getByRole('button', { name: 'Set PIN' }).click();
  await portal.getByRole('button', { name: 'Save PIN' }).click();
  await capturePortal(portal, 'invalid-pin');
  await portal.getByRole('button', { name: 'Cancel' }).click();

  await failRequests(portal, /\/(devices|notification-preferences|child-code)$/);
  await portal.getByRole('link', { name: 'Settings' }).click();
  await portal.getByRole('alert').nth(1).waitFor();
  await capturePortal(portal, 'load-error');

  await portal.getByRole('button', { name: 'Show a code' }).click();
  await portal.getByRole('dialog').getByRole('alert').waitFor();
  await capturePortal(portal, 'child-code-error');
});
