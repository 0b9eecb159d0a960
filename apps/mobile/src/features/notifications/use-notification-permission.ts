import { useEffect, useState } from 'react';
import type { NotificationPermission } from '../../platform/notifications';
import { usePlatform } from '../../platform/platform-context';

interface NotificationPermissionControl {
  /** False until the permission has been read. */
  isOff: boolean;
  /** Shows the system's dialog, or opens Settings once the system no longer offers that dialog. */
  turnOnNotifications(): void;
}

export function useNotificationPermission(): NotificationPermissionControl {
  const { linking, notifications } = usePlatform();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    const readPermission = (): void => void notifications.getPermission().then(setPermission);
    readPermission();
    return notifications.subscribeToPermission(readPermission);
  }, [notifications]);

  return {
    isOff: permission !== null && permission !== 'granted',
    turnOnNotifications() {
      void (permission === 'denied' ? linking.openSettings() : notifications.requestPermission());
    },
  };
}
