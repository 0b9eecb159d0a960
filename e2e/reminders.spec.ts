import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function waitForNextReminder(phone: Phone, expectedAt: string): Promise<void> {
  // The phone corrects its schedule by the small difference between its clock and the server's.
  const getErrorMs = async (): Promise<number> => {
    const [reminder] = await phone.device.listNotifications('scheduled');
    return Math.abs(Date.parse(reminder?.triggerAt ?? '') - Date.parse(expectedAt));
  };
  await expect.poll(getErrorMs).toBeLessThan(MINUTE_MS / 2);
}

async function listPresentedTitles(phone: Phone): Promise<string[]> {
  const notifications = await phone.device.listNotifications('presented');
  return notifications.map(({ title }) => title);
}

test('acceptance 3: a task due at 08:00 with a 10-minute reminder notifies at 07:50', async ({
  household,
  openPhone,
  clock,
}) => {
  await household.createTask({ title: 'Brush teeth', dueTime: '08:00', reminderMinutes: 10 });
  const phone = await openPhone(household.child);
  await waitForNextReminder(phone, '2027-01-11T07:50:00.000Z');
  await phone.device.setAppStatus('background');

  await clock.setNow('2027-01-11T07:50:30.000Z');

  await expect.poll(() => listPresentedTitles(phone)).toEqual(['Brush teeth']);
});

test("a parent's edit moves the reminder on a phone whose app is closed", async ({
  household,
  openPhone,
  clock,
}) => {
  const taskId = await household.createTask({ reminderMinutes: 10 });
  const phone = await openPhone(household.child);
  await waitForNextReminder(phone, '2027-01-11T07:50:00.000Z');
  await phone.device.setAppStatus('background');

  await household.parent.mutate('updateTask', { taskId, fields: { dueTime: '09:00' } });
  await clock.advanceBy(MINUTE_MS);

  await waitForNextReminder(phone, '2027-01-11T08:50:00.000Z');
});

test('a reminder opens its task, where the child can ask to be reminded again', async ({
  household,
  openPhone,
  clock,
}) => {
  await household.createTask({ title: 'Get dressed', dueTime: '07:30' });
  await household.createTask({ title: 'Brush teeth', reminderMinutes: 10 });
  const phone = await openPhone(household.child);
  await waitForNextReminder(phone, '2027-01-11T07:50:00.000Z');
  await clock.setNow('2027-01-11T07:51:00.000Z');

  await phone.device.tapNotification('Brush teeth');
  await phone.getByRole('button', { name: 'Remind me in 10 minutes' }).click();
  await clock.advanceBy(11 * MINUTE_MS);

  await expect.poll(() => listPresentedTitles(phone)).toEqual(['Brush teeth']);
});

test("the dashboard's warning goes when the child turns reminders on", async ({
  household,
  openPhone,
  openPortal,
}) => {
  const phone = await openPhone(household.child, {
    systemState: { notifications: { permission: 'not_asked' } },
  });
  const portal = await openPortal(household.parent);
  await portal.getByText('Reminders are off').waitFor();

  await phone.getByRole('button', { name: 'Turn on' }).click();

  await expect(portal.getByText('Reminders are off')).toBeHidden();
});
