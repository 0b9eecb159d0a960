import { expect, type Page } from '@playwright/test';
import {
  closeOverlays,
  navigateToPage,
  openOverlay,
  waitForContent,
} from '../../support/portal-navigation';
import type { PortalPage } from '../../support/portal-pages';
import { captureVariants, createVariants } from './capture';

const MAP_IDLE_MS = 900;
const portalVariants = createVariants({ width: 1440, height: 900 }, { width: 360, height: 740 });

/** Captures the whole page, or only the viewport while a dialog, menu or toast is showing. */
export async function capturePortal(
  portal: Page,
  stateName: string,
  variants = portalVariants,
): Promise<void> {
  const overlays = portal.locator('[role=dialog], [role=menu], .mantine-Notification-root');
  const isFullPage = (await overlays.count()) === 0;
  await captureVariants(portal, stateName, {
    variants,
    isFullPage,
    async prepare({ viewport }) {
      await portal.evaluate(isFullPage ? scrollToTop : scrollToOpenTrigger);
      await waitForMaps(portal);
      const pageWidth = await portal.evaluate(() => document.documentElement.scrollWidth);
      expect.soft(pageWidth, `the width of ${stateName}`).toBeLessThanOrEqual(viewport.width);
    },
  });
}

/** `namePrefix` tells the same page in different states apart. */
export async function capturePages(
  portal: Page,
  pages: readonly PortalPage[],
  namePrefix = '',
): Promise<void> {
  for (const page of pages) {
    await navigateToPage(portal, page);
    await waitForContent(portal);
    await capturePortal(portal, namePrefix + page.name);
  }
}

export async function capturePagesAndOverlays(
  portal: Page,
  pages: readonly PortalPage[],
): Promise<void> {
  for (const page of pages) {
    await capturePages(portal, [page]);
    for (const [name, controls] of Object.entries(page.overlays ?? {})) {
      await openOverlay(portal, controls);
      await capturePortal(portal, name);
      await closeOverlays(portal);
    }
  }
}

function scrollToTop(): void {
  window.scrollTo(0, 0);
}

/** A menu hides while its button is outside the viewport, which a resize can cause. */
function scrollToOpenTrigger(): void {
  document
    .querySelector('[aria-haspopup][aria-expanded=true]')
    ?.scrollIntoView({ block: 'center' });
}

/** A canvas has no load event, so this waits until no tile has arrived for `MAP_IDLE_MS`. */
async function waitForMaps(portal: Page): Promise<void> {
  let isLoading = (await portal.locator('use[href$="#map-trifold"]').count()) > 0;
  while (isLoading) {
    isLoading = await portal.waitForEvent('requestfinished', { timeout: MAP_IDLE_MS }).then(
      () => true,
      () => false,
    );
  }
}
