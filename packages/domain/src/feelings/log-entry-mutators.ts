import * as v from 'valibot';
import { getLocalDate, getLocalTime } from '../common/dates';
import { dateSchema, uuidSchema } from '../common/schemas';
import { deleteRow, putRow } from '../household/changes';
import { findRow } from '../household/selectors';
import { editRow } from '../sync/edit-row';
import {
  acceptMutation,
  defineMutator,
  rejectMutation,
  type MutationContext,
  type MutatorResult,
} from '../sync/mutator';
import {
  logEntryFieldsSchema,
  MAX_ENTRIES_PER_DAY,
  type LogEntry,
  type LogEntryFields,
} from './schemas';

const dayEndedRejection = rejectMutation(
  'day_ended',
  'You can only change or delete a feeling on the day you saved it.',
);

function isOnEntryDate(
  entry: LogEntry,
  { createdAt, createdInTimeZone }: MutationContext,
): boolean {
  return entry.date === getLocalDate(createdAt, createdInTimeZone);
}

function editEntry(
  entry: LogEntry,
  fields: Partial<LogEntryFields>,
  context: MutationContext,
): MutatorResult {
  if (!isOnEntryDate(entry, context)) {
    return dayEndedRejection;
  }
  return editRow('logEntries', entry, fields, context.createdAt);
}

const createLogEntry = defineMutator({
  label: 'Saving a feeling',
  requiredRole: 'child',
  input: v.object({
    entryId: uuidSchema,
    fields: logEntryFieldsSchema,
  }),
  getHistoryScope: ({ entryId }) => ({ logEntryId: entryId }),
  apply(state, { entryId, fields }, context) {
    const existingEntry = findRow(state, 'logEntries', entryId);
    if (existingEntry !== undefined) {
      return editEntry(existingEntry, fields, context);
    }
    const { createdAt, createdInTimeZone } = context;
    const date = getLocalDate(createdAt, createdInTimeZone);
    if (state.logEntries.filter((entry) => entry.date === date).length >= MAX_ENTRIES_PER_DAY) {
      return rejectMutation(
        'limit_reached',
        `You can save up to ${MAX_ENTRIES_PER_DAY} feelings in one day. Delete one first.`,
      );
    }
    return acceptMutation(
      putRow('logEntries', {
        id: entryId,
        ...fields,
        date,
        time: getLocalTime(createdAt, createdInTimeZone),
        createdAt,
        updatedAt: createdAt,
      }),
    );
  },
});

const updateLogEntry = defineMutator({
  label: 'Changing a feeling',
  requiredRole: 'child',
  input: v.object({
    entryId: uuidSchema,
    date: dateSchema,
    fields: v.partial(logEntryFieldsSchema),
  }),
  getHistoryScope: ({ date }) => ({ date }),
  apply(state, { entryId, fields }, context) {
    const entry = findRow(state, 'logEntries', entryId);
    if (entry === undefined) {
      return rejectMutation('not_found', 'This feeling has been deleted.');
    }
    return editEntry(entry, fields, context);
  },
});

const deleteLogEntry = defineMutator({
  label: 'Deleting a feeling',
  requiredRole: 'child',
  input: v.object({ entryId: uuidSchema, date: dateSchema }),
  getHistoryScope: ({ date }) => ({ date }),
  apply(state, { entryId }, context) {
    const entry = findRow(state, 'logEntries', entryId);
    if (entry === undefined) {
      return acceptMutation();
    }
    if (!isOnEntryDate(entry, context)) {
      return dayEndedRejection;
    }
    return acceptMutation(deleteRow('logEntries', entryId));
  },
});

export const logEntryMutators = { createLogEntry, updateLogEntry, deleteLogEntry };
