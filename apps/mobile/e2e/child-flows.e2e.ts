import { DEMO_PIN, demoAccounts } from '@daily-routine/dev/seed/demo-accounts';
import { by, device, element, expect } from 'detox';
import {
  completeOnboarding,
  enterPin,
  openTab,
  signIn,
  tapText,
  waitForText,
} from './user-actions';

const TODAY_SUBTITLE_PATTERN = /.* · \d+ of \d+ done/;

beforeAll(async () => {
  // `permissions` applies to iOS. On Android, Detox grants every permission at installation.
  await device.launchApp({
    delete: true,
    permissions: { notifications: 'YES', location: 'always' },
  });
  await signIn(demoAccounts.child.email);
  await completeOnboarding();
});

beforeEach(() => device.launchApp({ newInstance: true }));

test('the session survives a restart', async () => {
  await waitForText(TODAY_SUBTITLE_PATTERN);

  await expect(element(by.id('email-input'))).not.toExist();
});

test('"I did it" and the PIN lead back to Today', async () => {
  await tapText('I did it');

  await enterPin(DEMO_PIN);

  await waitForText(TODAY_SUBTITLE_PATTERN);
});

test('a saved feeling is in the timeline', async () => {
  await openTab('Feelings');
  await tapText("I'm not sure");
  await tapText('Still not sure');

  await tapText('Save');

  await expect(element(by.label(/Change or delete Not sure at .*/)).atIndex(0)).toExist();
});

test('a help message reaches the server', async () => {
  await openTab('Help');
  await tapText('Send a message');

  await tapText('Please come and get me');

  await waitForText(/Sent to .*/);
});

test('"Get me home" reaches the server', async () => {
  await openTab('Help');

  await tapText('Get me home');

  await waitForText('Not seen yet');
});
