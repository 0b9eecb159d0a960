import { defineFlow } from './support/define-flow';

defineFlow('logs and insights', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.parent);
  await phone.openTab('More');
  await phone.pressButtons(/^Logs/);
  await phone.captureState('entries', /^Yesterday$/);
  await phone.pressButtons('Filter');
  await phone.captureState('filter', 'Filter entries');
  await phone.pressButtons('Close');
  await phone.fillField('Search notes', 'zzz');
  await phone.captureState('no-match', 'Clear filters');

  await phone.pressControl('radio', 'Insights');
  await phone.captureState('insights', 'Show table');
  await phone.pressControl('radio', 'Week');
  await phone.pressButtons('Previous week');
  await phone.captureState('week', /^Monday/);
  await phone.device.setNetworkMode('offline');
  await phone.pressButtons('Previous week', 'Previous week');
  await phone.captureState('week-failed', 'This did not load.');
});
