import { revokeSessionsEndpoint } from '@daily-routine/domain/admin/endpoints';
import { submitEmail } from '../../support/sign-in';
import { defineFlow } from './support/define-flow';

defineFlow('signing in', async ({ startPhone }) => {
  const phone = await startPhone(null);
  await phone.captureState('email', 'Daily Routine');
  await phone.device.setNetworkMode('offline');
  await submitEmail(phone, 'alex@example.org');
  await phone.captureState('offline', "Can't sign in right now.");

  await phone.device.setNetworkMode('online');
  await phone.pressButtons('Send me a code');
  await phone.captureState('code', 'Check your email');
  await phone.fillField('Code', '000000');
  await phone.captureState('wrong-code', 'That code is wrong');

  await phone.pressButtons('Back', 'I have a code from my parent');
  await phone.captureState('parent-email', 'Who gave you the code?');
  await phone.fillField("Your parent's email", 'mum@example.org');
  await phone.pressButtons('Next');
  await phone.route('**/api/**', () => undefined);
  await phone.fillField('Code', '481516');
  await phone.captureState('checking-parent-code', 'Type the code');
});

defineFlow('no household', async ({ startPhone, createUser }) => {
  const phone = await startPhone(await createUser('child', 'Alex'));
  await phone.captureState('no-household', 'Hello, Alex.');
});

defineFlow('first sync and first run', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child, {
    isFirstRun: true,
    systemState: {
      network: { mode: 'offline' },
      notifications: { permission: 'not_asked' },
      location: { status: 'not_asked' },
    },
  });
  await phone.captureState('first-sync-offline', 'The app is not ready yet.');
  await phone.route('**/sync', () => undefined);
  await phone.device.setNetworkMode('online');
  await phone.reload();
  await phone.captureState('first-sync', 'Getting the app ready');

  await phone.unrouteAll();
  await phone.reload();
  await phone.captureState('welcome', 'Hello, Sam');
  await phone.pressButtons('Next');
  await phone.captureState('parents-can-see', 'Your tasks and stars');
  await phone.pressButtons('Next');
  await phone.captureState('parents-cannot-see', 'Your other apps');
  await phone.pressButtons('Next');
  await phone.captureState('notification-permission', 'The app can remind you');
  await phone.pressButtons('Not now');
  await phone.captureState('location-permission', 'Your location');
});

defineFlow('session ended', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child);
  await phone.waitForText('Tuesday');
  await demo.admin.call(revokeSessionsEndpoint, { params: { userId: demo.child.id } });
  await phone.reload();
  await phone.captureState('session-ended', 'Open Help');
  await phone.pressButtons('Open Help');
  await phone.captureState('signed-out-help', 'You are signed out');
});
