import { test } from '../../support/fixtures';
import { parentPages } from '../../support/portal-pages';
import { capturePortal } from '../support/capture-portal';
import { describePortalPages } from '../support/describe-portal-pages';

describePortalPages(parentPages.places);

test('setting home', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/places' });
  await portal.getByRole('button', { name: 'Set home' }).click();
  await portal.getByRole('button', { name: 'Save place' }).click();
  await capturePortal(portal, 'invalid-place');

  await portal.getByLabel('Address or landmark').fill('mill');
  await portal.getByRole('option').first().waitFor();
  await capturePortal(portal, 'address-search');
});

test('maps provider down', async ({ openPortal, server, demo }) => {
  server.tomTom.setMode('failing');
  const portal = await openPortal(demo.parent, { path: '/places' });
  await portal.getByText('The map cannot load').waitFor();
  await capturePortal(portal, 'map-error');
});
