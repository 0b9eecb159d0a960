import { createHouseholdEndpoint } from '@daily-routine/domain/admin/endpoints';
import { test } from '../../support/fixtures';
import { addPortalData, DEMO_AFTERNOON } from '../../support/portal-data';
import { navigateToPage } from '../../support/portal-navigation';
import { adminPages } from '../../support/portal-pages';
import { capturePages, capturePagesAndOverlays, capturePortal } from '../support/capture-portal';
import { insertLongTextHousehold } from '../support/long-text-household';
import { failRequests, holdRequests } from '../support/requests';

const [householdsPage, householdPage, administratorsPage, auditLogPage] = adminPages;

test.describe('with the demo data', () => {
  test.use(DEMO_AFTERNOON);

  test('pages and dialogs', async ({ openPortal, server, demo }) => {
    await addPortalData(server, demo);
    await capturePagesAndOverlays(await openPortal(demo.admin), adminPages);
  });
});

test('first use, loading and errors', async ({ openPortal, admin }) => {
  const portal = await openPortal(admin);
  await capturePages(portal, [householdsPage], 'first-use-');

  await holdRequests(portal, /\/api\/admin\//);
  await navigateToPage(portal, administratorsPage);
  await capturePortal(portal, 'loading');

  await failRequests(portal, /\/api\/admin\//);
  await capturePages(portal, [auditLogPage], 'error-');
});

test('long text and many households', async ({ openPortal, server, admin }) => {
  for (let number = 1; number <= 60; number++) {
    await admin.call(createHouseholdEndpoint, {
      body: { name: `Family ${number}`, timeZone: 'Europe/London', countryCode: 'GB' },
    });
  }
  await insertLongTextHousehold(server);
  const portal = await openPortal(admin);
  await capturePages(portal, [householdPage, householdsPage], 'long-text-');

  await portal.getByRole('link', { name: 'Family 60' }).click();
  await portal.getByText('Created Family 60').waitFor();
  await capturePortal(portal, 'first-use-household');

  await portal.getByRole('button', { name: 'Add child' }).click();
  await capturePortal(portal, 'add-child');
});
