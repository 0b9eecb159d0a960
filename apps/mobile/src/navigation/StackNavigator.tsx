import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useAppTheme } from '../theme/theme';
import { renderScreenLayout } from './screen-layout';
import type { RootParamList, ScreenMap } from './types';

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  /** The first entry is the initial route. */
  screens: Partial<ScreenMap<RootParamList>>;
}

export function StackNavigator({ screens }: StackNavigatorProps): ReactElement {
  const { isMotionReduced } = useAppTheme();
  // ScreenMap has checked each component against its route, a pairing that Object.entries loses.
  const entries = Object.entries(screens) as [string, ComponentType][];
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        // iOS 26 would take a drag to the right on a slider or a map as the back gesture.
        fullScreenGestureEnabled: false,
      }}
    >
      {entries.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
