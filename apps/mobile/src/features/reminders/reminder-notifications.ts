import { formatTime } from '@daily-routine/client/format/dates';
import { getHouseholdDate } from '@daily-routine/domain/household/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { planReminders, type Reminder } from '@daily-routine/domain/reminders/plan';
import type { ReminderData } from '@daily-routine/domain/reminders/schemas';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ScheduledNotification } from '../../platform/notifications';
import { reminderMessages } from './messages';

const ID_PREFIX = 'reminder/';

/** False for pushes, and for notifications that other features schedule. */
export function isReminderId(notificationId: string): boolean {
  return notificationId.startsWith(ID_PREFIX);
}

export function isReminderIdOf(notificationId: string, instance: TaskInstance): boolean {
  return notificationId.startsWith(`${ID_PREFIX}${instance.id}/`);
}

export function getSnoozeId(instance: TaskInstance): string {
  return `${ID_PREFIX}${instance.id}/snooze`;
}

function createNotification(
  id: string,
  { instance, remindAt }: Reminder,
  body: string,
): ScheduledNotification {
  const data: ReminderData = { type: 'reminder', taskId: instance.taskId, date: instance.date };
  return { id, title: instance.title, body, triggerAt: remindAt, data, canSnooze: true };
}

export function createSnoozeNotification(reminder: Reminder): ScheduledNotification {
  return createNotification(getSnoozeId(reminder.instance), reminder, reminderMessages.snoozeBody);
}

function createRenewalNotice(triggerAt: string): ScheduledNotification {
  const { renewalTitle: title, renewalBody: body } = reminderMessages;
  return { id: `${ID_PREFIX}renewal`, title, body, triggerAt, data: {}, canSnooze: false };
}

export function listPlannedNotifications(
  state: HouseholdState,
  startAt: string,
  uses24HourClock: boolean,
): ScheduledNotification[] {
  const { reminders, renewalNoticeAt } = planReminders(state, startAt);
  const notifications = reminders.map((reminder) => {
    const { instance, remindAt } = reminder;
    const isDueOnSameDay = getHouseholdDate(state, remindAt) === instance.date;
    const formatBody = isDueOnSameDay
      ? reminderMessages.formatDueToday
      : reminderMessages.formatDueTomorrow;
    const body = formatBody(formatTime(instance.dueTime, uses24HourClock));
    return createNotification(`${ID_PREFIX}${instance.id}/${remindAt}`, reminder, body);
  });
  return renewalNoticeAt === null
    ? notifications
    : [...notifications, createRenewalNotice(renewalNoticeAt)];
}
