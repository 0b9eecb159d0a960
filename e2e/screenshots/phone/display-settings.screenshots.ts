import { defineFlow } from './support/define-flow';

defineFlow("the child's settings", async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child);
  await phone.openTab('Help');
  await phone.pressButtons('Settings');
  await phone.captureState('settings', 'For parents');
  await phone.pressButtons(/^What parents can see/);
  await phone.captureState('what-parents-see', 'Your other apps');
  await phone.pressButtons('Back', /^How the app looks/);
  await phone.captureState('display-settings', 'Soft colours');

  await phone.pressControl('switch', /^Soft colours/);
  await phone.pressControl('switch', /^Hide stars/);
  await phone.reload();
  await phone.captureState('muted-hidden-stars', 'Get dressed');
  await phone.openTab('Feelings');
  await phone.captureState('muted-feelings', 'Tap a face.');
});

defineFlow('one task at a time', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child, { displaySettings: { showsOneTask: true } });
  await phone.captureState('one-task', 'Show the whole day');
});
