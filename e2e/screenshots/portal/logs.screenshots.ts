import { test } from '../../support/fixtures';
import { navigateToPage, waitForContent } from '../../support/portal-navigation';
import { parentPages } from '../../support/portal-pages';
import { capturePages, capturePortal } from '../support/capture-portal';
import { describePortalPages } from '../support/describe-portal-pages';
import { failRequests, holdRequests } from '../support/requests';

const HISTORY_URL_PATTERN = /\/api\/.*\/(insights|log-entries)/;
const [, insightsPage] = parentPages.logs;

describePortalPages(parentPages.logs);

test('filters', async ({ openPortal, demo }) => {
  const viewport = { width: 360, height: 740 };
  const portal = await openPortal(demo.parent, { path: '/logs', viewport });
  await portal.getByRole('button', { name: 'Show as a table' }).click();
  await waitForContent(portal);
  await capturePortal(portal, 'chart-table');

  await portal.getByRole('button', { name: 'Search and filter' }).click();
  await portal.getByRole('button', { name: 'Worried' }).click();
  await portal.getByLabel('Search the notes').fill('dentist');
  await portal.getByRole('button', { name: 'Clear filters' }).waitFor();
  await capturePortal(portal, 'no-matches');
});

test('loading', async ({ openPortal, demo }) => {
  const portal = await openPortal(demo.parent, { path: '/contacts' });
  await holdRequests(portal, HISTORY_URL_PATTERN);
  await navigateToPage(portal, insightsPage);
  await capturePortal(portal, 'loading-insights');
});

test('errors', async ({ openPortal, demo }) => {
  const portal = await openPortal(demo.parent, { path: '/contacts' });
  await failRequests(portal, HISTORY_URL_PATTERN);
  await capturePages(portal, parentPages.logs, 'error-');
});
