import { DAY_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import type { Locator } from '@playwright/test';
import { demoTagIds } from '../dev/seed/demo-accounts';
import { expect, test } from './support/fixtures';
import { enterPin, type Phone } from './support/phone';

const PIN = '0042';

function getTaskRows(phone: Phone, statusLabel = ''): Locator {
  return phone.getByRole('button', { name: `Brush teeth, 8:00, ${statusLabel}` });
}

function getBalance(phone: Phone, starCount: number): Locator {
  return phone.getByRole('img', { name: `You have ${starCount} stars` });
}

async function completeCurrentTask(phone: Phone): Promise<void> {
  await phone.getByRole('button', { name: 'I did it' }).click();
}

async function exhaustPinAttempts(phone: Phone): Promise<void> {
  for (const expectedText of ['4 tries', '3 tries', '2 tries', '1 try', 'The PIN is locked.']) {
    await enterPin(phone, '9999');
    await phone.getByText(expectedText).waitFor();
  }
}

test('acceptance 1: a new household has nothing planned and no stars', async ({
  openPhone,
  household,
}) => {
  const phone = await openPhone(household.child);

  await expect(phone.getByText('Nothing planned today.')).toBeVisible();
  await phone.getByRole('tab', { name: 'Stars' }).click();
  await phone.getByRole('heading', { name: 'Your stars' }).waitFor();
  await expect(getBalance(phone, 0)).toBeVisible();
});

test('acceptance 2: a daily task appears once on each day', async ({
  openPhone,
  openPortal,
  household,
  clock,
}) => {
  const phone = await openPhone(household.child);
  const portal = await openPortal(household.parent, { path: '/tasks' });

  await portal.getByRole('button', { name: 'New task' }).first().click();
  const dialog = portal.getByRole('dialog');
  await dialog.getByLabel('Title').fill('Brush teeth');
  await dialog.getByLabel('Time', { exact: true }).fill('08:00');
  await dialog.getByText('Daily', { exact: true }).click();
  await dialog.getByRole('button', { name: 'More stars' }).click();
  await dialog.getByRole('button', { name: 'Save task' }).click();

  await expect(getTaskRows(phone)).toHaveAccessibleName(/Earns 3 stars/);
  await clock.advanceBy(DAY_MS);
  await expect(phone.getByRole('heading', { name: 'Tuesday' })).toBeVisible();
  await expect(getTaskRows(phone)).toHaveCount(1);
});

test('acceptance 4: the correct PIN completes the task and adds its stars', async ({
  openPhone,
  openPortal,
  household,
}) => {
  await household.createTask();
  const portal = await openPortal(household.parent, { path: '/pin-and-card' });
  await portal.getByRole('button', { name: 'Set PIN' }).click();
  await portal.getByLabel('New PIN').fill(PIN);
  await portal.getByLabel('Type it again').fill(PIN);
  await portal.getByRole('button', { name: 'Save PIN' }).click();
  await portal.getByRole('link', { name: 'Dashboard' }).click();
  const phone = await openPhone(household.child);

  await completeCurrentTask(phone);
  await enterPin(phone, PIN);

  await expect(getTaskRows(phone, 'Done')).toBeVisible();
  await expect(getBalance(phone, 3)).toBeVisible();
  await expect(portal.getByText('1 of 1', { exact: true })).toBeVisible();
});

test.describe('with a task, a PIN and a card', () => {
  test.beforeEach(async ({ household }) => {
    await household.createTask();
    await household.setPin(PIN);
    await household.registerCard(demoTagIds.parentCard);
  });

  test('acceptance 5: five wrong PINs lock entry for 5 minutes', async ({
    openPhone,
    openPortal,
    household,
    clock,
  }) => {
    const portal = await openPortal(household.parent);
    const phone = await openPhone(household.child);
    const digitKey = phone.getByRole('button', { name: '1', exact: true });
    await completeCurrentTask(phone);

    await exhaustPinAttempts(phone);

    await clock.advanceBy(4 * MINUTE_MS);
    await expect(phone.getByText(/Try again in 0:\d\d/)).toBeVisible();
    await expect(digitKey).toBeDisabled();
    await clock.advanceBy(MINUTE_MS);
    await expect(digitKey).toBeEnabled();
    await expect(portal.getByRole('button', { name: 'Not yet: Brush teeth' })).toBeVisible();
  });

  test('acceptance 6: the registered card completes the task', async ({
    openPhone,
    openPortal,
    household,
  }) => {
    const portal = await openPortal(household.parent);
    const phone = await openPhone(household.child);
    await completeCurrentTask(phone);

    await phone.getByRole('button', { name: 'Parent taps card' }).click();
    await phone.device.tapCard(demoTagIds.parentCard);

    await expect(getTaskRows(phone, 'Done')).toBeVisible();
    await expect(portal.getByText('1 of 1', { exact: true })).toBeVisible();
  });

  test('acceptance 6: an unregistered tag is not recognised', async ({ openPhone, household }) => {
    const phone = await openPhone(household.child);
    await completeCurrentTask(phone);

    await phone.getByRole('button', { name: 'Parent taps card' }).click();
    await phone.device.tapCard(demoTagIds.otherCard);

    await expect(phone.getByText('Card not recognised')).toBeVisible();
  });

  test('a validation in flight mode survives a restart and is paid once', async ({
    openPhone,
    household,
  }) => {
    const phone = await openPhone(household.child);
    await getTaskRows(phone).waitFor();
    await phone.device.setNetworkMode('offline');
    await completeCurrentTask(phone);
    await enterPin(phone, PIN);
    await getTaskRows(phone, 'Done').waitFor();

    await phone.reload();
    await expect(getBalance(phone, 3)).toBeVisible();
    await expect(phone.getByText('No internet. Saved on this phone.')).toBeVisible();

    // The server applies the first sync but its response is lost, so the phone sends it again.
    await phone.route(
      '**/sync',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    const syncResponse = phone.waitForResponse('**/sync');
    await phone.device.setNetworkMode('online');
    await syncResponse;
    await expect(phone.getByText('No internet')).toBeHidden();

    expect((await household.getState()).ledgerEntries).toMatchObject([{ delta: 3 }]);
    await expect(getBalance(phone, 3)).toBeVisible();
  });

  test('the child sees the reason for "Not yet" from the portal', async ({
    openPhone,
    openPortal,
    household,
  }) => {
    const portal = await openPortal(household.parent);
    const phone = await openPhone(household.child);
    await completeCurrentTask(phone);

    await portal.getByRole('button', { name: 'Not yet: Brush teeth' }).click();
    await portal.getByRole('dialog').getByRole('textbox').fill('Use toothpaste');
    await portal.getByRole('button', { name: 'Send back' }).click();

    await expect(phone.getByText('Use toothpaste')).toBeVisible();
  });
});
