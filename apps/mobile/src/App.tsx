import { ClientProvider } from '@daily-routine/client/client-provider';
import type { Client } from '@daily-routine/client/create-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorState } from './components/ErrorState';
import { Screen } from './components/Screen';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';
import { PlatformContext, usePlatform } from './platform/platform-context';
import {
  createDisplaySettingsStore,
  DisplaySettingsContext,
  useDisplaySettings,
} from './theme/display-settings';
import { fontSources } from './theme/fonts';
import { useAppTheme } from './theme/theme';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  platform: Platform;
  client: Client;
}

function renderAppFailure(retry: () => void): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="The app did not open."
        message="You did nothing wrong. If you need help now, call someone with your phone."
        onRetry={retry}
      />
    </Screen>
  );
}

function AppContent(): ReactElement | null {
  const { display, splashScreen } = usePlatform();
  const { theme } = useDisplaySettings().settings;
  const { dark } = useAppTheme();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // If the fonts fail to load, the app opens with the system's font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => display.setColorScheme(theme), [display, theme]);

  useEffect(() => {
    if (isReady) {
      splashScreen.hide();
    }
  }, [isReady, splashScreen]);

  if (!isReady) {
    return null;
  }
  return (
    <ErrorBoundary renderFallback={renderAppFailure}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <RootNavigator />
      <DoubleTapGuard />
    </ErrorBoundary>
  );
}

export function App({ platform, client }: AppProps): ReactElement {
  const [displaySettings] = useState(() =>
    createDisplaySettingsStore(platform.storage, client.storage.failureStore),
  );
  // The setting can change only while the user is in another app.
  const uses24HourClock = useSyncExternalStore(
    platform.appState.subscribe,
    platform.deviceInfo.uses24HourClock,
  );

  return (
    <PlatformContext value={platform}>
      <ClientProvider client={client} uses24HourClock={uses24HourClock}>
        <DisplaySettingsContext value={displaySettings}>
          <ThemeProvider>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </ThemeProvider>
        </DisplaySettingsContext>
      </ClientProvider>
    </PlatformContext>
  );
}
