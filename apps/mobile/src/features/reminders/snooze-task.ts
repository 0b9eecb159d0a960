import type { Client } from '@daily-routine/client/create-client';
import { formatTime } from '@daily-routine/client/format/dates';
import { addMilliseconds, getLocalTime, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { findTodoInstance } from '@daily-routine/domain/reminders/plan';
import { SNOOZE_MINUTES } from '@daily-routine/domain/reminders/schemas';
import type { Platform } from '../../platform/platform';
import { getChildVisibleState } from '../../runtime/child-household';
import { reminderMessages } from './messages';
import { createSnoozeNotification } from './reminder-notifications';

/**
 * Schedules one more reminder, in place of any earlier snooze, and tells the user when it is due.
 * Does nothing if the task is no longer to do. Never rejects.
 */
export async function snoozeTask(
  { deviceInfo, notifications, toast }: Platform,
  client: Client,
  { taskId, date }: { taskId: string; date: string },
): Promise<void> {
  const state = getChildVisibleState(client)?.state;
  const instance = state && findTodoInstance(state, taskId, date);
  if (state === undefined || instance === undefined) {
    return;
  }
  const remindAt = addMilliseconds(client.clock.getNow(), SNOOZE_MINUTES * MINUTE_MS);
  const time = formatTime(
    getLocalTime(remindAt, state.household.timeZone),
    deviceInfo.uses24HourClock(),
  );
  try {
    await notifications.schedule(
      createSnoozeNotification({ instance, remindAt: client.clock.convertToDeviceTime(remindAt) }),
    );
    toast.show(reminderMessages.formatSnoozeSet(time));
  } catch {
    toast.show(reminderMessages.snoozeFailed, 'error');
  }
}
