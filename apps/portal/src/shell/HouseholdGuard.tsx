import { useIsHouseholdLoaded } from '@daily-routine/client/household/hooks';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { ErrorState } from '../components/ErrorState';
import { CenteredLayout } from './CenteredLayout';
import { LoadingPage } from './LoadingPage';

/** Renders its routes once the first snapshot has arrived, so they can call `useHouseholdState`. */
export function HouseholdGuard(): ReactElement {
  const isLoaded = useIsHouseholdLoaded();
  const { isOffline, retrySync } = useSyncStatus();

  if (isLoaded) {
    return <Outlet />;
  }
  if (isOffline) {
    return (
      <CenteredLayout>
        <ErrorState onRetry={retrySync} />
      </CenteredLayout>
    );
  }
  return <LoadingPage />;
}
