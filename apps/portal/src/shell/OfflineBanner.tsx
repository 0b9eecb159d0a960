import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { Button } from '@mantine/core';
import { useTransition, type ReactElement } from 'react';
import { Banner } from '../components/Banner';

export function OfflineBanner(): ReactElement | null {
  const { isOffline, retrySync } = useSyncStatus();
  const [isRetrying, startRetry] = useTransition();

  if (!isOffline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-slash"
      title="You are not connected"
      action={
        <Button
          variant="white"
          size="sm"
          loading={isRetrying}
          onClick={() => startRetry(retrySync)}
        >
          Try again
        </Button>
      }
    >
      New alerts will not appear here, and changes cannot be saved, until the connection is back.
    </Banner>
  );
}
