import { test } from '../../support/fixtures';
import { waitForContent } from '../../support/portal-navigation';
import { parentPages, setupPage } from '../../support/portal-pages';
import { createVariants } from '../support/capture';
import { capturePagesAndOverlays, capturePortal } from '../support/capture-portal';
import { describePortalPages } from '../support/describe-portal-pages';

describePortalPages(parentPages.dashboard);

test('set-up checklist', async ({ openPortal, demo }) => {
  await capturePagesAndOverlays(await openPortal(demo.parent), [setupPage]);
});

test('other widths, success and offline', async ({ openPortal, demo }) => {
  const portal = await openPortal(demo.parent);
  await portal.getByRole('heading', { name: 'Waiting for you' }).waitFor();
  await waitForContent(portal);
  const viewports = [768, 1024, 1920].map((width) => ({ width, height: 1024 }));
  await capturePortal(portal, 'other-widths', createVariants(...viewports));

  await portal.getByRole('button', { name: 'Approve both tasks' }).click();
  await portal.getByRole('button', { name: 'Dismiss' }).hover();
  await capturePortal(portal, 'approved');
  await portal.mouse.move(0, 0);

  await portal.getByRole('button', { name: 'Dismiss' }).waitFor({ state: 'detached' });
  await portal.context().setOffline(true);
  await portal.getByText('You are not connected').waitFor();
  await capturePortal(portal, 'offline');
});
