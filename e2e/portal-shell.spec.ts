import { expect, test } from './support/fixtures';
import { sendLostAlert } from './support/portal-data';

test('a double-click leaves the dialog that it opened open', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });

  await portal.getByRole('button', { name: 'New task' }).click();
  await portal.getByRole('dialog').waitFor();
  await portal.mouse.down({ clickCount: 2 });
  await portal.mouse.up({ clickCount: 2 });

  await expect(portal.getByLabel('Title')).toBeFocused();
});

test('switching child from an alert opens the other inbox', async ({
  openPortal,
  server,
  household,
  createHousehold,
}) => {
  await createHousehold({ childName: 'Ella', parent: household.parent });
  const path = `/alerts/${await sendLostAlert(server, household)}?household=${household.id}`;
  const portal = await openPortal(household.parent, { path });
  await portal.getByRole('heading', { name: 'Reply to Sam' }).waitFor();

  await portal.getByRole('button', { name: 'Switch child' }).click();
  await portal.getByRole('button', { name: 'Ella' }).click();

  await expect(portal.getByText('No alerts')).toBeVisible();
});

test('the report shows an urgent alert once', async ({ openPortal, server, household }) => {
  await sendLostAlert(server, household);

  const portal = await openPortal(household.parent, { path: '/report' });

  await expect(portal.getByRole('link', { name: 'Open and reply' })).toHaveCount(1);
});

test('an urgent alert shows in a dialog that covers the page', async ({
  openPortal,
  server,
  household,
}) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });
  await portal.getByRole('button', { name: 'New task' }).click();

  await sendLostAlert(server, household);

  await expect(portal.getByRole('dialog')).toContainText('Sam needs help getting home');
});

test('a page whose code fails to load offers a retry', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });
  await portal.route(/RewardsPage/, (route) => route.abort());

  await portal.getByRole('link', { name: 'Rewards' }).click();

  await expect(portal.getByRole('button', { name: 'Try again' })).toBeVisible();
});
