import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { expect, test } from './support/fixtures';
import { enterPin, type Phone } from './support/phone';

const PIN = '0042';

async function openUnlockScreen(phone: Phone): Promise<void> {
  await phone.getByRole('tab', { name: 'Help' }).click();
  await phone.getByRole('button', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: 'Parent mode' }).click();
}

async function unlockParentMode(phone: Phone): Promise<void> {
  await openUnlockScreen(phone);
  await enterPin(phone, PIN);
  await phone.getByRole('tab', { name: 'Dashboard' }).waitFor();
}

test.describe("on the child's phone", () => {
  test.beforeEach(({ household }) => household.setPin(PIN));

  test('a task created offline later appears in the portal', async ({
    household,
    openPhone,
    openPortal,
  }) => {
    const portal = await openPortal(household.parent, { path: '/tasks' });
    const phone = await openPhone(household.child);
    await phone.getByText('Nothing planned today.').waitFor();
    await phone.device.setNetworkMode('offline');

    await unlockParentMode(phone);
    await phone.getByRole('tab', { name: 'Tasks' }).click();
    await phone.getByRole('button', { name: 'New task' }).click();
    await phone.getByLabel('Title').fill('Water the plants');
    await phone.getByRole('button', { name: 'Save task' }).click();
    await phone.getByText('Saved on this phone.').waitFor();
    await phone.reload();
    await phone.device.setNetworkMode('online');

    await expect(portal.getByText('Water the plants')).toBeVisible();
  });

  test('Settings asks for the PIN again after Lock', async ({ household, openPhone }) => {
    const phone = await openPhone(household.child);
    await unlockParentMode(phone);

    await phone.getByRole('button', { name: 'Lock' }).click();
    await openUnlockScreen(phone);

    await expect(phone.getByRole('img', { name: '0 of 4 numbers entered' })).toBeVisible();
  });

  test('Back does not re-enter parent mode after Lock', async ({ household, openPhone }) => {
    const phone = await openPhone(household.child);
    await unlockParentMode(phone);
    await phone.getByRole('button', { name: 'Lock' }).click();
    await openUnlockScreen(phone);

    await phone.getByRole('button', { name: 'Back' }).click();
    await phone.getByRole('button', { name: 'Back' }).click();

    await expect(phone.getByRole('tab')).toHaveText(['Today', 'Feelings', 'Stars', 'Help']);
  });

  test('parent mode locks by itself after 5 idle minutes', async ({
    household,
    openPhone,
    clock,
  }) => {
    const phone = await openPhone(household.child);
    await unlockParentMode(phone);

    await clock.advanceBy(5 * MINUTE_MS);

    await expect(phone.getByRole('tab', { name: 'Today' })).toBeVisible();
  });
});

test('a parent switches child on their own phone', async ({
  household,
  createHousehold,
  openPhone,
}) => {
  await createHousehold({ name: "Zoe's household", childName: 'Zoe', parent: household.parent });
  const phone = await openPhone(household.parent);

  await phone.getByRole('button', { name: 'Switch child' }).click();
  await phone.getByRole('radio', { name: 'Zoe', checked: false }).click();

  await expect(phone.getByRole('heading', { name: 'Zoe' })).toBeVisible();
});
