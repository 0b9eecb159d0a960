import { describe, expect, test } from 'vitest';
import { getTrend, listTaskCompletions, type CountedInstance } from './task-completion';

const range = { startDate: '2027-01-01', endDate: '2027-01-10' };

function buildInstance(overrides: Partial<CountedInstance>): CountedInstance {
  return {
    taskId: 'task',
    date: '2027-01-01',
    title: 'Brush teeth',
    icon: 'toothbrush',
    dueTime: '08:00',
    state: 'done',
    ...overrides,
  };
}

describe('listTaskCompletions', () => {
  test('does not count an instance that awaits a check', () => {
    const instances = (['done', 'missed', 'awaiting'] as const).map((state) =>
      buildInstance({ state }),
    );

    const [task] = listTaskCompletions(instances, range);

    expect(task?.overall).toEqual({ doneCount: 1, totalCount: 2 });
  });

  test('lists a renamed task once, under its latest title', () => {
    const instances = [buildInstance({ date: '2027-01-09', title: 'Teeth' }), buildInstance({})];

    expect(listTaskCompletions(instances, range)).toMatchObject([{ title: 'Teeth' }]);
  });
});

describe('getTrend', () => {
  test.each([
    [7, 12, 14, 'up'],
    [12, 7, 14, 'down'],
    [12, 13, 14, 'steady'],
    [6, 7, 7, 'steady'],
    [4, 5, 5, 'steady'],
    [0, 3, 3, 'insufficient_data'],
  ])('%i, then %i, of %i is %s', (firstCount, secondCount, totalCount, expected) => {
    const firstHalf = { doneCount: firstCount, totalCount };
    const secondHalf = { doneCount: secondCount, totalCount };

    expect(getTrend({ firstHalf, secondHalf })).toBe(expected);
  });
});
