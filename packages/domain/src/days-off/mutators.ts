import * as v from 'valibot';
import { uuidSchema } from '../common/schemas';
import { deleteRow } from '../household/changes';
import { findRow } from '../household/selectors';
import { editRow } from '../sync/edit-row';
import { acceptMutation, defineMutator, rejectMutation } from '../sync/mutator';
import { dayOffFormSchema, MAX_DAY_OFF_COUNT } from './schemas';
import { isCoveredByDayOff, listUpcomingDaysOff } from './selectors';

/** Creates or replaces a range. Its dates depend on each other, so it is always sent whole. */
const saveDayOff = defineMutator({
  label: 'Saving days off',
  requiredRole: 'parent',
  input: v.object({ dayOffId: uuidSchema, fields: dayOffFormSchema }),
  getHistoryScope: ({ fields }) => ({ date: fields.startDate }),
  apply(state, { dayOffId, fields }, { createdAt, today }) {
    const dayOff = findRow(state, 'daysOff', dayOffId);
    if (dayOff === undefined && listUpcomingDaysOff(state, today).length >= MAX_DAY_OFF_COUNT) {
      return rejectMutation(
        'limit_reached',
        `You can plan up to ${MAX_DAY_OFF_COUNT} breaks. Delete one first.`,
      );
    }
    const newDayOff = { id: dayOffId, ...fields, updatedAt: createdAt };
    const result = editRow('daysOff', dayOff ?? newDayOff, fields, createdAt);
    if (result.status === 'rejected') {
      return result;
    }
    // A range can cover closed days: a sick day entered afterwards, or an edit that synced late.
    const coveredInstances = state.taskInstances.filter(
      (instance) =>
        instance.state === 'missed' &&
        instance.completedAt === null &&
        isCoveredByDayOff(newDayOff, instance.taskId, instance.date),
    );
    return acceptMutation(
      ...result.changes,
      ...coveredInstances.map(({ id }) => deleteRow('taskInstances', id)),
    );
  },
});

const deleteDayOff = defineMutator({
  label: 'Deleting days off',
  requiredRole: 'parent',
  input: v.object({ dayOffId: uuidSchema }),
  apply: (_state, { dayOffId }) => acceptMutation(deleteRow('daysOff', dayOffId)),
});

export const dayOffMutators = { saveDayOff, deleteDayOff };
