import assert from 'node:assert';
import type { Locator, Page } from '@playwright/test';
import { listViolations } from './support/axe';
import { expect, test } from './support/fixtures';
import { addPortalData, DEMO_AFTERNOON, sendLostAlert } from './support/portal-data';
import {
  closeOverlays,
  getControl,
  navigateToPage,
  openOverlay,
  waitForContent,
} from './support/portal-navigation';
import {
  adminPages,
  parentPages,
  setupPage,
  type Control,
  type PortalPage,
} from './support/portal-pages';
import { getCodeInput, submitEmail } from './support/sign-in';

async function expectNoViolations(scope: Locator, name: string): Promise<void> {
  expect.soft(await listViolations(scope), `violations in ${name}`).toEqual([]);
}

/** The overlay must open by keyboard, take the focus, pass axe, and give the focus back on Escape. */
async function expectAccessibleOverlay(
  portal: Page,
  name: string,
  controls: Control[],
): Promise<void> {
  const [trigger] = controls;
  assert(trigger, `The overlay has no controls: name=${name}`);
  const overlay = await openOverlay(portal, controls);
  await expect.soft(overlay.and(portal.locator(':focus-within')), `focus in ${name}`).toBeVisible();
  await expectNoViolations(overlay, name);
  await closeOverlays(portal);
  await expect.soft(getControl(portal, trigger), `focus after ${name}`).toBeFocused();
}

async function expectAccessiblePages(portal: Page, pages: readonly PortalPage[]): Promise<void> {
  for (const page of pages) {
    await navigateToPage(portal, page);
    await waitForContent(portal);
    await expectNoViolations(portal.locator('html'), page.name);
    for (const [name, controls] of Object.entries(page.overlays ?? {})) {
      await expectAccessibleOverlay(portal, name, controls);
    }
  }
}

test('sign-in is accessible', async ({ openPortal }) => {
  const portal = await openPortal(null);
  await submitEmail(portal, 'not an address');
  await expectNoViolations(portal.locator('html'), 'the email step');

  await submitEmail(portal, 'mum@example.com');
  await getCodeInput(portal).waitFor();
  await expectNoViolations(portal.locator('html'), 'the code step');
});

test('the urgent banner and the menu are accessible at 360 px', async ({
  openPortal,
  server,
  household,
}) => {
  await sendLostAlert(server, household);
  const viewport = { width: 360, height: 740 };
  const portal = await openPortal(household.parent, { path: '/unknown', viewport });
  await portal.getByRole('link', { name: 'Open and reply' }).waitFor();

  await expectNoViolations(portal.locator('html'), 'the page');
  await expectAccessibleOverlay(portal, 'the menu', [['button', 'Open menu']]);
});

test.describe('with the demo data', () => {
  test.use(DEMO_AFTERNOON);
  // One worker runs these in turn, so the demo is seeded once.
  test.describe.configure({ mode: 'default', timeout: 300_000 });
  test.beforeEach(({ server, demo }) => addPortalData(server, demo));

  test('every page and dialog of a parent is accessible', async ({ openPortal, demo }) => {
    const portal = await openPortal(demo.parent, { viewport: { width: 1280, height: 720 } });
    // axe cannot inspect a canvas, and drawing map tiles with no GPU is slow.
    await portal.route(/tileSize=/, (route) => route.abort());

    await expectAccessiblePages(portal, Object.values(parentPages).flat());
    await portal.goBack();
    await expectAccessiblePages(portal, [setupPage]);
  });

  test('every page and dialog of an administrator is accessible', async ({ openPortal, demo }) => {
    await expectAccessiblePages(await openPortal(demo.admin), adminPages);
  });
});
