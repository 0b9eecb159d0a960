import type { Role } from '@daily-routine/domain/accounts/schemas';
import { pushDataSchema } from '@daily-routine/domain/devices/push';
import { reminderDataSchema } from '@daily-routine/domain/reminders/schemas';
import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import * as v from 'valibot';
import type { ChildTabName, ParentTabName, RootParamList, RouteName } from '../../navigation/types';

export const notificationDataSchema = v.union([pushDataSchema, reminderDataSchema]);
export type NotificationData = v.InferOutput<typeof notificationDataSchema>;

interface NotificationRoute {
  /** Whose navigator has the destination. */
  role: Role;
  action: NavigationAction;
}

function createScreenRoute<Name extends RouteName>(
  role: Role,
  name: Name,
  params: RootParamList[Name],
): NotificationRoute {
  return { role, action: CommonActions.navigate(name, params) };
}

function createChildTabRoute(screen: ChildTabName): NotificationRoute {
  return { role: 'child', action: StackActions.popTo('ChildTabs', { screen }) };
}

function createParentTabRoute(screen: ParentTabName): NotificationRoute {
  return { role: 'parent', action: StackActions.popTo('ParentTabs', { screen }) };
}

export function getNotificationRoute(data: NotificationData): NotificationRoute {
  switch (data.type) {
    case 'reminder':
      return createScreenRoute('child', 'Task', { taskId: data.taskId, date: data.date });
    case 'alert_reply':
      return createScreenRoute('child', 'AlertReply', { alertId: data.alertId });
    case 'sync_hint':
      return createChildTabRoute('Today');
    case 'alert':
      return createScreenRoute('parent', 'Alert', { alertId: data.alertId });
    case 'awaiting_tasks':
    case 'phone_silent':
    case 'redemption':
      return createParentTabRoute('Dashboard');
    case 'settings_changed':
      return createParentTabRoute('More');
  }
}
