import { defineFlow } from './support/define-flow';

defineFlow('a parent of two', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.parent);
  await phone.captureState('dashboard', 'Waiting for you');
  await phone.pressButtons('Sam, switch child');
  await phone.captureState('switch-child', 'Taylor family (Ella)');

  await phone.pressButtons('Close');
  await phone.openTab('More');
  await phone.pressButtons('Settings');
  await phone.captureState('settings', 'Pixel 8a');
  await phone.pressButtons(/^Sign out.*Pixel 8a/);
  await phone.captureState('confirm-device-sign-out', 'Sign it out');
  await phone.pressButtons('Close', /^Sam/);
  await phone.captureState('name', 'Save name');
  await phone.pressButtons('Back', /^Phone number/);
  await phone.captureState('phone-number', 'Save number');
  await phone.pressButtons('Back', /^Sign-in code/);
  await phone.captureState('sign-in-code', /^\d{3}\s\d{3}$/);
  await phone.pressButtons('Back', /^Country/);
  await phone.captureState('region', /^Save$/);
  await phone.pressButtons(/^Time zone/);
  await phone.captureState('time-zones', 'Abidjan');
});

defineFlow('first use', async ({ startPhone, household }) => {
  const phone = await startPhone(household.parent, {
    systemState: { notifications: { permission: 'denied' } },
  });
  await phone.captureState('first-use-dashboard', "This phone can't get alerts");
  await phone.pressButtons(/^Try a practice alert/);
  await phone.captureState('practice-instructions', /^OK$/);
  await phone.pressButtons('OK');
  await phone.openTab('Tasks');
  await phone.captureState('no-tasks', 'No tasks yet');
  await phone.openTab('Alerts');
  await phone.captureState('no-alerts', 'No alerts yet');

  await phone.openTab('More');
  await phone.pressButtons(/^Rewards/);
  await phone.captureState('no-rewards', 'New reward');
  await phone.pressButtons('Back', /^Logs/);
  await phone.captureState('no-logs', /^No (entries|feelings)/);
  await phone.pressButtons('Back', /^Places/);
  await phone.captureState('no-places', 'Set home');
  await phone.pressButtons('Back', /^Contacts/);
  await phone.captureState('no-contacts', 'New contact');
});
