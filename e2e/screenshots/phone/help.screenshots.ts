import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { landmarks } from '../../../dev/fakes/services/tomtom/landmarks';
import { defineFlow } from './support/define-flow';

defineFlow('calls, card and messages', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child);
  await phone.openTab('Help');
  await phone.captureState('help', 'Location alerts are on');
  await phone.pressButtons('Emergency: call 999');
  await phone.captureState('confirm-emergency-call', 'Call 999?');
  await phone.pressButtons('Do not call', 'Show my help card');
  await phone.captureState('help-card', 'My name is');
  const fakes = await phone.device.getFakes();
  await fakes.evaluate(({ linking }) => {
    linking.openDialler = () => Promise.resolve(false);
  });
  await phone.pressButtons('Call Mum');
  await phone.captureState('call-failed', 'The call did not start');
  await phone.pressButtons('Close', 'Back', 'Practise asking for help');
  await phone.captureState('practice', 'Start the practice');

  await phone.pressButtons('Back', 'Send a message');
  await phone.captureState('messages', 'Tap a message');
  await phone.pressButtons('It is too much here');
  await phone.captureState('message-sent', 'Not seen yet');
  await phone.reload();
  await phone.captureState('open-message-on-today', 'You said');
});

defineFlow('Get me home', async ({ startPhone, demo, clock }) => {
  const phone = await startPhone(demo.child);
  await phone.openTab('Help');
  await phone.waitForText('Location alerts are on');
  await phone.device.setNetworkMode('offline');
  await phone.device.moveTo(landmarks.millLane.coordinates);
  await phone.pressButtons('Get me home');
  await phone.captureState('get-me-home-offline', 'straight line');
  await phone.device.setNetworkMode('online');
  await clock.advanceBy(MINUTE_MS);
  await phone.captureState('get-me-home', 'minute walk');
  await phone.pressButtons(/minute walk/);
  await phone.captureState('route-steps', 'Steps to Home');

  const parentPhone = await startPhone(demo.parent);
  await parentPhone.pressButtons(/^Sam needs help/, 'Walk home. I will meet you.');
  await phone.captureState('reply-walk-home', 'Mum says:');
  await parentPhone.pressButtons('Stay there. I am coming.');
  await phone.captureState('reply-stay', 'Stay where you are');
  await phone.pressButtons('Show 2 replies');
  await phone.captureState('all-replies', 'Newest');

  await phone.pressButtons('Close', "I'm safe now");
  await phone.captureState('confirm-safe', 'Are you safe now?');
  await phone.pressButtons('Yes, I am safe');
  await phone.captureState('safe', 'The app told');
});

defineFlow('no contacts, home or location', async ({ startPhone, household }) => {
  const phone = await startPhone(household.child, {
    systemState: { location: { status: 'denied' } },
  });
  await phone.openTab('Help');
  await phone.captureState('first-use-location-off', 'Location alerts are off');
  await phone.pressButtons('Turn on');
  await phone.captureState('location-denied', 'This app cannot use your location');
  await phone.pressButtons('Back', 'My calm plan');
  await phone.captureState('empty-calm-plan', 'There is nothing here yet.');
  await phone.pressButtons('Back', 'Get me home');
  await phone.captureState('get-me-home-without-home', 'Stop somewhere safe.');
});
