import { randomUUID } from 'node:crypto';
import { defineFlow, tabletDisplay } from './support/define-flow';

const LONG_TITLE = 'Put your swimming things and your headphones in the blue bag';

defineFlow('a school morning', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child);
  await phone.captureState('morning', 'Get dressed');

  const startDate = '2027-01-13';
  await demo.createTask({ title: 'Go to the dentist', icon: 'tooth', repeat: 'none', startDate });
  await phone.pressButtons(/^Tomorrow/);
  await phone.captureState('tomorrow', 'Go to the dentist');

  await phone.pressButtons('Back');
  await phone.device.setNetworkMode('offline');
  await phone.reload();
  await phone.captureState('offline', 'No internet');
});

defineFlow('from first use to a day off', async ({ startPhone, household, clock }) => {
  const { child, parent } = household;
  const phone = await startPhone(child, {
    systemState: { notifications: { permission: 'denied' } },
  });
  await phone.captureState('first-use-reminders-off', 'Nothing planned today.');

  const key = { taskId: await household.createTask(), date: household.getToday() };
  await child.mutate('completeTask', key);
  await parent.mutate('returnTask', { ...key, reason: 'Please brush the back teeth too.' });
  await phone.captureState('not-yet', 'Mum says: not yet');
  await child.mutate('completeTask', key);
  await phone.captureState('all-finished', 'No more tasks today.');

  const dates = { startDate: '2027-01-13', endDate: '2027-01-15' };
  await parent.mutate('saveDayOff', {
    dayOffId: randomUUID(),
    fields: { label: 'School holiday', taskIds: null, ...dates },
  });
  await clock.setNow('2027-01-13T08:00:00.000Z');
  await phone.captureState('day-off', 'School holiday');
});

defineFlow('30 tasks and a 60-character title', async ({ startPhone, household }) => {
  await household.createTask({ title: LONG_TITLE, icon: 'backpack', dueTime: '07:45', stars: 10 });
  for (let index = 0; index < 29; index += 1) {
    const hour = String(9 + Math.floor(index / 2)).padStart(2, '0');
    const dueTime = `${hour}:${index % 2 === 0 ? '00' : '30'}`;
    await household.createTask({ title: 'Drink some water', icon: 'droplet', dueTime });
  }
  const phone = await startPhone(household.child, {
    systemState: { 'device-info': { uses24HourClock: false } },
  });
  await phone.captureState('30-tasks-12-hour-clock', '0 of 30 done');
  await phone.pressButtons(/^Put your swimming/);
  await phone.captureState('long-title', 'Remind me');
});

defineFlow(
  'tablet',
  async ({ startPhone, demo }) => {
    const phone = await startPhone(demo.child);
    await phone.captureState('tablet', 'Get dressed');
  },
  [tabletDisplay],
);
