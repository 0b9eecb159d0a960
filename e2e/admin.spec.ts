import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { signIn } from './support/sign-in';

async function submitDialog(portal: Page, buttonName: string): Promise<void> {
  const dialog = portal.getByRole('dialog');
  await dialog.getByRole('button', { name: buttonName }).click();
  await dialog.waitFor({ state: 'detached' });
}

test('an invited parent signs in to the new household', async ({ openPortal, admin, server }) => {
  const portal = await openPortal(admin);
  await portal.getByRole('button', { name: 'New household' }).click();
  await portal.getByLabel('Household name').fill('Okafor family');
  await portal.getByRole('combobox', { name: 'Country' }).fill('Ireland');
  await portal.getByRole('option', { name: 'Ireland' }).click();
  await submitDialog(portal, 'Create household');
  await portal.getByRole('button', { name: 'Add parent' }).click();
  await portal.getByRole('textbox', { name: 'Name' }).fill('Mum');
  await portal.getByRole('textbox', { name: 'Email address' }).fill('ngozi@example.com');
  await submitDialog(portal, 'Send invitation');
  await portal.getByRole('button', { name: 'Add child' }).click();
  await portal.getByRole('textbox', { name: 'Name' }).fill('Ada');
  await submitDialog(portal, 'Add child');

  const parentPortal = await openPortal(null);
  await signIn(parentPortal, server, 'ngozi@example.com');

  await expect(parentPortal.getByRole('heading', { name: /Ada.s day/, level: 1 })).toBeVisible();
});

test("disabling an account signs out the parent's open portal", async ({
  openPortal,
  admin,
  household,
}) => {
  const parentPortal = await openPortal(household.parent);
  await parentPortal.getByRole('heading', { name: /Sam.s day/, level: 1 }).waitFor();
  const portal = await openPortal(admin, { path: `/admin/households/${household.id}` });

  await portal.getByRole('button', { name: 'Options for Mum' }).click();
  await portal.getByRole('menuitem', { name: 'Disable account' }).click();
  await submitDialog(portal, 'Disable account');

  await expect(parentPortal.getByText('You have been signed out.')).toBeVisible();
});

test('a household is deleted after its name is typed', async ({ openPortal, admin, household }) => {
  const portal = await openPortal(admin, { path: `/admin/households/${household.id}` });

  await portal.getByRole('button', { name: 'Delete household' }).click();
  await portal.getByLabel('to confirm').fill('Taylor family');
  await submitDialog(portal, 'Delete for good');

  await expect(portal.getByText('No households yet')).toBeVisible();
});
