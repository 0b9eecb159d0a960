import { buildImage } from '@daily-routine/server/src/photos/testing/build-image';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function openPicturePicker(portal: Page): Promise<void> {
  // "Game time" is one of the ideas until it has been saved as a reward.
  await portal.getByRole('button', { name: 'Game time', exact: true }).click();
  await portal.getByRole('button', { name: 'Change picture' }).click();
}

async function addPhoto(portal: Page, buffer: Buffer): Promise<void> {
  await openPicturePicker(portal);
  const fileChooser = portal.waitForEvent('filechooser');
  await portal.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function createRewardWithPhoto(portal: Page): Promise<void> {
  await addPhoto(portal, await buildImage().jpeg().toBuffer());
  await portal.getByRole('button', { name: 'Save reward' }).click();
  await portal.getByText('Reward saved').waitFor();
}

test('a photo added in the portal shows on the phone after an offline restart', async ({
  household,
  openPhone,
  openPortal,
}) => {
  await createRewardWithPhoto(await openPortal(household.parent, { path: '/rewards' }));
  const phone = await openPhone(household.child);
  await phone.getByRole('tab', { name: 'Stars' }).click();
  await phone.getByTestId('photo').waitFor();

  await phone.device.setNetworkMode('offline');
  await phone.reload();
  await phone.getByRole('tab', { name: 'Stars' }).click();

  await expect(phone.getByTestId('photo')).toBeVisible();
});

test('deleting a photo names its uses and removes it from the phone', async ({
  household,
  openPhone,
  openPortal,
}) => {
  const portal = await openPortal(household.parent, { path: '/rewards' });
  await createRewardWithPhoto(portal);
  const phone = await openPhone(household.child);
  await phone.getByRole('tab', { name: 'Stars' }).click();
  await phone.getByTestId('photo').waitFor();

  await openPicturePicker(portal);
  await portal.getByRole('button', { name: 'Delete photo 1' }).click();
  await expect(portal.getByText('It is the picture of the reward “Game time”.')).toBeVisible();
  await portal.getByRole('button', { name: 'Delete photo', exact: true }).click();

  await expect(phone.getByTestId('photo')).toBeHidden();
});

test('a file that is not a photo is refused with its cause', async ({ household, openPortal }) => {
  const portal = await openPortal(household.parent, { path: '/rewards' });

  await addPhoto(portal, Buffer.from('Milk, eggs, bread'));

  await expect(portal.getByRole('alert')).toContainText('This file is not a photo');
});
