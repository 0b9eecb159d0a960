import { expect, test } from 'vitest';
import { createHouseholdFixture } from '../testing/household-fixture';
import { listCalmStrategies } from './selectors';

function buildCreateInput(title: string) {
  return { strategyId: crypto.randomUUID(), fields: { title, icon: 'rainbow' } };
}

function createPlan(titles: string[]) {
  const household = createHouseholdFixture();
  const inputs = titles.map(buildCreateInput);
  inputs.forEach((input) => household.runAsParent('createCalmStrategy', input));
  return {
    household,
    getId: (title: string) => inputs[titles.indexOf(title)]?.strategyId ?? '',
    listTitles: () => listCalmStrategies(household.state).map((strategy) => strategy.title),
  };
}

test('a new strategy goes last, also after a deletion', () => {
  const { household, getId, listTitles } = createPlan(['A', 'B', 'C']);
  household.runAsParent('deleteCalmStrategy', { strategyId: getId('A') });

  household.runAsParent('createCalmStrategy', buildCreateInput('D'));

  expect(listTitles()).toEqual(['B', 'C', 'D']);
});

test('a ninth strategy is rejected', () => {
  const { household } = createPlan([...'ABCDEFGH']);

  const outcome = household.runAsParent('createCalmStrategy', buildCreateInput('I'));

  expect(outcome).toMatchObject({ code: 'limit_reached' });
});

test('a child cannot change the plan without the PIN', () => {
  const outcome = createHouseholdFixture().runAsChild('createCalmStrategy', buildCreateInput('A'));

  expect(outcome).toMatchObject({ code: 'forbidden' });
});

test('an edit keeps the position of the strategy', () => {
  const { household, getId, listTitles } = createPlan(['A', 'B']);

  household.runAsParent('updateCalmStrategy', { strategyId: getId('A'), fields: { title: 'Z' } });

  expect(listTitles()).toEqual(['Z', 'B']);
});

test('reordering follows strategyIds', () => {
  const { household, getId, listTitles } = createPlan(['A', 'B', 'C']);

  household.runAsParent('reorderCalmStrategies', { strategyIds: ['C', 'A', 'B'].map(getId) });

  expect(listTitles()).toEqual(['C', 'A', 'B']);
});

test('reordering puts a strategy that is missing from strategyIds last', () => {
  const { household, getId, listTitles } = createPlan(['A', 'B', 'C']);

  household.runAsParent('reorderCalmStrategies', { strategyIds: ['C', 'B'].map(getId) });

  expect(listTitles()).toEqual(['C', 'B', 'A']);
});
