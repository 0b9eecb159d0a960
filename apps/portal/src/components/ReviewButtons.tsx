import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';

interface ReviewButtonsProps {
  /** The title of the task or reward, which completes the accessible name of each button. */
  title: string;
  rejectLabel: string;
  isApproving: boolean;
  onReject: () => void;
  onApprove: () => unknown;
}

/** The two answers to something that waits for a parent. */
export function ReviewButtons({
  title,
  rejectLabel,
  isApproving,
  onReject,
  onApprove,
}: ReviewButtonsProps): ReactElement {
  const { isOffline } = useSyncStatus();

  return (
    <>
      <Button
        variant="subtle"
        size="sm"
        aria-label={`${rejectLabel}: ${title}`}
        disabled={isOffline}
        onClick={onReject}
      >
        {rejectLabel}
      </Button>
      <Button
        size="sm"
        aria-label={`Approve ${title}`}
        disabled={isOffline}
        loading={isApproving}
        onClick={() => onApprove()}
      >
        Approve
      </Button>
    </>
  );
}
