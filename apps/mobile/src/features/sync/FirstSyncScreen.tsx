import { useClient } from '@daily-routine/client/client-context';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';

/** Shown between sign-in and the household's first snapshot. */
export function FirstSyncScreen(): ReactElement {
  const { session } = useClient();
  const { isOffline, retrySync } = useSyncStatus();
  if (!isOffline) {
    return (
      <Screen>
        <LoadingState label="Getting the app ready" />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button variant="text" label="Sign out" onPress={session.signOut} />}>
      <ErrorState title="The app is not ready yet." onRetry={retrySync} />
    </Screen>
  );
}
