import { useClient } from '@daily-routine/client/client-context';
import { useIsParentModeUnlocked } from '@daily-routine/client/credentials/use-is-parent-mode-unlocked';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import { useEffect } from 'react';
import * as v from 'valibot';
import { navigationRef } from '../../navigation/navigation-ref';
import type { NotificationResponse } from '../../platform/notifications';
import { usePlatform } from '../../platform/platform-context';
import { snoozeTask } from '../reminders/snooze-task';
import { getNotificationRoute, notificationDataSchema } from './notification-routes';
import { openNotificationTarget, pendingTargetStore } from './pending-target';

function useNotificationResponses(): void {
  const platform = usePlatform();
  const client = useClient();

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
        openNotificationTarget(data);
      }
    }
    return platform.notifications.subscribeToResponses(handleResponse);
  }, [client, platform]);
}

function usePendingTarget(): void {
  const { households } = useClient();
  const household = useHouseholdClient();
  const isParentModeUnlocked = useIsParentModeUnlocked();

  useEffect(() => {
    function openPendingTarget(): void {
      const { data } = pendingTargetStore.getState();
      if (data === null) {
        return;
      }
      const { role, action } = getNotificationRoute(data);
      const targetId = 'householdId' in data ? data.householdId : household.householdId;
      const isMember = households.store
        .getState()
        .all.some(({ householdId }) => householdId === targetId);

      if (!isMember || role !== household.role) {
        // The user has left that household, or the notification was for an earlier user of the phone.
        pendingTargetStore.setState({ data: null });
      } else if (targetId !== household.householdId) {
        households.selectHousehold(targetId);
      } else if (isParentModeUnlocked) {
        household.parentAccess.lockParentMode();
      } else if (navigationRef.isReady()) {
        pendingTargetStore.setState({ data: null });
        navigationRef.dispatch(action);
      }
    }

    // The navigator can mount later than the router, for example after the child's first run.
    const unsubscribeFromNavigation = navigationRef.addListener('state', openPendingTarget);
    const unsubscribeFromTarget = pendingTargetStore.subscribe(openPendingTarget);
    openPendingTarget();
    return () => {
      unsubscribeFromNavigation();
      unsubscribeFromTarget();
    };
  }, [household, households, isParentModeUnlocked]);
}

/** Opens the subject of a tapped notification, including a tap that launched the app. */
export function NotificationRouter(): null {
  useNotificationResponses();
  usePendingTarget();
  return null;
}
