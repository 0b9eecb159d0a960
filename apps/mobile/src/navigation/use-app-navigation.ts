import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParamList } from './types';

type AppNavigation = NativeStackNavigationProp<RootParamList>;

/** Open a tab with `popTo('ChildTabs', { screen: 'Help' })`: `navigate` would push the tabs again. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
