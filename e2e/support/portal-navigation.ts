import { expect, type Locator, type Page } from '@playwright/test';
import type { Control, PortalPage } from './portal-pages';

const OVERLAY_SELECTOR = '[role=dialog], [role=menu]';
const LOADING_SELECTOR = '[aria-busy=true], [aria-label=Loading], [data-loading]';

export function getControl(portal: Page, [role, name]: Control): Locator {
  return portal.getByRole(role, { name, exact: true }).first();
}

/** Uses the keyboard, so that a control that needs a pointer fails. */
export async function activateControls(portal: Page, controls: readonly Control[]): Promise<void> {
  for (const control of controls) {
    const [role] = control;
    await getControl(portal, control).press(role === 'radio' ? 'Space' : 'Enter');
    await expect(portal.locator('main[aria-busy=true]')).toHaveCount(0);
  }
}

export async function waitForContent(portal: Page): Promise<void> {
  await expect(portal.locator(LOADING_SELECTOR)).toHaveCount(0);
}

/** Returns when the heading shows. The rest of the page may still be loading. */
export async function navigateToPage(
  portal: Page,
  { controls, heading }: PortalPage,
): Promise<void> {
  await activateControls(portal, controls);
  await portal.locator('h1', { hasText: heading }).waitFor();
}

/** Returns the topmost dialog, menu or popover that `controls` open. */
export async function openOverlay(portal: Page, controls: readonly Control[]): Promise<Locator> {
  const overlay = portal.locator(OVERLAY_SELECTOR).last();
  await activateControls(portal, controls);
  await overlay.waitFor();
  await waitForContent(portal);
  return overlay;
}

/** Presses Escape until nothing is open, and discards unsaved changes. */
export async function closeOverlays(portal: Page): Promise<void> {
  const discardButton = portal.locator('button', { hasText: /^Discard$/ });
  await expect(async () => {
    if (await discardButton.isVisible()) {
      await discardButton.press('Enter');
    } else {
      await portal.keyboard.press('Escape');
    }
    expect(await portal.locator(OVERLAY_SELECTOR).count()).toBe(0);
  }).toPass({ intervals: [50] });
}
