import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/use-app-navigation';

/** A reminder can open a task above any tab, so going back would not always lead to Today. */
export function useReturnToToday(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => navigation.popTo('ChildTabs', { screen: 'Today' }), [navigation]);
}
