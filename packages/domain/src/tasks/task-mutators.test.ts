import { beforeEach, expect, test } from 'vitest';
import {
  buildTask,
  buildTaskFields,
  createHouseholdFixture,
  type HouseholdFixture,
} from '../testing/household-fixture';
import { listInstancesOn } from './instances';
import { MAX_TASK_COUNT } from './schemas';

const task = buildTask();
const taskId = task.id;
const date = '2027-01-11';
let household: HouseholdFixture;

beforeEach(() => {
  household = createHouseholdFixture({ tasks: [task] });
});

function createTask(overrides = {}) {
  return household.runAsParent('createTask', {
    taskId: crypto.randomUUID(),
    fields: buildTaskFields(overrides),
  });
}

test.each([
  ['fields.title', { title: ' ' }],
  ['fields.title', { title: 'a'.repeat(61) }],
  ['fields.stars', { stars: 11 }],
  ['fields.dueTime', { dueTime: '25:00' }],
  ['fields.weekdays', { repeat: 'weekly', weekdays: [] }],
])('createTask names %s when given %j', (field, overrides) => {
  expect(createTask(overrides)).toMatchObject({ code: 'invalid_input', field });
});

test('createTask is rejected at the task limit', () => {
  household = createHouseholdFixture({
    tasks: Array.from({ length: MAX_TASK_COUNT }, () => buildTask()),
  });

  expect(createTask()).toMatchObject({ code: 'limit_reached' });
});

test('a repeated createTask edits the same task', () => {
  household.runAsParent('createTask', { taskId, fields: buildTaskFields({ title: 'Floss' }) });

  expect(household.state.tasks).toMatchObject([{ id: taskId, title: 'Floss' }]);
});

test('a start date in the past creates no missed instances', () => {
  createTask({ startDate: '2027-01-01' });

  expect(household.listStatesOn('2027-01-10')).toEqual([]);
});

test("an edit changes today's todo instance", () => {
  household.runAsParent('updateTask', { taskId, fields: { title: 'Floss' } });

  expect(listInstancesOn(household.state, date)).toMatchObject([{ title: 'Floss' }]);
});

test('an edit leaves a completed instance unchanged', () => {
  household.runAsChild('completeTask', { taskId, date });

  household.runAsParent('updateTask', { taskId, fields: { title: 'Floss' } });

  expect(listInstancesOn(household.state, date)).toMatchObject([{ title: 'Brush teeth' }]);
});

test('an edit to weekly without weekdays is rejected', () => {
  const outcome = household.runAsParent('updateTask', { taskId, fields: { repeat: 'weekly' } });

  expect(outcome).toMatchObject({ field: 'fields.weekdays' });
});

test('an edit older than the latest one is rejected as superseded', () => {
  household.runAsParent('updateTask', { taskId, fields: { stars: 2 } });

  const outcome = household.runAsParent(
    'updateTask',
    { taskId, fields: { stars: 5 } },
    { createdAt: '2027-01-11T06:00:00Z' },
  );

  expect(outcome).toMatchObject({ code: 'superseded' });
});

test('an edit from a clock that is a year fast does not beat a later edit', () => {
  household.runAsParent(
    'updateTask',
    { taskId, fields: { stars: 5 } },
    { createdAt: '2028-01-11T07:00:00Z' },
  );
  household.advanceTo('2027-01-11T07:05Z');

  household.runAsParent('updateTask', { taskId, fields: { stars: 2 } });

  expect(household.state.tasks).toMatchObject([{ stars: 2 }]);
});

test('deleting a task keeps its past instances', () => {
  household.advanceTo('2027-01-12T07:00Z');

  household.runAsParent('deleteTask', { taskId });

  expect(household.listStatesOn(date)).toEqual(['missed']);
});

test('saving a new task again after somebody deleted it brings it back', () => {
  const deletedTask = buildTask({ deletedAt: '2027-01-10T12:00:00.000Z' });
  const household = createHouseholdFixture({ tasks: [deletedTask] });

  household.runAsParent('createTask', { taskId: deletedTask.id, fields: buildTaskFields() });

  expect(household.state.tasks).toMatchObject([{ deletedAt: null }]);
});
