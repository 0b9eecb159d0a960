import { useUnseenAlertCount } from '@daily-routine/client/alerts/use-alert-summaries';
import type { ReactElement } from 'react';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { MoreScreen } from '../features/parent-mode/MoreScreen';
import { ParentModeGuard } from '../features/parent-mode/ParentModeGuard';
import { TasksScreen } from '../features/tasks/TasksScreen';
import { parentScreens } from './parent-routes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator, type Tab } from './TabNavigator';
import type { ParentTabName } from './types';

function ParentTabs(): ReactElement {
  const unseenAlertCount = useUnseenAlertCount();
  const tabs: Tab<ParentTabName>[] = [
    { name: 'Dashboard', icon: 'squares-four', component: DashboardScreen },
    { name: 'Tasks', icon: 'list-checks', component: TasksScreen },
    { name: 'Alerts', icon: 'bell', component: AlertsScreen, badgeCount: unseenAlertCount },
    { name: 'More', icon: 'dots-three-circle', component: MoreScreen },
  ];
  return <TabNavigator tabs={tabs} />;
}

export function ParentNavigator(): ReactElement {
  return (
    <ParentModeGuard>
      <StackNavigator screens={{ ParentTabs, ...parentScreens }} />
    </ParentModeGuard>
  );
}
