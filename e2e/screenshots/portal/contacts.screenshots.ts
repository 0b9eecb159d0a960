import { test } from '../../support/fixtures';
import { parentPages } from '../../support/portal-pages';
import { capturePortal } from '../support/capture-portal';
import { describePortalPages } from '../support/describe-portal-pages';

describePortalPages(parentPages.contacts);

test('adding a contact', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/contacts' });
  await portal.getByRole('button', { name: 'New contact' }).click();
  await portal.getByLabel('Phone number').fill('020 79');
  await portal.keyboard.press('Enter');
  await capturePortal(portal, 'invalid-contact');

  await portal.getByLabel('Name').fill('Mum');
  await portal.getByLabel('Phone number').fill('020 7946 0120');
  await portal.keyboard.press('Enter');
  await portal.getByText('Contact saved').hover();
  await capturePortal(portal, 'saved');
});
