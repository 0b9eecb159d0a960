import { DEMO_PIN } from '../../../dev/seed/demo-accounts';
import { enterPin } from '../../support/phone';
import { defineFlow } from './support/define-flow';

const RANDOM_TAG_ID = '08A1B2C3';

defineFlow("on the child's phone", async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child);
  await phone.openTab('Help');
  await phone.pressButtons('Settings', /^Parent mode/);
  await phone.captureState('unlock', 'Parent enters PIN');
  await enterPin(phone, DEMO_PIN);
  await phone.captureState('dashboard', 'Waiting for you');
  await phone.pressButtons('Not yet: Brush teeth');
  await phone.captureState('not-yet', 'Not finished yet?');
  await phone.pressButtons('Close', 'Mark done: Get dressed');
  await phone.captureState('confirm-approval', 'Approve “Get dressed”?');

  await phone.pressButtons('Close');
  await phone.openTab('Alerts');
  await phone.pressButtons(/^Get me home.*Safe now/);
  await phone.captureState('closed-alert', 'What has happened');

  await phone.pressButtons('Back');
  await phone.openTab('More');
  await phone.captureState('more', 'Support plan');
  await phone.pressButtons('Sign Sam out');
  await phone.captureState('confirm-sign-out', 'Stay signed in');
  await phone.pressButtons('Close', 'Settings');
  await phone.captureState('settings', 'Not available with the PIN');

  await phone.pressButtons('Back', 'PIN and card', 'Change PIN');
  await phone.captureState('change-pin', 'New PIN');
  await phone.pressButtons('Back', 'Replace card');
  await phone.captureState('register-card', 'Scan your card twice');
  await phone.pressButtons('Scan card');
  await phone.device.tapCard(RANDOM_TAG_ID);
  await phone.captureState('unusable-card', 'This card cannot be used');
  await phone.pressButtons('Back');
  await phone.captureState('pin-and-card', 'A card is registered');
  await phone.device.setNetworkMode('offline');
  await phone.captureState('pin-and-card-offline', 'Connect to the internet');
});
