import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { LogEntryFields } from '@daily-routine/domain/feelings/schemas';
import { buildLogEntryFields } from '@daily-routine/domain/feelings/testing/log-entries';
import type { Locator, Page } from '@playwright/test';
import type { SeedHousehold } from '../dev/seed/households';
import { expect, test } from './support/fixtures';

async function saveWorriedAtIntensity4(phone: Page): Promise<void> {
  await phone.getByRole('tab', { name: 'Feelings' }).click();
  await phone.getByRole('radio', { name: 'Worried' }).click();
  await phone.getByRole('radio', { name: '4, Strong' }).click();
  await phone.getByRole('button', { name: 'Save' }).click();
}

function createEntry(household: SeedHousehold, fields: Partial<LogEntryFields>): Promise<void> {
  const input = { entryId: randomUUID(), fields: buildLogEntryFields(fields) };
  return household.child.mutate('createLogEntry', input);
}

function getLogRows(portal: Page, day: string): Locator {
  return portal.getByRole('region', { name: day }).getByRole('listitem');
}

test("acceptance 8: a saved feeling appears in the child's timeline and the parent's Logs", async ({
  household,
  openPhone,
  openPortal,
}) => {
  const portal = await openPortal(household.parent, { path: '/logs' });
  const phone = await openPhone(household.child);

  await saveWorriedAtIntensity4(phone);

  await expect(phone.getByLabel('Worried. Strength 4 of 5')).toBeVisible();
  await expect(getLogRows(portal, 'Today')).toHaveText([/Worried.*Strength 4 of 5/]);
});

test('a feeling saved offline reaches the portal after reconnecting', async ({
  household,
  openPhone,
  openPortal,
}) => {
  const phone = await openPhone(household.child);
  await phone.getByText('Nothing planned today').waitFor();
  await phone.device.setNetworkMode('offline');
  await saveWorriedAtIntensity4(phone);

  await phone.device.setNetworkMode('online');

  const portal = await openPortal(household.parent);
  await expect(getLogRows(portal, 'Feelings today')).toHaveText([/Worried/]);
});

test('dragging the slider selects the stop under the finger', async ({ household, openPhone }) => {
  const phone = await openPhone(household.child);
  await phone.getByRole('tab', { name: 'Feelings' }).click();
  const lastStop = phone.getByRole('radio', { name: '5, Huge' });

  await phone.getByRole('radio', { name: '3, Medium' }).dragTo(lastStop, { steps: 5 });

  await expect(lastStop).toBeChecked();
});

test.describe('a feeling saved in New York on 11 January at 21:30', () => {
  test.use({ startTime: '2027-01-12T02:30:00.000Z' });

  test('is under that date and time in a browser in London', async ({
    createHousehold,
    openPortal,
    clock,
  }) => {
    const household = await createHousehold({ timeZone: 'America/New_York' });
    await createEntry(household, {});
    await clock.setNow('2027-01-14T12:00:00.000Z');

    const portal = await openPortal(household.parent, {
      path: '/logs',
      timezoneId: 'Europe/London',
    });

    await expect(getLogRows(portal, 'Monday 11 January')).toHaveText([/Worried.*21:30/]);
  });

  test("stays in the child's timeline until local midnight", async ({
    createHousehold,
    openPhone,
    clock,
  }) => {
    const household = await createHousehold({ timeZone: 'America/New_York' });
    await createEntry(household, {});
    await clock.setNow('2027-01-12T04:55:00.000Z');
    const phone = await openPhone(household.child, { timezoneId: 'America/New_York' });
    await phone.getByRole('tab', { name: 'Feelings' }).click();
    const editButton = phone.getByRole('button', { name: 'Change or delete Worried at 21:30' });
    await expect(editButton).toBeVisible();

    await clock.setNow('2027-01-12T05:00:00.000Z');

    await expect(editButton).toBeHidden();
  });
});

test('the filters of Logs survive a reload', async ({ household, openPortal }) => {
  await createEntry(household, { emotion: 'sad', note: 'Missed the bus' });
  await createEntry(household, { emotion: 'sad', note: 'Rain' });
  await createEntry(household, { emotion: 'happy', note: 'Front seat on the bus' });
  const portal = await openPortal(household.parent, { path: '/logs' });
  await portal.getByRole('button', { name: 'Sad' }).click();
  await portal.getByLabel('Search the notes').fill('BUS');
  await portal.waitForURL('/logs?emotions=sad&search=BUS');

  await portal.reload();

  await expect(getLogRows(portal, 'Today')).toHaveText([/Missed the bus/]);
});

test('the report has notes only once the parent includes them', async ({
  household,
  openPortal,
}) => {
  await createEntry(household, { note: 'Missed the bus' });
  const portal = await openPortal(household.parent, { path: '/report' });
  await expect(portal.getByRole('article')).toContainText('1 entry');
  await expect(portal.getByRole('article')).not.toContainText('Missed the bus');

  await portal.getByRole('switch', { name: /Include Sam.s notes/ }).check();

  await expect(portal.getByRole('article')).toContainText('Missed the bus');
});

test('the downloaded CSV keeps its byte order mark and its text', async ({
  household,
  openPortal,
}) => {
  await createEntry(household, { note: '=café 🙂' });
  const portal = await openPortal(household.parent, { path: '/logs' });
  const downloadEvent = portal.waitForEvent('download');

  await portal.getByRole('button', { name: 'Export' }).click();
  await portal.getByRole('menuitem', { name: 'All feelings' }).click();

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF"Date".*"'=café 🙂"/su);
});

test("a strategy added in the portal is in the child's calm plan", async ({
  household,
  openPhone,
  openPortal,
}) => {
  const portal = await openPortal(household.parent, { path: '/support-plan' });
  await portal.getByRole('button', { name: 'Add Listen to music' }).click();
  const phone = await openPhone(household.child);

  await saveWorriedAtIntensity4(phone);
  await phone.getByRole('button', { name: 'Open my calm plan' }).click();

  await expect(phone.getByText('Listen to music')).toBeVisible();
});
