import { randomUUID } from 'node:crypto';
import { defineFlow } from './support/define-flow';

defineFlow('rewards and history', async ({ startPhone, demo }) => {
  const key = { taskId: await demo.createTask({ stars: 10 }), date: demo.getToday() };
  await demo.parent.mutate('validateTask', { ...key, stars: 10 });
  const phone = await startPhone(demo.child);
  await phone.openTab('Stars');
  await phone.captureState('rewards', 'Train museum');
  await phone.pressButtons(/^Your goal/);
  await phone.captureState('choose-goal', 'Choose a goal');
  await phone.pressButtons('Close', 'Swap for Game time');
  await phone.captureState('confirm-swap', 'Swap your stars?');
  await phone.pressButtons('Swap 8 stars');
  await phone.captureState('swapped', 'You swapped');

  await phone.pressControl('radio', 'History');
  await phone.captureState('history', 'Yesterday');
});

defineFlow('first use, a decline and a rejected swap', async ({ startPhone, household }) => {
  const { child, parent } = household;
  const phone = await startPhone(child);
  await phone.openTab('Stars');
  await phone.captureState('first-use', 'No rewards yet');

  const [rewardId, redemptionId, date] = [randomUUID(), randomUUID(), household.getToday()];
  const title = 'A trip to the railway museum with Grandma, and hot chocolate';
  const taskId = await household.createTask({ stars: 10 });
  await parent.mutate('validateTask', { taskId, date, stars: 10 });
  await parent.mutate('createReward', { rewardId, fields: { title, icon: 'locomotive', cost: 8 } });
  await child.mutate('redeemReward', { redemptionId, rewardId, expectedCost: 8 });
  await parent.mutate('declineRedemption', { redemptionId, date, reason: 'It is closed today.' });
  await phone.captureState('declined', 'Your stars are back');

  await phone.device.setNetworkMode('offline');
  await phone.pressButtons(/^Swap for/, 'Swap 8 stars');
  await parent.mutate('deleteReward', { rewardId });
  await phone.device.setNetworkMode('online');
  await phone.captureState('rejected-change', /not save|not work/);
  await phone.pressButtons(/not save|not work/);
  await phone.captureState('rejected-change-reason', /^OK$/);
});
