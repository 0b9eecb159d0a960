import { randomUUID } from 'node:crypto';
import { gameTimeFields } from '@daily-routine/domain/rewards/testing/builders';
import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

function getBalance(phone: Phone, starCount: number): Locator {
  return phone.getByRole('img', { name: `You have ${starCount} stars` });
}

async function swapForGameTime(phone: Phone): Promise<void> {
  await phone.getByRole('button', { name: 'Swap for Game time' }).click();
  await phone.getByRole('button', { name: 'Swap 8 stars' }).click();
}

test.beforeEach(async ({ household }) => {
  const taskId = await household.createTask({ stars: 10 });
  await household.parent.mutate('validateTask', { taskId, date: household.getToday(), stars: 10 });
  await household.parent.mutate('createReward', { rewardId: randomUUID(), fields: gameTimeFields });
});

test('acceptance 7: a swap takes the stars and a decline returns them', async ({
  household,
  openPhone,
  openPortal,
}) => {
  const phone = await openPhone(household.child);
  const portal = await openPortal(household.parent);
  await phone.getByRole('tab', { name: 'Stars' }).click();

  await swapForGameTime(phone);
  await expect(getBalance(phone, 2)).toBeVisible();
  await portal.getByRole('button', { name: 'Decline: Game time' }).click();
  await portal.getByLabel('Reason (optional)').fill('After homework');
  await portal.getByRole('button', { name: 'Decline swap' }).click();

  await expect(getBalance(phone, 10)).toBeVisible();
  await expect(phone.getByText('Mum said: “After homework”')).toBeVisible();
});

test('a swap made offline can be approved after the phone reconnects', async ({
  household,
  openPhone,
  openPortal,
}) => {
  const phone = await openPhone(household.child);
  const portal = await openPortal(household.parent, { path: '/rewards' });
  await phone.getByRole('tab', { name: 'Stars' }).click();
  await phone.device.setNetworkMode('offline');
  await swapForGameTime(phone);

  await phone.device.setNetworkMode('online');
  await portal.getByRole('button', { name: 'Approve Game time' }).click();

  await expect(phone.getByText('Mum said yes')).toBeVisible();
});

test('the reward form saves only a whole cost from 1 to 500', async ({ household, openPortal }) => {
  const portal = await openPortal(household.parent, { path: '/rewards' });
  await portal.getByRole('button', { name: 'New reward' }).click();
  await portal.getByLabel('Title').fill('Zoo trip');
  const costField = portal.getByLabel('Cost in stars');

  for (const invalidCost of ['abc', '', '-5', '0', '1.5', '501']) {
    await costField.fill(invalidCost);
    await costField.press('Enter');
    await expect(portal.getByText('Enter a whole number from 1 to 500.')).toBeVisible();
  }
  await costField.fill('500');
  await costField.press('Enter');

  await expect(portal.getByRole('listitem').filter({ hasText: 'Zoo trip' })).toContainText(
    '500 stars',
  );
});
