import { revokeSessionsEndpoint } from '@daily-routine/domain/admin/endpoints';
import { test } from '../../support/fixtures';
import { sendLostAlert } from '../../support/portal-data';
import { createVariants } from '../support/capture';
import { capturePortal } from '../support/capture-portal';
import { failRequests, holdRequests } from '../support/requests';

test('two children', async ({ openPortal, server, household, createHousehold }) => {
  const sibling = await createHousehold({ childName: 'Ella', parent: household.parent });
  await sendLostAlert(server, sibling);
  await sendLostAlert(server, household, { isPractice: true });
  const portal = await openPortal(household.parent, { path: '/contacts' });
  await portal.getByRole('button', { name: 'Switch child' }).click();
  await portal.getByRole('link', { name: 'Open and reply' }).nth(1).waitFor();
  await capturePortal(portal, 'urgent-banners-and-switcher');

  await portal.getByRole('button', { name: 'New contact' }).click();
  await capturePortal(portal, 'urgent-banners-in-dialog');
  await portal.getByRole('button', { name: 'Cancel' }).click();

  const viewport = { width: 360, height: 740 };
  await portal.setViewportSize(viewport);
  await portal.getByRole('button', { name: 'Open menu' }).click();
  await portal.getByRole('dialog').waitFor();
  await capturePortal(portal, 'menu', createVariants(viewport));
});

test('first load', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/unknown' });
  await portal.getByText('Page not found').waitFor();
  await capturePortal(portal, 'not-found');

  await holdRequests(portal, /\/sync$/);
  await Promise.all([portal.waitForRequest(/\/sync$/), portal.reload()]);
  await capturePortal(portal, 'loading');

  await failRequests(portal, /\/sync$/);
  await portal.reload();
  await portal.getByRole('alert').waitFor();
  await capturePortal(portal, 'load-error');
});

test('render error', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/contacts' });
  await failRequests(portal, /RewardsPage/);
  await portal.getByRole('link', { name: 'Rewards' }).click();
  await portal.getByRole('alert').waitFor();
  await capturePortal(portal, 'render-error');
});

test('ended session', async ({ openPortal, household, admin }) => {
  const portal = await openPortal(household.parent, { path: '/contacts' });
  await portal.getByText('No contacts yet').waitFor();
  await admin.call(revokeSessionsEndpoint, { params: { userId: household.parent.id } });
  await portal.getByLabel('Email address').waitFor();
  await capturePortal(portal, 'session-ended');
});
