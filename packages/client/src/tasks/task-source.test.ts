import { taskFormSchema } from '@daily-routine/domain/tasks/schemas';
import { buildTask } from '@daily-routine/domain/testing/household-fixture';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { getInitialFields, type TaskSource } from './task-source';
import { taskTemplateGroups } from './task-templates';

const today = '2027-01-11';
const getFields = (source: TaskSource) =>
  getInitialFields(source, today, () => crypto.randomUUID());

test.each(taskTemplateGroups.flatMap((group) => group.templates))(
  'the template $title is a valid task',
  (template) => {
    expect(
      v.safeParse(taskFormSchema, getFields({ kind: 'template', template })).issues,
    ).toBeUndefined();
  },
);

test('a task added on a date occurs once, on that date', () => {
  expect(getFields({ kind: 'new', date: '2027-01-14' })).toMatchObject({
    repeat: 'none',
    startDate: '2027-01-14',
  });
});

test('an edit keeps a past startDate', () => {
  const task = buildTask({ startDate: '2027-01-01' });

  expect(getFields({ kind: 'edit', task }).startDate).toBe('2027-01-01');
});

test('a duplicate of a past one-off task starts today', () => {
  const task = buildTask({ repeat: 'none', startDate: '2027-01-01' });

  expect(getFields({ kind: 'duplicate', task }).startDate).toBe(today);
});

test('a duplicate gives each step a new id', () => {
  const step = { id: crypto.randomUUID(), title: 'Rinse', icon: 'droplet', timerSeconds: null };

  const { steps } = getFields({ kind: 'duplicate', task: buildTask({ steps: [step] }) });

  expect(steps).toEqual([{ ...step, id: expect.not.stringContaining(step.id) }]);
});
