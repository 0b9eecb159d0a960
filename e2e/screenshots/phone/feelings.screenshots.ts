import { defineFlow } from './support/define-flow';

defineFlow('logging a feeling', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child);
  await phone.openTab('Feelings');
  await phone.captureState('nothing-chosen', 'Tap a face.');

  await phone.pressButtons("I'm not sure");
  await phone.captureState('unsure-energy', 'How much energy');
  await phone.pressButtons('A lot of energy', 'Not comfortable');
  await phone.captureState('unsure-suggestions', 'Is it one of these?');
  await phone.pressButtons(/^Worried/);
  await phone.pressControl('radio', /^4,/);
  await phone.pressButtons('More tags');
  await phone.pressControl('checkbox', 'Too loud');
  await phone.captureState('tags', 'Tap any that are true');
  await phone.pressButtons('Done', 'Add a note');
  await phone.fillField('Note', 'There is a fire alarm practice today.');
  await phone.captureState('filled-in', 'of 500 characters');

  await phone.pressButtons('Save');
  await phone.captureState('calm-plan-offer', 'That is a strong feeling.');
  await phone.pressButtons(/^Change or delete Worried/);
  await phone.captureState('entry-menu', /^Delete$/);
  await phone.pressButtons('Delete');
  await phone.captureState('confirm-deletion', 'Delete this feeling?');
  await phone.pressButtons('Keep it', /^Worried\./);
  await phone.captureState('edit', 'My feeling at');
});

defineFlow('calm plan', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.child);
  await phone.openTab('Help');
  await phone.pressButtons('My calm plan');
  await phone.captureState('calm-plan', 'Things that help me');
  await phone.pressButtons('Open breathing');
  await phone.captureState('breathing-start', 'slow breaths');
  await phone.pressButtons('Start');
  await phone.captureState('breathing', 'Breathe in');
});
