import { test } from '../../support/fixtures';
import { parentPages } from '../../support/portal-pages';
import { capturePortal } from '../support/capture-portal';
import { describePortalPages } from '../support/describe-portal-pages';

describePortalPages(parentPages.rewards);

test('invalid input', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/rewards' });
  await portal.getByRole('button', { name: 'New reward' }).click();
  await portal.getByLabel('Cost in stars').fill('lots');
  await portal.getByRole('button', { name: 'Save reward' }).click();
  await capturePortal(portal, 'invalid-reward');

  await portal.getByRole('button', { name: 'Change picture' }).click();
  await portal
    .locator('input[type=file]')
    .setInputFiles({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await portal.getByRole('dialog', { name: 'Choose a picture' }).getByRole('alert').waitFor();
  await capturePortal(portal, 'photo-refused');
});
