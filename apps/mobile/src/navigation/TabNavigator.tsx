import type { IconName } from '@daily-routine/design/icons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { Icon } from '../components/Icon';
import { renderScreenLayout } from './screen-layout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export interface Tab<Name extends string> {
  /** Both the route name and the label. */
  name: Name;
  icon: IconName;
  component: ComponentType;
  badgeCount?: number;
}

export function TabNavigator({ tabs }: { tabs: Tab<string>[] }): ReactElement {
  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, icon, component, badgeCount }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarBadge: badgeCount,
            tabBarIcon: ({ focused, size }) => (
              <Icon
                name={icon}
                size={size}
                weight={focused ? 'fill' : 'regular'}
                color={focused ? 'primary' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
