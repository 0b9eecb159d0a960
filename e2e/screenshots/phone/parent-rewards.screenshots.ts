import { defineFlow } from './support/define-flow';

defineFlow('rewards', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.parent);
  await phone.openTab('More');
  await phone.pressButtons(/^Rewards/);
  await phone.captureState('list', 'Train museum');
  await phone.pressButtons(/^Decline/);
  await phone.captureState('decline', 'Reason (optional)');
  await phone.pressButtons('Close', /^Train museum/);
  await phone.captureState('editor', 'Save reward');
  await phone.pressButtons('Delete');
  await phone.captureState('confirm-deletion', 'Cancel');
  await phone.pressButtons('Close', 'Back', /^Sam has/);
  await phone.captureState('star-history', /^Yesterday$/);
});
