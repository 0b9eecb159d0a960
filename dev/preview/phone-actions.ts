import type { NotificationResponse } from '@daily-routine/mobile/src/platform/notifications';
import type { FakePlatform } from '../fakes/phone/platform';

export interface FakesProps {
  fakes: FakePlatform;
}

/** Applies `change` as a visit to the Settings app does, with the app in the background meanwhile. */
export function changeSystemSetting({ appState }: FakePlatform, change: () => void): void {
  const previousStatus = appState.getStatus();
  appState.setStatus('background');
  change();
  appState.setStatus(previousStatus);
}

export function openNotification(
  { appState, notifications }: FakePlatform,
  notificationId: string,
  action: NotificationResponse['action'],
): void {
  appState.setStatus('foreground');
  notifications.tapNotification(notificationId, action);
}
