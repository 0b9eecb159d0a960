import { useClient } from '@daily-routine/client/client-context';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Column, Spacer } from '../../components/Layout';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { WelcomeArtwork } from '../sign-in/WelcomeArtwork';

/** Shown between sign-in and the household's first snapshot. */
export function FirstSyncScreen(): ReactElement {
  const { session } = useClient();
  const { isOffline, retrySync } = useSyncStatus();
  if (!isOffline) {
    return (
      <Screen>
        <Spacer />
        <Column align="center">
          <WelcomeArtwork />
          <LoadingState label="Getting the app ready" />
        </Column>
        <Spacer />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button variant="text" label="Sign out" onPress={session.signOut} />}>
      <ErrorState title="The app is not ready yet." onRetry={retrySync} />
    </Screen>
  );
}
