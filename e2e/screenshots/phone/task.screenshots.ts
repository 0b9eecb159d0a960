import { DEMO_PIN, demoTagIds } from '../../../dev/seed/demo-accounts';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { enterPin } from '../../support/phone';
import { defineFlow } from './support/define-flow';

defineFlow('steps and validation', async ({ startPhone, demo, clock }) => {
  const phone = await startPhone(demo.child);
  await phone.pressButtons(/^Get dressed/);
  await phone.captureState('overview', 'Put on socks');
  await phone.pressButtons('Show steps');
  await phone.captureState('first-step', 'Step 1 of 4');
  await phone.pressButtons('Next step');
  await phone.captureState('step-with-timer', 'Step 2 of 4');
  await clock.advanceBy(2 * MINUTE_MS);
  await phone.captureState('timer-finished', 'The timer has finished.');
  await phone.pressButtons('Next step', 'Next step');
  await phone.captureState('last-step', 'Step 4 of 4');

  await phone.pressButtons('I did it');
  await phone.captureState('validate', 'Parent taps card');
  await phone.pressButtons('Parent taps card');
  await phone.captureState('reading-card', 'seconds left');
  await phone.pressButtons('Cancel', 'Parent taps card');
  await phone.device.tapCard(demoTagIds.otherCard);
  await phone.captureState('card-not-recognised', 'Card not recognised');
  await phone.pressButtons('Cancel');
  await enterPin(phone, DEMO_PIN);
  await phone.captureState('stars-earned', 'You earned 3 stars');
});

defineFlow('PIN lockout and a render error', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child, { systemState: { nfc: { status: 'unsupported' } } });
  await phone.pressButtons('I did it');
  for (const expectedText of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(phone, '1111');
    await phone.waitForText(expectedText);
  }
  await phone.captureState('wrong-pin', 'Wrong PIN.');
  await enterPin(phone, '1111');
  await phone.captureState('pin-locked', 'Try again in');

  await phone.pressButtons('Back');
  const fakes = await phone.device.getFakes();
  await fakes.evaluate(({ nfcReader }) => {
    nfcReader.getStatus = () => {
      throw new Error('Injected failure in nfcReader.getStatus');
    };
  });
  await phone.pressButtons(/^Brush teeth/);
  await phone.captureState('render-error', 'This screen did not open.');
});

defineFlow('no PIN, a deleted task and a missed task', async ({ startPhone, household, clock }) => {
  const taskId = await household.createTask();
  await household.createTask({ title: 'Feed the dog', icon: 'dog-face', dueTime: '16:00' });
  const phone = await startPhone(household.child);
  await phone.pressButtons('I did it');
  await phone.captureState('no-pin', 'There is no PIN yet.');

  await phone.pressButtons('Not finished', /^Brush teeth/);
  await phone.waitForText('Remind me');
  await household.parent.mutate('deleteTask', { taskId });
  await phone.captureState('deleted', 'This task is not planned any more.');

  await phone.pressButtons('Go to Today', /^Feed the dog/);
  await clock.setNow('2027-01-13T00:01:00.000Z');
  await phone.captureState('missed', 'That day has ended.');
});
