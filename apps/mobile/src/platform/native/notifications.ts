import type { NotificationChannelId } from '@daily-routine/domain/devices/push';
import * as ExpoNotifications from 'expo-notifications';
import type {
  NotificationPermission,
  NotificationResponse,
  Notifications,
  ScheduledNotification,
} from '../notifications';
import { setUpNotifications, SNOOZE_ACTION_ID, SNOOZE_CATEGORY_ID } from './notification-setup';
import { runPermissionRequest, subscribeToPermissionChanges } from './permission-changes';

function convertPermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  // Android 13 reports `denied` before it has asked. It sets `granted`, with the same status, when
  // the permission is held but notifications are switched off in Settings.
  return canAskAgain && !granted ? 'not_asked' : 'denied';
}

function createRequest({
  id,
  title,
  body,
  triggerAt,
  data,
  canSnooze,
}: ScheduledNotification): ExpoNotifications.NotificationRequestInput {
  return {
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: true,
      interruptionLevel: 'timeSensitive',
      ...(canSnooze && { categoryIdentifier: SNOOZE_CATEGORY_ID }),
    },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: Date.parse(triggerAt),
      channelId: 'reminders' satisfies NotificationChannelId,
    },
  };
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  let previousResponseKey: string | undefined;

  // The tap that launched the app can arrive both as the last response and as an event.
  function reportResponse({
    actionIdentifier,
    notification,
  }: ExpoNotifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    const responseKey = `${identifier} ${notification.date} ${actionIdentifier}`;
    ExpoNotifications.clearLastNotificationResponse();
    if (responseKey !== previousResponseKey) {
      previousResponseKey = responseKey;
      const action = actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open';
      listener({ action, notificationId: identifier, data: content.data });
    }
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportResponse);
  const lastResponse = ExpoNotifications.getLastNotificationResponse();
  if (lastResponse) {
    reportResponse(lastResponse);
  }
  return () => subscription.remove();
}

/** Without `easProjectId` the app has local notifications only. */
export function createNativeNotifications(easProjectId: string | undefined): Notifications {
  const setupFinished = setUpNotifications().catch((error: unknown) => {
    console.error('Failed to set up notification channels and categories', error);
  });

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await setupFinished;
      return convertPermission(
        await runPermissionRequest(ExpoNotifications.requestPermissionsAsync),
      );
    },
    subscribeToPermission: subscribeToPermissionChanges,
    async schedule(notification) {
      await setupFinished;
      await ExpoNotifications.scheduleNotificationAsync(createRequest(notification));
    },
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
    async listPresentedIds() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    dismiss: ExpoNotifications.dismissNotificationAsync,
    subscribeToResponses,
    async getPushToken() {
      if (easProjectId === undefined) {
        return null;
      }
      const token = await ExpoNotifications.getExpoPushTokenAsync({ projectId: easProjectId });
      return token.data;
    },
  };
}
