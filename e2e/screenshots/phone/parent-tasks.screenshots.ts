import { defineFlow } from './support/define-flow';

defineFlow('editing a task', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.parent);
  await phone.openTab('Tasks');
  await phone.captureState('list', 'Tidy bedroom');
  await phone.pressButtons('Options for Get dressed');
  await phone.captureState('menu', 'Duplicate');
  await phone.pressButtons('Delete');
  await phone.captureState('confirm-deletion', 'Delete task');

  await phone.pressButtons('Close', /^Get dressed/);
  await phone.pressControl('radio', 'Weekly');
  await phone.captureState('editor', 'Save task');
  await phone.pressButtons(/^Reminder/);
  await phone.captureState('reminder', '10 min before');
  await phone.pressButtons('Close', /^Put on trousers/);
  await phone.captureState('step', 'What to do');
  await phone.pressButtons('Done', 'Choose a picture');
  await phone.captureState('pictures', 'Take photo');
  await phone.fillField('Search pictures', 'xylophone');
  await phone.captureState('no-pictures-match', 'No pictures match');
  await phone.pressButtons('Close', 'Back');
  await phone.captureState('confirm-discard', 'Leave without saving?');

  await phone.pressButtons('Discard changes', 'New task', 'Save task');
  await phone.captureState('missing-title', /^Enter a/);
});

defineFlow('templates, week and days off', async ({ startPhone, demo, display }) => {
  const phone = await startPhone(demo.parent);

  async function selectView(name: string): Promise<void> {
    if (display.textSize === 'largest') {
      await phone.pressButtons(/^View/);
    }
    await phone.pressControl('radio', name);
  }

  await phone.openTab('Tasks');
  await phone.pressButtons('Templates');
  await phone.pressControl('checkbox', /^Get dressed/);
  await phone.captureState('templates', 'Feed the pet');

  await phone.pressButtons('Back');
  await selectView('Week');
  await phone.captureState('week', 'Add a task on this day');
  await selectView('Days off');
  await phone.captureState('no-days-off', 'Add days off');
  await phone.pressButtons('Add days off', 'School holiday');
  await phone.captureState('days-off-editor', 'First day');
  await phone.pressButtons('Save days off');
  await phone.captureState('days-off', /^Now$/);
});
