import { test } from '../../support/fixtures';
import { parentPages } from '../../support/portal-pages';
import { capturePortal } from '../support/capture-portal';
import { describePortalPages } from '../support/describe-portal-pages';
import { sendLostAlert } from '../../support/portal-data';
import { failRequests } from '../support/requests';

const [inboxPage] = parentPages.alerts;

describePortalPages(parentPages.alerts, { firstUsePages: [inboxPage] });

test('replying with no location', async ({ openPortal, server, household }) => {
  const alertId = await sendLostAlert(server, household, { position: null });
  const portal = await openPortal(household.parent, { path: `/alerts/${alertId}` });
  const replyButton = portal.getByRole('button', { name: 'Stay there' });
  await failRequests(portal, /\/replies$/);
  await replyButton.click();
  await portal.getByText('Your reply was not sent').waitFor();
  await capturePortal(portal, 'reply-failed');

  await portal.unrouteAll();
  await replyButton.click();
  await portal.getByText('Reply sent').hover();
  await capturePortal(portal, 'reply-sent');
});

test('unknown alert', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: `/alerts/${household.id}` });
  await portal.getByRole('heading', { name: 'Alert' }).waitFor();
  await portal.getByLabel('Loading').waitFor({ state: 'detached' });
  await capturePortal(portal, 'not-found');
});
