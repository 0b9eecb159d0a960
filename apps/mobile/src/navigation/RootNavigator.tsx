import { useIsParentModeUnlocked } from '@daily-routine/client/credentials/use-is-parent-mode-unlocked';
import {
  useHouseholdClient,
  useIsHouseholdLoaded,
  useOptionalHouseholdClient,
} from '@daily-routine/client/household/hooks';
import { useSessionState } from '@daily-routine/client/session/hooks';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SignedOutHelp } from '../features/help/SignedOutHelp';
import { NotificationRouter } from '../features/notifications/NotificationRouter';
import { NoHouseholdScreen } from '../features/sign-in/NoHouseholdScreen';
import { ParentCodeScreen } from '../features/sign-in/ParentCodeScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { FirstSyncScreen } from '../features/sync/FirstSyncScreen';
import { useAppTheme } from '../theme/theme';
import { ChildNavigator } from './ChildNavigator';
import { navigationRef } from './navigation-ref';
import { ParentNavigator } from './ParentNavigator';
import { StackNavigator } from './StackNavigator';

const signedOutScreens = { SignIn: SignInScreen, ParentCode: ParentCodeScreen, SignedOutHelp };

function ThemedContainer({ children }: PropsWithChildren): ReactElement {
  const { colors, dark } = useAppTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {children}
    </NavigationContainer>
  );
}

function HouseholdNavigator(): ReactElement {
  const { householdId, role } = useHouseholdClient();
  const isParentView = useIsParentModeUnlocked() || role === 'parent';
  if (!useIsHouseholdLoaded()) {
    return <FirstSyncScreen />;
  }
  // The key discards the history, so Back never re-enters parent mode or another household.
  return (
    <ThemedContainer key={`${householdId}:${isParentView}`}>
      {isParentView ? <ParentNavigator /> : <ChildNavigator />}
      <ErrorBoundary renderFallback={() => null}>
        <NotificationRouter />
      </ErrorBoundary>
    </ThemedContainer>
  );
}

/** Chooses the screens that the session allows. */
export function RootNavigator(): ReactElement {
  const session = useSessionState();
  const household = useOptionalHouseholdClient();
  if (session.status !== 'signed_in') {
    return (
      <ThemedContainer>
        <StackNavigator screens={signedOutScreens} />
      </ThemedContainer>
    );
  }
  return household === null ? <NoHouseholdScreen /> : <HouseholdNavigator />;
}
