import { landmarks } from '../../../dev/fakes/services/tomtom/landmarks';
import { sendHelpRequestEndpoint } from '@daily-routine/domain/alerts/endpoints';
import { buildLostRequest } from '@daily-routine/domain/alerts/testing/builders';
import { defineFlow } from './support/define-flow';

defineFlow('an urgent alert', async ({ startPhone, demo, clock }) => {
  const createdAt = clock.getNow();
  const position = { ...landmarks.millLane.coordinates, accuracyM: 15, recordedAt: createdAt };
  await demo.child.call(sendHelpRequestEndpoint, {
    params: { householdId: demo.id },
    body: buildLostRequest({ createdAt, position }),
  });
  const phone = await startPhone(demo.parent);
  await phone.captureState('urgent-banner', 'Sam needs help');
  await phone.openTab('Alerts');
  await phone.captureState('inbox', /^Yesterday$/);

  await phone.openTab('Dashboard');
  await phone.pressButtons(/^Sam needs help/);
  await phone.captureState('alert', 'Mill Lane');
  await phone.pressButtons('Go to another place');
  await phone.captureState('meeting-place', 'Where will you meet Sam?');
  await phone.pressButtons('Close', 'Write your own reply');
  await phone.fillField('Your reply', 'Wait in the library.');
  await phone.device.setNetworkMode('offline');
  await phone.pressButtons('Send reply');
  await phone.captureState('reply-failed', 'Your reply was not sent');
});

defineFlow('places and contacts', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.parent, { systemState: { location: { status: 'denied' } } });
  await phone.openTab('More');
  await phone.pressButtons(/^Contacts/);
  await phone.captureState('contacts', 'Grandma');
  await phone.pressButtons('New contact');
  await phone.fillField('Phone number', '0770');
  await phone.pressButtons('Save contact');
  await phone.captureState('invalid-contact', /^Enter a/);

  await phone.pressButtons('Back', 'Discard changes', 'Back', /^Places/);
  await phone.captureState('places', 'Swimming pool');
  await phone.pressButtons(/^School/);
  await phone.captureState('place-editor', 'Save place');
  await phone.pressButtons('Use where I am');
  await phone.captureState('place-location-denied', 'Location is off');
  await phone.fillField('Address or landmark', 'Mill');
  await phone.captureState('address-search', 'Mill Lane');
  await phone.pressButtons('Delete School');
  await phone.captureState('confirm-place-deletion', 'Cancel');
});

defineFlow('support plan', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.parent);
  await phone.openTab('More');
  await phone.pressButtons(/^Support plan/);
  await phone.captureState('support-plan', 'Words to show a stranger');
  await phone.pressButtons(/^Help card/);
  await phone.captureState('help-card-editor', 'Save card');
  await phone.pressButtons('Suggestions');
  await phone.captureState('help-card-suggestions', 'Suggest');

  await phone.pressButtons('Close', 'Back', /^Calm plan/);
  await phone.captureState('calm-plan-editor', 'Stroke the dog');
  await phone.pressButtons('Write your own');
  await phone.captureState('new-calm-idea', 'Save idea');
  await phone.pressButtons('Back', 'Back', /^Your own tags/);
  await phone.captureState('tags', 'Lining things up');
  await phone.pressButtons('New tag');
  await phone.captureState('new-tag', 'Add tag');
});
