import { expect, test } from 'vitest';
import { buildContacts } from '../contacts/testing/build-contacts';
import { buildState, createHouseholdFixture } from '../testing/household-fixture';
import { getDisplayedHelpCard } from './displayed-card';
import { defaultHelpCardLines, getHelpCardFields } from './selectors';

test('the default card introduces the child', () => {
  expect(getDisplayedHelpCard(buildState()).headline).toBe(
    'My name is Sam.\nI am autistic.\nI need help.',
  );
});

test('the displayed card ends with the number of the first contact', () => {
  const { lines } = getDisplayedHelpCard(
    buildState({ contacts: buildContacts('Mum', 'Dad').reverse() }),
  );

  expect(lines.at(-1)?.text).toMatch(/^Please call Mum on 020\s7946\s0001\.$/);
});

test('editing only the headline keeps the default lines', () => {
  const household = createHouseholdFixture();

  household.runAsParent('updateHelpCard', { fields: { headline: 'I need help.' } });

  expect(getHelpCardFields(household.state)).toEqual({
    headline: 'I need help.',
    lines: defaultHelpCardLines,
  });
});

test('an older offline edit does not replace a newer card', () => {
  const household = createHouseholdFixture();
  household.runAsParent('updateHelpCard', { fields: { headline: 'Newer' } });

  household.runAsParent(
    'updateHelpCard',
    { fields: { headline: 'Older' } },
    { createdAt: '2027-01-10T12:00:00.000Z' },
  );

  expect(getHelpCardFields(household.state).headline).toBe('Newer');
});

test('a card with seven lines is refused', () => {
  const fields = { lines: Array(7).fill(defaultHelpCardLines[0]) };

  expect(createHouseholdFixture().runAsParent('updateHelpCard', { fields })).toMatchObject({
    field: 'fields.lines',
  });
});

test('a save that changed nothing keeps the default card', () => {
  const household = createHouseholdFixture();

  household.runAsParent('updateHelpCard', { fields: {} });

  expect(household.state.household.helpCard).toBeNull();
});
