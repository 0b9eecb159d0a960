import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { useAppNavigation } from './use-app-navigation';

/** Keeps Help within two taps. It shows on a child's screen whose Back does not reach the tabs. */
export function HelpShortcut(): ReactElement | null {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const isShown = useNavigationState(
    ({ routes }) =>
      routes[0]?.name === 'ChildTabs' && routes.findIndex((route) => route.key === key) > 1,
  );

  if (!isShown) {
    return null;
  }
  return (
    <IconButton
      icon="lifebuoy"
      label="Help"
      color="primary"
      background="primaryContainer"
      onPress={() => navigation.popTo('ChildTabs', { screen: 'Help' })}
    />
  );
}
