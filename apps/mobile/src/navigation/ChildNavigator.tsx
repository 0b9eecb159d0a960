import type { ReactElement } from 'react';
import { FeelingsScreen } from '../features/feelings/FeelingsScreen';
import { HelpScreen } from '../features/help/HelpScreen';
import { OnboardingGate } from '../features/onboarding/OnboardingGate';
import { StarsScreen } from '../features/stars/StarsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { childScreens } from './child-routes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator, type Tab } from './TabNavigator';
import type { ChildTabName } from './types';

const tabs: Tab<ChildTabName>[] = [
  { name: 'Today', icon: 'sun', component: TodayScreen },
  { name: 'Feelings', icon: 'smiley', component: FeelingsScreen },
  { name: 'Stars', icon: 'star', component: StarsScreen },
  { name: 'Help', icon: 'lifebuoy', component: HelpScreen },
];

function ChildTabs(): ReactElement {
  return <TabNavigator tabs={tabs} />;
}

export function ChildNavigator(): ReactElement {
  return (
    <OnboardingGate>
      <StackNavigator screens={{ ChildTabs, ...childScreens }} />
    </OnboardingGate>
  );
}
