import * as v from 'valibot';
import { getDaysBetween, getLocalDate } from '../common/dates';
import { dateSchema, uuidSchema } from '../common/schemas';
import { appendLedgerEntry, putRow } from '../household/changes';
import { acceptMutation, defineMutator, rejectMutation, type MutatorResult } from '../sync/mutator';
import { findInstance } from './instances';
import { reasonSchema, taskFieldsSchema, type TaskInstance } from './schemas';

const instanceKeyEntries = { taskId: uuidSchema, date: dateSchema };

const unknownTaskRejection = rejectMutation('not_found', 'This task is not there any more.');
const futureDateRejection = rejectMutation(
  'future_date',
  "That day has not started yet. Check the phone's date and time.",
);

const completeTask = defineMutator({
  label: 'Marking a task as finished',
  requiredRole: 'child',
  input: v.object(instanceKeyEntries),
  getHistoryScope: ({ date, taskId }) => ({ date, taskId }),
  apply(state, { taskId, date }, { createdAt, createdInTimeZone, today }) {
    const instance = findInstance(state, taskId, date);
    if (instance === undefined) {
      return unknownTaskRejection;
    }
    if (instance.state === 'awaiting' || instance.state === 'done') {
      return acceptMutation();
    }
    if (isAfterTomorrow(date, today)) {
      return futureDateRejection;
    }
    if (date < today && date < getLocalDate(createdAt, createdInTimeZone)) {
      return rejectMutation(
        'day_ended',
        `The day for “${instance.title}” has ended. A parent can still check it.`,
      );
    }
    return acceptMutation(
      putRow('taskInstances', {
        ...instance,
        state: 'awaiting',
        completedAt: createdAt,
        returnReason: null,
        returnedByUserId: null,
      }),
    );
  },
});

const undoCompletion = defineMutator({
  label: 'Undoing "I did it"',
  requiredRole: 'child',
  input: v.object(instanceKeyEntries),
  getHistoryScope: ({ date, taskId }) => ({ date, taskId }),
  apply: (state, { taskId, date }, { today }) =>
    reopenInstance(findInstance(state, taskId, date), today, {
      returnReason: null,
      returnedByUserId: null,
    }),
});

const returnTask = defineMutator({
  label: 'Answering “Not yet”',
  requiredRole: 'parent',
  input: v.object({ ...instanceKeyEntries, reason: reasonSchema }),
  getHistoryScope: ({ date, taskId }) => ({ date, taskId }),
  apply: (state, { taskId, date, reason }, { today, authority, userId }) =>
    reopenInstance(findInstance(state, taskId, date), today, {
      returnReason: reason,
      returnedByUserId: authority === 'account' ? userId : null,
    }),
});

const validateTask = defineMutator({
  label: 'Checking a task',
  requiredRole: 'validator',
  // `stars` is the value that the parent saw, which a concurrent edit must not change.
  input: v.object({ ...instanceKeyEntries, stars: taskFieldsSchema.entries.stars }),
  getHistoryScope: ({ date, taskId }) => ({ date, taskId }),
  apply(state, { taskId, date, stars }, { createdAt, createdInTimeZone, today, authority }) {
    const instance = findInstance(state, taskId, date);
    if (instance === undefined) {
      return unknownTaskRejection;
    }
    if (instance.state === 'done') {
      return acceptMutation();
    }
    if (isAfterTomorrow(date, today)) {
      return futureDateRejection;
    }
    return acceptMutation(
      putRow('taskInstances', {
        ...instance,
        stars,
        state: 'done',
        validatedBy: authority === 'child' ? null : authority,
        validatedAt: createdAt,
        returnReason: null,
        returnedByUserId: null,
      }),
      appendLedgerEntry({
        reason: 'task',
        refId: instance.id,
        delta: stars,
        title: instance.title,
        icon: instance.icon,
        date: getLocalDate(createdAt, createdInTimeZone),
        createdAt,
      }),
    );
  },
});

/** Tomorrow is allowed because a travelling phone can be a day ahead of the household's zone. */
function isAfterTomorrow(date: string, today: string): boolean {
  return getDaysBetween(today, date) > 1;
}

function reopenInstance(
  instance: TaskInstance | undefined,
  today: string,
  answer: Pick<TaskInstance, 'returnReason' | 'returnedByUserId'>,
): MutatorResult {
  if (instance === undefined) {
    return unknownTaskRejection;
  }
  if (instance.state === 'done') {
    return rejectMutation(
      'already_validated',
      `“${instance.title}” has already been checked. The stars stay.`,
    );
  }
  if (instance.state !== 'awaiting') {
    return acceptMutation();
  }
  const state = instance.date < today ? 'missed' : 'todo';
  return acceptMutation(
    putRow('taskInstances', { ...instance, ...answer, state, completedAt: null }),
  );
}

export const instanceMutators = { completeTask, undoCompletion, returnTask, validateTask };
