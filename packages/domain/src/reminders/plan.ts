import { sortByKey } from '../common/arrays';
import { addDays, addMilliseconds, convertToUtc, MINUTE_MS } from '../common/dates';
import { findRow, getHouseholdDate } from '../household/selectors';
import type { HouseholdState } from '../household/state';
import { listInstancesOn } from '../tasks/instances';
import type { TaskInstance } from '../tasks/schemas';

/** iOS keeps 64 scheduled notifications. The other four are for the renewal notice and snoozes. */
const MAX_REMINDER_COUNT = 60;

/** Long enough for one weekly task to exceed `MAX_REMINDER_COUNT`. */
const LOOKAHEAD_DAY_COUNT = 7 * (MAX_REMINDER_COUNT + 1);

export interface Reminder {
  instance: TaskInstance;
  remindAt: string;
}

interface ReminderPlan {
  /** Earliest first. */
  reminders: Reminder[];
  /** When to ask the user to open the app: the time of the first reminder that did not fit. */
  renewalNoticeAt: string | null;
}

function listRemindersOn(state: HouseholdState, date: string): Reminder[] {
  return listInstancesOn(state, date).flatMap((instance) => {
    const reminderMinutes = findRow(state, 'tasks', instance.taskId)?.reminderMinutes ?? null;
    if (instance.state !== 'todo' || reminderMinutes === null) {
      return [];
    }
    const dueAt = convertToUtc(date, instance.dueTime, state.household.timeZone);
    return [{ instance, remindAt: addMilliseconds(dueAt, -reminderMinutes * MINUTE_MS) }];
  });
}

/** Plans the earliest reminders after `startAt`, for as many days as fit. */
export function planReminders(state: HouseholdState, startAt: string): ReminderPlan {
  const startDate = getHouseholdDate(state, startAt);
  // The loop can run for hundreds of days after every tap, so it reads only the rows that matter.
  const relevantState = {
    ...state,
    tasks: state.tasks.filter((task) => task.reminderMinutes !== null),
    taskInstances: state.taskInstances.filter((instance) => instance.date >= startDate),
  };
  const candidates: Reminder[] = [];

  for (let dayIndex = 0; dayIndex <= LOOKAHEAD_DAY_COUNT; dayIndex += 1) {
    // One more day is read after the plan is full, because an offset can cross midnight.
    const wasFull = candidates.length > MAX_REMINDER_COUNT;
    const reminders = listRemindersOn(relevantState, addDays(startDate, dayIndex));
    candidates.push(...reminders.filter(({ remindAt }) => remindAt > startAt));
    if (wasFull) {
      break;
    }
  }

  const sortedReminders = sortByKey(candidates, ({ remindAt }) => remindAt);
  return {
    reminders: sortedReminders.slice(0, MAX_REMINDER_COUNT),
    renewalNoticeAt: sortedReminders[MAX_REMINDER_COUNT]?.remindAt ?? null,
  };
}

/** Returns the instance if it is scheduled and still to do, which is when it can be reminded of. */
export function findTodoInstance(
  state: HouseholdState,
  taskId: string,
  date: string,
): TaskInstance | undefined {
  return listInstancesOn(state, date).find(
    (instance) => instance.taskId === taskId && instance.state === 'todo',
  );
}
