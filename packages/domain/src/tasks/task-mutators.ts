import * as v from 'valibot';
import { uuidSchema } from '../common/schemas';
import { putRow } from '../household/changes';
import { findRow } from '../household/selectors';
import { editRow } from '../sync/edit-row';
import { acceptMutation, defineMutator, rejectMutation } from '../sync/mutator';
import { listTasks } from './schedule';
import { MAX_TASK_COUNT, taskFieldsSchema, taskFormSchema } from './schemas';

const createTask = defineMutator({
  label: 'Adding a task',
  requiredRole: 'parent',
  input: v.object({ taskId: uuidSchema, fields: taskFormSchema }),
  apply(state, { taskId, fields }, { createdAt }) {
    const existingTask = findRow(state, 'tasks', taskId);
    if (existingTask?.deletedAt === null) {
      // A form that is saved again after a lost response keeps its `taskId`.
      return editRow('tasks', existingTask, fields, createdAt);
    }
    if (listTasks(state).length >= MAX_TASK_COUNT) {
      return rejectMutation(
        'limit_reached',
        `You can have up to ${MAX_TASK_COUNT} tasks. Delete one first.`,
      );
    }
    return acceptMutation(
      putRow('tasks', {
        id: taskId,
        ...fields,
        paused: false,
        previousDueTime: null,
        timeChangedAt: null,
        createdAt,
        updatedAt: createdAt,
        deletedAt: null,
      }),
    );
  },
});

const updateTask = defineMutator({
  label: 'Editing a task',
  requiredRole: 'parent',
  input: v.object({
    taskId: uuidSchema,
    fields: v.partial(v.object({ ...taskFieldsSchema.entries, paused: v.boolean() })),
  }),
  apply(state, { taskId, fields }, { createdAt }) {
    const task = findRow(state, 'tasks', taskId);
    if (task === undefined || task.deletedAt !== null) {
      return rejectMutation('not_found', 'This task has been deleted.');
    }
    const { issues } = v.safeParse(taskFormSchema, { ...task, ...fields });
    if (issues !== undefined) {
      return rejectMutation(
        'invalid_input',
        issues[0].message,
        `fields.${v.getDotPath(issues[0])}`,
      );
    }
    const isTimeChanged = fields.dueTime !== undefined && fields.dueTime !== task.dueTime;
    const timeChange = isTimeChanged
      ? { previousDueTime: task.dueTime, timeChangedAt: createdAt }
      : {};
    return editRow('tasks', task, { ...fields, ...timeChange }, createdAt);
  },
});

const deleteTask = defineMutator({
  label: 'Deleting a task',
  requiredRole: 'parent',
  input: v.object({ taskId: uuidSchema }),
  apply(state, { taskId }, { now }) {
    const task = findRow(state, 'tasks', taskId);
    if (task === undefined || task.deletedAt !== null) {
      return acceptMutation();
    }
    return acceptMutation(putRow('tasks', { ...task, deletedAt: now }));
  },
});

export const taskMutators = { createTask, updateTask, deleteTask };
