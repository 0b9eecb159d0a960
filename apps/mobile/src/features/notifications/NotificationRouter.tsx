import { useClient } from '@daily-routine/client/client-context';
import { useIsParentModeUnlocked } from '@daily-routine/client/credentials/use-is-parent-mode-unlocked';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { navigationRef } from '../../navigation/navigation-ref';
import type { NotificationResponse } from '../../platform/notifications';
import { usePlatform } from '../../platform/platform-context';
import { snoozeTask } from '../reminders/snooze-task';
import {
  getNotificationRoute,
  notificationDataSchema,
  type NotificationData,
} from './notification-routes';

/** Held outside React because switching household or locking parent mode remounts the router. */
let pendingData: NotificationData | null = null;

/** Opens the subject of a tapped notification, including a tap that launched the app. */
export function NotificationRouter(): null {
  const platform = usePlatform();
  const client = useClient();
  const household = useHouseholdClient();
  const isParentModeUnlocked = useIsParentModeUnlocked();

  function getHouseholdId(data: NotificationData): string {
    return 'householdId' in data ? data.householdId : household.householdId;
  }

  /** False for a notification that an earlier user of this phone received. */
  function isForCurrentUser(data: NotificationData): boolean {
    const { all } = client.households.store.getState();
    const isMember = all.some(({ householdId }) => householdId === getHouseholdId(data));
    return isMember && getNotificationRoute(data).role === household.role;
  }

  const openPendingRoute = useEffectEvent(() => {
    const data = pendingData;
    if (data === null || !isForCurrentUser(data)) {
      pendingData = null;
    } else if (getHouseholdId(data) !== household.householdId) {
      client.households.selectHousehold(getHouseholdId(data));
    } else if (isParentModeUnlocked) {
      household.parentAccess.lockParentMode();
    } else if (navigationRef.isReady()) {
      pendingData = null;
      navigationRef.dispatch(getNotificationRoute(data).action);
    }
  });

  useEffect(() => {
    function handleResponse(response: NotificationResponse): void {
      const { success, output: data } = v.safeParse(notificationDataSchema, response.data);
      if (!success) {
        return;
      }
      if (response.action === 'snooze' && data.type === 'reminder') {
        // Android leaves a notification in place after one of its buttons is pressed.
        void platform.notifications.dismiss(response.notificationId);
        void snoozeTask(platform, client, data);
      } else {
        pendingData = data;
        openPendingRoute();
      }
    }

    // The navigator can mount later than the router, for example after the child's first run.
    const unsubscribeFromNavigation = navigationRef.addListener('state', () => openPendingRoute());
    const unsubscribeFromResponses = platform.notifications.subscribeToResponses(handleResponse);
    openPendingRoute();
    return () => {
      unsubscribeFromNavigation();
      unsubscribeFromResponses();
    };
  }, [client, platform]);

  return null;
}
