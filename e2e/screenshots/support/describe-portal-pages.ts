import { test } from '../../support/fixtures';
import { addPortalData, DEMO_AFTERNOON } from '../../support/portal-data';
import type { PortalPage } from '../../support/portal-pages';
import { capturePages, capturePagesAndOverlays } from './capture-portal';
import { insertLongTextHousehold } from './long-text-household';

/** The dashboard would draw a map, which is slow with no GPU. */
const START_OPTIONS = { path: '/pin-and-card' };

/** Declares the states that every page of a parent has: with data, first use and long text. */
export function describePortalPages(
  pages: readonly PortalPage[],
  { firstUsePages = pages } = {},
): void {
  const pageNames = pages.map(({ name }) => name).join(', ');
  test.use(DEMO_AFTERNOON);

  test(`${pageNames}: with data`, async ({ openPortal, server, demo }) => {
    await addPortalData(server, demo);
    await capturePagesAndOverlays(await openPortal(demo.parent, START_OPTIONS), pages);
  });

  test(`${pageNames}: first use`, async ({ openPortal, household }) => {
    const portal = await openPortal(household.parent, START_OPTIONS);
    await capturePages(portal, firstUsePages, 'first-use-');
  });

  test(`${pageNames}: long text`, async ({ openPortal, server }) => {
    const { parent } = await insertLongTextHousehold(server);
    await capturePages(await openPortal(parent, START_OPTIONS), pages, 'long-text-');
  });
}
