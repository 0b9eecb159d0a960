import type { Client } from '@daily-routine/client/create-client';
import { addDays, addMilliseconds, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { listInstancesOn } from '@daily-routine/domain/tasks/instances';
import type { ScheduledNotification } from '../../platform/notifications';
import type { Platform } from '../../platform/platform';
import { getChildVisibleState, subscribeToChildHousehold } from '../../runtime/child-household';
import { createRuntimeService, type RuntimeService } from '../../runtime/runtime-service';
import {
  getSnoozeId,
  isReminderId,
  isReminderIdOf,
  listPlannedNotifications,
} from './reminder-notifications';

/** The system can deliver late, so a reminder that has only just become due is not cancelled. */
const DELIVERY_GRACE_MS = 5 * MINUTE_MS;

function planNotifications({ deviceInfo }: Platform, client: Client): ScheduledNotification[] {
  const visible = getChildVisibleState(client);
  if (visible === null) {
    return [];
  }
  const startAt = addMilliseconds(client.clock.getNow(), -DELIVERY_GRACE_MS);
  return listPlannedNotifications(visible.state, startAt, deviceInfo.uses24HourClock()).map(
    (notification) => ({
      ...notification,
      triggerAt: client.clock.convertToDeviceTime(notification.triggerAt),
    }),
  );
}

/** A snooze is stored only as its scheduled notification, which stays while its task is to do. */
function listValidSnoozeIds(client: Client): string[] {
  const visible = getChildVisibleState(client);
  if (visible === null) {
    return [];
  }
  // A reminder whose offset crosses midnight is for one of tomorrow's tasks.
  const dates = [visible.today, addDays(visible.today, 1)];
  const instances = dates.flatMap((date) => listInstancesOn(visible.state, date));
  return instances.filter(({ state }) => state === 'todo').map(getSnoozeId);
}

/** Clears the notification centre of completed tasks, and of every task once the session has ended. */
async function dismissObsoleteReminders(
  { notifications }: Platform,
  client: Client,
): Promise<void> {
  const presentedIds = (await notifications.listPresentedIds()).filter(isReminderId);
  const visible = getChildVisibleState(client);
  for (const id of presentedIds) {
    const instance = visible?.state.taskInstances.find((candidate) =>
      isReminderIdOf(id, candidate),
    );
    if (visible === null || instance?.state === 'awaiting' || instance?.state === 'done') {
      await notifications.dismiss(id);
    }
  }
}

/** Keeps the system's scheduled notifications equal to the reminder plan of a signed-in child. */
export function startReminders(platform: Platform, client: Client): RuntimeService {
  const { notifications } = platform;
  // Empty at each start, which reschedules everything: Android still lists alarms that it has deleted.
  const scheduledJsonById = new Map<string, string>();

  async function scheduleIfChanged(
    notification: ScheduledNotification,
    scheduledIds: string[],
  ): Promise<void> {
    const json = JSON.stringify(notification);
    const isUnchanged =
      scheduledIds.includes(notification.id) && scheduledJsonById.get(notification.id) === json;
    if (!isUnchanged && notification.triggerAt > platform.clock.getNow()) {
      await notifications.schedule(notification);
      scheduledJsonById.set(notification.id, json);
    }
  }

  async function reconcileReminders(): Promise<void> {
    const scheduledIds = (await notifications.listScheduledIds()).filter(isReminderId);
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const plannedNotifications = isPermitted ? planNotifications(platform, client) : [];
    const retainedIds = new Set([
      ...plannedNotifications.map(({ id }) => id),
      ...listValidSnoozeIds(client),
    ]);

    for (const id of scheduledIds.filter((scheduledId) => !retainedIds.has(scheduledId))) {
      await notifications.cancel(id);
    }
    for (const notification of plannedNotifications) {
      await scheduleIfChanged(notification, scheduledIds);
    }
    await dismissObsoleteReminders(platform, client);
  }

  return createRuntimeService(reconcileReminders, [
    (listener) => subscribeToChildHousehold(client, listener),
    notifications.subscribeToPermission,
  ]);
}
