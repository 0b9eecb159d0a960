import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

test('a double tap on Next step advances one step', async ({ household, openPhone }) => {
  const steps = ['Paste', 'Brush', 'Rinse'].map((title) => ({
    id: randomUUID(),
    title,
    icon: 'toothbrush',
    timerSeconds: null,
  }));
  await household.createTask({ steps });
  const phone = await openPhone(household.child);
  await phone.getByRole('button', { name: 'Show steps' }).click();
  const nextButton = phone.getByRole('button', { name: 'Next step' });
  await nextButton.waitFor();
  // With the clock paused, a slow machine cannot turn the double tap into two taps.
  await phone.clock.pauseAt('2027-01-11T07:05:00.000Z');

  await nextButton.dblclick();

  await expect(phone.getByText('Step 2 of 3')).toBeVisible();
});
