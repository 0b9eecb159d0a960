import type { NotificationChannelId } from '@daily-routine/domain/devices/push';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

export const SNOOZE_CATEGORY_ID = 'reminder';
export const SNOOZE_ACTION_ID = 'snooze';

const { AndroidImportance } = ExpoNotifications;

/** The names appear in Android's notification settings. */
const channels: Record<NotificationChannelId, ExpoNotifications.NotificationChannelInput> = {
  alerts: { name: 'Help alerts and replies', importance: AndroidImportance.MAX },
  places: { name: 'Arriving and leaving', importance: AndroidImportance.HIGH },
  reminders: { name: 'Task reminders', importance: AndroidImportance.HIGH },
  updates: { name: 'Checks, rewards and settings', importance: AndroidImportance.DEFAULT },
};

/** Declares how notifications are displayed. Android's permission dialog requires a channel. */
export async function setUpNotifications(): Promise<void> {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android displays no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  if (Platform.OS === 'android') {
    for (const [channelId, channel] of Object.entries(channels)) {
      await ExpoNotifications.setNotificationChannelAsync(channelId, channel);
    }
  }

  await ExpoNotifications.setNotificationCategoryAsync(SNOOZE_CATEGORY_ID, [
    {
      identifier: SNOOZE_ACTION_ID,
      buttonTitle: 'Remind me in 10 minutes',
      // A terminated app never receives an action that does not open it.
      options: { opensAppToForeground: true },
    },
  ]);
}
