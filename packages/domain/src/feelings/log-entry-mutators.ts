import * as v from 'valibot';
import { getLocalDate, getLocalTime } from '../common/dates';
import { dateSchema, timeZoneSchema, uuidSchema } from '../common/schemas';
import { deleteRow, putRow } from '../household/changes';
import { findRow, getHouseholdDate } from '../household/selectors';
import type { HouseholdState } from '../household/state';
import { editRow } from '../sync/edit-row';
import { acceptMutation, defineMutator, rejectMutation, type MutatorResult } from '../sync/mutator';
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

function editEntry(
  state: HouseholdState,
  entry: LogEntry,
  fields: Partial<LogEntryFields>,
  editedAt: string,
): MutatorResult {
  if (entry.date !== getHouseholdDate(state, editedAt)) {
    return dayEndedRejection;
  }
  return editRow('logEntries', entry, fields, editedAt);
}

const createLogEntry = defineMutator({
  label: 'Saving a feeling',
  requiredRole: 'child',
  input: v.object({
    entryId: uuidSchema,
    fields: logEntryFieldsSchema,
    /** The household's zone when the entry was written, which can change before an offline sync. */
    timeZone: v.optional(timeZoneSchema),
  }),
  apply(state, { entryId, fields, timeZone = state.household.timeZone }, { createdAt }) {
    const existingEntry = findRow(state, 'logEntries', entryId);
    if (existingEntry !== undefined) {
      return editEntry(state, existingEntry, fields, createdAt);
    }
    const date = getLocalDate(createdAt, timeZone);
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
        time: getLocalTime(createdAt, timeZone),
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
  apply(state, { entryId, fields }, { createdAt }) {
    const entry = findRow(state, 'logEntries', entryId);
    if (entry === undefined) {
      return rejectMutation('not_found', 'This feeling has been deleted.');
    }
    return editEntry(state, entry, fields, createdAt);
  },
});

const deleteLogEntry = defineMutator({
  label: 'Deleting a feeling',
  requiredRole: 'child',
  input: v.object({ entryId: uuidSchema, date: dateSchema }),
  getHistoryScope: ({ date }) => ({ date }),
  apply(state, { entryId }, { createdAt }) {
    const entry = findRow(state, 'logEntries', entryId);
    if (entry === undefined) {
      return acceptMutation();
    }
    if (entry.date !== getHouseholdDate(state, createdAt)) {
      return dayEndedRejection;
    }
    return acceptMutation(deleteRow('logEntries', entryId));
  },
});

export const logEntryMutators = { createLogEntry, updateLogEntry, deleteLogEntry };
